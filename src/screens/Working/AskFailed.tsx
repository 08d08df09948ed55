import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../contract/limits';
import { RetryIcon } from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import { CautionBanner } from '../../components/ui/CautionBanner/CautionBanner';
import { Note } from '../../components/ui/Note/Note';
import { PicturePreview } from '../../components/ui/PicturePreview/PicturePreview';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBackBar } from '../../hooks/useBackBar';
import { useChoosePicture } from '../../hooks/useChoosePicture';
import { useNarration } from '../../hooks/useNarration';
import { usePhone } from '../../hooks/usePhone';
import { useActions, useAppStore, useOnline } from '../../hooks/useRuntime';
import { spokenCaution } from '../../services/narration';
import type { FailedAsk } from '../../store/askStore';

/** Sending the same picture again cannot help. */
const PICTURE_FAULTS: FailedAsk['failure'][] = [
  'picture_missing',
  'image_too_large',
  'not_an_image',
];

export function AskFailed({ failure }: FailedAsk) {
  const { t } = useTranslation();
  const { picture, caution } = useAppStore('draft', state => state.draft);
  const online = useOnline();
  const choosePicture = useChoosePicture();
  const { send } = useActions('ask');
  const topBar = useBackBar(t('working.failedTitle'));
  useNarration(spokenCaution(t, caution), usePhone().locale.language);

  const explanations: Partial<Record<typeof failure, string>> = t(
    'working.failures',
    { returnObjects: true, limit: LIMITS.asksPerDay },
  );
  const explanation = online
    ? (explanations[failure] ?? t('working.failures.unavailable'))
    : t('common.offline');

  const retry = {
    label: t('common.retry'),
    icon: RetryIcon,
    disabled: !online,
    onPress: send,
  };
  const chooseAnother = {
    label: t('common.chooseAnother'),
    disabled: !online,
    onPress: choosePicture,
  };
  function waysOn() {
    if (failure === 'daily_limit') {
      return { main: { label: t('common.ok'), onPress: topBar.onBack } };
    }
    return PICTURE_FAULTS.includes(failure)
      ? { main: chooseAnother }
      : { main: retry, other: chooseAnother };
  }
  const { main, other } = waysOn();

  return (
    <Screen
      topBar={topBar}
      pinned={<Button kind="main" {...main} />}
      pinnedIfRoom={other && <Button {...other} />}
    >
      <CautionBanner caution={caution} />
      <Note
        isProblem
        text={explanation}
        detail={failure === 'picture_missing' ? undefined : t('working.kept')}
      />
      <PicturePreview picture={picture} />
    </Screen>
  );
}
