import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../contract/limits';
import { RetryIcon } from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import { CautionBanner } from '../../components/ui/CautionBanner/CautionBanner';
import { Note } from '../../components/ui/Note/Note';
import { PicturePreview } from '../../components/ui/PicturePreview/PicturePreview';
import { Screen } from '../../components/ui/Screen/Screen';
import type { Picture } from '../../db/records';
import { useBackBar } from '../../hooks/useBackBar';
import { useChoosePicture } from '../../hooks/useChoosePicture';
import { useNarration } from '../../hooks/useNarration';
import { usePhone } from '../../hooks/usePhone';
import { useActions, useOnline } from '../../hooks/useRuntime';
import { spokenCaution } from '../../services/narration';
import type { FailedAsk } from '../../store/askStore';

type Props = FailedAsk & { picture: Picture | null };

export function AskFailed({ failure, caution, picture }: Props) {
  const { t } = useTranslation();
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
  const mustWait = failure === 'daily_limit';

  return (
    <Screen
      topBar={topBar}
      pinned={
        mustWait ? (
          <Button kind="main" label={t('common.ok')} onPress={topBar.onBack} />
        ) : (
          <Button
            kind="main"
            label={t('common.retry')}
            icon={RetryIcon}
            disabled={!online}
            onPress={send}
          />
        )
      }
      pinnedIfRoom={
        !mustWait && (
          <Button
            label={t('common.chooseAnother')}
            disabled={!online}
            onPress={choosePicture}
          />
        )
      }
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
