import { useEffect } from 'react';
import { usePhone } from './usePhone';

/** Has a screen reader say `text` when it appears, since iOS has no live regions. */
export function useAnnouncement(text: string | undefined) {
  const { screenReader } = usePhone().device;
  useEffect(() => {
    if (text) {
      screenReader.announce(text);
    }
  }, [screenReader, text]);
}
