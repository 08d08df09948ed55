import { useTranslation } from 'react-i18next';
import { ClockIcon, LockIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { CautionBanner } from '../../components/ui/CautionBanner/CautionBanner';
import { Note } from '../../components/ui/Note/Note';
import { OfflineNote } from '../../components/ui/OfflineNote/OfflineNote';
import { PicturePreview } from '../../components/ui/PicturePreview/PicturePreview';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBackBar } from '../../hooks/useBackBar';
import { useChoosePicture } from '../../hooks/useChoosePicture';
import { useGoalProblem } from '../../hooks/useGoalProblem';
import { useAppStore, useOnline } from '../../hooks/useRuntime';
import layout from '../../styles/layout';
import { excerpt } from '../../utils/excerpt';
import { PickerTapShield } from './PickerTapShield';
import { useChosenPicture } from './useChosenPicture';

export function Reminder() {
  const { t } = useTranslation();
  const { picture, send, openSavedGuide } = useChosenPicture();
  const choosePicture = useChoosePicture();
  const goal = excerpt(useAppStore('draft', it => it.draft.goalText));
  const caution = useAppStore('draft', it => it.draft.caution);
  const goalProblem = useGoalProblem();
  const online = useOnline();
  const noteSeen = useAppStore('settings', it => it.settings.providerNoteSeen);
  const sending = {
    disabled: !online || goalProblem !== undefined,
    onPress: send,
  };

  return (
    <>
      <Screen
        topBar={useBackBar(t('reminder.title'))}
        pinned={
          openSavedGuide ? (
            <Button
              kind="main"
              label={t('reminder.openSaved')}
              onPress={openSavedGuide}
            />
          ) : (
            <Button kind="main" label={t('reminder.send')} {...sending} />
          )
        }
        pinnedIfRoom={
          <>
            {openSavedGuide && (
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
        <CautionBanner caution={caution} />
        <OfflineNote />
        {goalProblem && <Note isProblem text={goalProblem} />}
        {openSavedGuide ? (
          <Note icon={ClockIcon} text={t('reminder.alreadyAsked')} />
        ) : (
          <Note icon={LockIcon} text={t('reminder.warning')} />
        )}
        <PicturePreview picture={picture} />
        {goal ? (
          <AppText style={layout.centredText}>
            {t('reminder.goal', { goal })}
          </AppText>
        ) : null}
        {!noteSeen && (
          <AppText preset="small" quiet style={layout.centredText}>
            {t('reminder.providerNote')}
          </AppText>
        )}
      </Screen>
      <PickerTapShield key={picture?.id} />
    </>
  );
}
