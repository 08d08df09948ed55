import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { Language } from '../../contract/guide';
import { useActions } from './useRuntime';

export function useSilenceOnLeaving() {
  const { stop } = useActions('speech');
  useFocusEffect(useCallback(() => stop, [stop]));
}

/** Says `text` when it appears or `turn` moves on, until she leaves the screen. */
export function useNarration(
  text: string | null,
  language: Language,
  turn = 0,
) {
  const { narrate } = useActions('speech');
  useSilenceOnLeaving();
  useEffect(() => {
    if (text) {
      narrate(text, language);
    }
  }, [narrate, text, language, turn]);
}
