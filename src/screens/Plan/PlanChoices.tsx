import { useTranslation } from 'react-i18next';
import type { Plan, PlanId, PlanOffer } from '../../../contract/billing';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Note } from '../../components/ui/Note/Note';
import { WaitingCard } from '../../components/ui/WaitingCard/WaitingCard';
import { useRoom } from '../../hooks/useRoom';
import { Benefits } from './Benefits';
import { PlanCard } from './PlanCard';

interface Props {
  offer: PlanOffer | 'loading' | 'unavailable';
  onReload(): void;
  onStart(plan: PlanId): void;
}

function savingOf(plan: Plan, plans: Plan[]) {
  const monthly = plans.find(other => other.id === 'monthly');
  return plan.id === 'yearly' && monthly?.currency === plan.currency
    ? monthly.amount * 12 - plan.amount
    : 0;
}

export function PlanChoices({ offer, onReload, onStart }: Props) {
  const { t } = useTranslation();
  const { isShort } = useRoom();

  if (offer === 'loading') {
    return <WaitingCard text={t('plan.loading')} />;
  }
  if (offer === 'unavailable') {
    return (
      <Note isProblem text={t('plan.unavailable')}>
        <Button kind="main" label={t('common.retry')} onPress={onReload} />
      </Note>
    );
  }

  const hasEnded = offer.entitlement.status === 'expired';
  // With large text the prices come first, or Start would be screens away.
  const benefitsLead = !isShort && !hasEnded;
  return (
    <>
      {hasEnded && <Note text={t('plan.expired')} />}
      {benefitsLead && <Benefits />}
      {offer.trialUsed && <AppText>{t('plan.trialUsed')}</AppText>}
      {offer.plans.map((plan, at) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          saving={savingOf(plan, offer.plans)}
          isMain={at === 0}
          onStart={() => onStart(plan.id)}
        />
      ))}
      {!benefitsLead && <Benefits />}
      <AppText preset="small" quiet>
        {t('plan.howToCancel')}
      </AppText>
    </>
  );
}
