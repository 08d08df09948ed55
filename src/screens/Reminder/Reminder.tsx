import { useTranslation } from 'react-i18next';
import { ClockIcon, LockIcon } from '../../assets/icons';
import { Note } from '../../components/ui/Note/Note';
import { OfflineNote } from '../../components/ui/OfflineNote/OfflineNote';
import { PicturePreview } from '../../components/ui/PicturePreview/PicturePreview';
import { Screen } from '../../components/ui/Screen/Screen';
import { Button } from '../../components/ui/Button/Button';
import { useNavigation } from '@react-navigation/native';
import { useBackBar } from '../../hooks/useBackBar';
import { useChoosePicture } from '../../hooks/useChoosePicture';
import { useGoalProblem } from '../../hooks/useGoalProblem';
import { useOnLeave } from '../../hooks/useOnLeave';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useActions, useAppStore, useOnline } from '../../hooks/useRuntime';
import { stackOf } from '../../navigation/routes';
import type { LibraryEntry } from '../../db/libraryRepository';
import { sameWording } from '../../services/goals';
import { PickerTapShield } from './PickerTapShield';

export function Reminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayAsk = usePlanGate();
  const choosePicture = useChoosePicture();
  const goalProblem = useGoalProblem();
  const online = useOnline();
  const picture = useAppStore('draft', state => state.draft.picture);
  const savedGuide = useAppStore('draft', ({ draft, earlierGuides }) =>
    earlierGuides.find(
      it => it.goal && sameWording(it.goal.text, draft.goalText),
    ),
  );
  const noteSeen = useAppStore('settings', it => it.settings.providerNoteSeen);
  const settings = useActions('settings');
  const draft = useActions('draft');
  const guide = useActions('guide');
  const ask = useActions('ask');

  useOnLeave(draft.discardPicture);

  async function send() {
    if (await mayAsk()) {
      ask.send();
      navigation.navigate('Working');
      settings.change({ providerNoteSeen: true });
    }
  }

  function openSaved(entry: LibraryEntry) {
    guide.open(entry);
    draft.typeGoal('');
    navigation.dispatch(stackOf('Home', 'Guide'));
  }

  const sending = {
    disabled: !online || goalProblem !== undefined,
    onPress: send,
  };

  return (
    <>
      <Screen
        topBar={useBackBar(t('reminder.title'))}
        pinned={
          savedGuide ? (
            <Button
              kind="main"
              label={t('reminder.openSaved')}
              onPress={() => openSaved(savedGuide)}
            />
          ) : (
            <Button kind="main" label={t('reminder.send')} {...sending} />
          )
        }
        pinnedIfRoom={
          <>
            {savedGuide && (
              <Button label={t('reminder.askAgain')} {...sending} />
            )}
            <Button
              label={t('common.chooseAnother')}
              disabled={!online}
              onPress={choosePicture}
            />
          </>
        }
      >
        <OfflineNote />
        {goalProblem && <Note isProblem text={goalProblem} />}
        {savedGuide ? (
          <Note icon={ClockIcon} text={t('reminder.alreadyAsked')} />
        ) : (
          <Note
            icon={LockIcon}
            text={t('reminder.warning')}
            detail={noteSeen ? undefined : t('reminder.providerNote')}
          />
        )}
        <PicturePreview picture={picture} />
      </Screen>
      <PickerTapShield key={picture?.id} />
    </>
  );
}
