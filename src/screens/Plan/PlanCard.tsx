import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan } from '../../../contract/billing';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { Pill } from '../../components/ui/Pill/Pill';
import { usePhone } from '../../hooks/usePhone';
import styles from './Plan.style';

interface Props {
  plan: Plan;
  saving: number;
  isMain: boolean;
  onStart(): void;
}

export function PlanCard({ plan, saving, isMain, onStart }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = usePhone().locale;
  const { id, currency, trialDays } = plan;
  const price = formatPrice(plan.amount, currency);
  const hasTrial = trialDays > 0;
  const day = formatDate(dayjs().add(trialDays, 'day'), 'day');

  return (
    <Card>
      <View>
        <View style={styles.planName}>
          <AppText role="heading" preset="step">
            {t(`plan.${id}.name`)}
          </AppText>
          {hasTrial && (
            <Pill text={t('plan.trialBadge', { count: trialDays })} />
          )}
        </View>
        <AppText preset="heading">{t(`plan.${id}.price`, { price })}</AppText>
        {saving > 0 && (
          <AppText preset="smallLabel" style={styles.saving}>
            {t('plan.saving', { amount: formatPrice(saving, currency) })}
          </AppText>
        )}
        <AppText preset="small" quiet>
          {hasTrial
            ? t('plan.trialTerms', { day, price })
            : t(`plan.${id}.terms`)}
        </AppText>
      </View>
      <Button
        kind={isMain ? 'main' : 'plain'}
        label={t(hasTrial ? 'plan.startTrial' : `plan.${id}.start`)}
        onPress={onStart}
      />
    </Card>
  );
}
