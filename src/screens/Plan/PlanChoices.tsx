import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan, PlanId, PlanOffer } from '../../../contract/billing';
import { LIMITS } from '../../../contract/limits';
import { CheckIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Icon } from '../../components/ui/Icon/Icon';
import { Note } from '../../components/ui/Note/Note';
import { WaitingCard } from '../../components/ui/WaitingCard/WaitingCard';
import layout from '../../styles/layout';
import { colors } from '../../styles/theme';
import styles from './Plan.style';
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

  const benefits = t('plan.benefits', {
    returnObjects: true,
    limit: LIMITS.asksPerDay,
  });
  return (
    <>
      {offer.entitlement.status === 'expired' ? (
        <Note text={t('plan.expired')} />
      ) : (
        <View style={styles.benefits}>
          {benefits.map(benefit => (
            <View key={benefit} style={styles.benefit}>
              <Icon glyph={CheckIcon} color={colors.white} size={22} />
              <AppText style={layout.fill}>{benefit}</AppText>
            </View>
          ))}
        </View>
      )}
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
      <AppText preset="small" quiet>
        {t('plan.howToCancel')}
      </AppText>
    </>
  );
}
