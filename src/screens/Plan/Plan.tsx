import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { mayAsk } from '../../../contract/billing';
import { CardIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { BillingProgress } from '../../components/ui/BillingProgress/BillingProgress';
import { Button } from '../../components/ui/Button/Button';
import { Note } from '../../components/ui/Note/Note';
import { OfflineNote } from '../../components/ui/OfflineNote/OfflineNote';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBillingAction } from '../../hooks/useBillingAction';
import { useAppStore, useOnline } from '../../hooks/useRuntime';
import { PlanChoices } from './PlanChoices';
import { usePlanOffer } from './usePlanOffer';

export function Plan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppStore('plan', it => it.entitlement?.status ?? 'none');
  const { offer, reload } = usePlanOffer();
  const action = useBillingAction();
  const canAct = useOnline() && !action.isBusy;
  const isPastDue = status === 'past_due';

  const hasPlan = mayAsk({ status });
  useEffect(() => {
    if (hasPlan) {
      navigation.goBack();
    }
  }, [hasPlan, navigation]);

  return (
    <Screen
      scrollKey={action.progress}
      pinned={<Button label={t('plan.notNow')} onPress={navigation.goBack} />}
    >
      <AppText role="heading" preset="title">
        {t(isPastDue ? 'plan.pastDueTitle' : 'plan.title')}
      </AppText>
      <OfflineNote />
      <BillingProgress action={action} />
      {canAct && isPastDue && (
        <Note icon={CardIcon} text={t('plan.pastDue')}>
          <Button
            kind="main"
            label={t('plan.fixPayment')}
            onPress={action.manage}
          />
        </Note>
      )}
      {canAct && !isPastDue && (
        <>
          <PlanChoices
            offer={offer}
            onReload={reload}
            onStart={action.purchase}
          />
          <Button label={t('plan.restore')} onPress={action.restore} />
        </>
      )}
    </Screen>
  );
}
