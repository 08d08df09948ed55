import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnLeave } from '../../hooks/useOnLeave';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { stackOf } from '../../navigation/routes';
import { sameWording } from '../../services/goals';

/** The picture waiting to be sent, and what can be done with it. */
export function useChosenPicture() {
  const navigation = useNavigation();
  const ensurePlan = usePlanGate();
  const picture = useAppStore('draft', state => state.draft.picture);
  const savedGuide = useAppStore('draft', ({ draft, earlierGuides }) =>
    earlierGuides.find(
      it => it.goal && sameWording(it.goal.text, draft.goalText),
    ),
  );
  const settings = useActions('settings');
  const draft = useActions('draft');
  const guide = useActions('guide');
  const ask = useActions('ask');

  useOnLeave(draft.discardPicture);

  // A Cancel that came just too late: the picture is a guide on Home by now.
  const isSpent = useIsFocused() && !picture;
  useEffect(() => {
    if (isSpent && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isSpent, navigation]);

  async function send() {
    if (await ensurePlan()) {
      ask.send();
      navigation.navigate('Working');
      settings.change({ providerNoteSeen: true });
    }
  }

  const openSavedGuide =
    savedGuide &&
    (() => {
      guide.open(savedGuide);
      draft.typeGoal('');
      navigation.dispatch(stackOf('Home', 'Guide'));
    });

  return { picture, send, openSavedGuide };
}
