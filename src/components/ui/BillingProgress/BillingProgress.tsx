import { useTranslation } from 'react-i18next';
import { SuccessIcon } from '../../../assets/icons';
import type { BillingAction } from '../../../hooks/useBillingAction';
import { Button } from '../Button/Button';
import { Note } from '../Note/Note';
import { WaitingCard } from '../WaitingCard/WaitingCard';

export function BillingProgress({ action }: { action: BillingAction }) {
  const { t } = useTranslation();
  const { progress, stopWaiting } = action;

  switch (progress) {
    case 'idle':
      return null;
    case 'restored':
      return <Note icon={SuccessIcon} text={t('billing.restored')} />;
    case 'checking':
      return <WaitingCard text={t('billing.checking')} />;
    case 'waiting':
      return (
        <WaitingCard text={t('billing.waiting')}>
          <Button label={t('billing.imBack')} onPress={stopWaiting} />
        </WaitingCard>
      );
    default:
      return (
        <Note
          isProblem={progress !== 'backed_out'}
          text={t(`billing.failures.${progress}`)}
          detail={
            progress === 'refused' ? t('billing.refusedAdvice') : undefined
          }
        />
      );
  }
}
