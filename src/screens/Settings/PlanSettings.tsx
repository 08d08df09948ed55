import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mayAsk } from '../../../contract/billing';
import { AppText } from '../../components/ui/AppText/AppText';
import { BillingProgress } from '../../components/ui/BillingProgress/BillingProgress';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { OfflineNote } from '../../components/ui/OfflineNote/OfflineNote';
import { useBillingAction } from '../../hooks/useBillingAction';
import { usePhone } from '../../hooks/usePhone';
import { useAppStore, useOnline } from '../../hooks/useRuntime';

export function PlanSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = usePhone().locale;
  const entitlement = useAppStore('plan', state => state.entitlement);
  const action = useBillingAction();
  const disabled = !useOnline() || action.isBusy;

  const { status, plan, periodEnd } = entitlement ?? {};
  const hasAccount = status !== undefined && status !== 'none';
  const statusText = t(`settings.planStatus.${status ?? 'unknown'}`);

  return (
    <>
      <OfflineNote />
      <BillingProgress action={action} />
      <Card>
        <View>
          <AppText role="heading" preset="heading">
            {t('settings.plan')}
          </AppText>
          <AppText>
            {plan
              ? t('settings.planSummary', {
                  plan: t(`plan.${plan}.name`),
                  status: statusText,
                })
              : statusText}
          </AppText>
          {hasAccount && periodEnd && (
            <AppText preset="small" quiet>
              {t(`settings.planDate.${status}`, {
                date: formatDate(periodEnd, 'date'),
              })}
            </AppText>
          )}
        </View>
        {!(entitlement && mayAsk(entitlement)) && status !== 'past_due' && (
          <Button
            label={t('settings.seePlans')}
            disabled={disabled}
            onPress={() => navigation.navigate('Plan')}
          />
        )}
        {status !== 'none' && (
          <Button
            label={t('settings.manage')}
            disabled={disabled}
            onPress={action.manage}
          />
        )}
        <Button
          label={t('settings.restore')}
          disabled={disabled}
          onPress={action.restore}
        />
      </Card>
    </>
  );
}
