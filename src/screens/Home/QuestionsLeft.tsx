import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { mayAsk } from '../../../contract/billing';
import { msUntilJapanMidnight } from '../../../contract/usage';
import { AppText } from '../../components/ui/AppText/AppText';
import { usePhone } from '../../hooks/usePhone';
import { useActions, useAppStore, useOnline } from '../../hooks/useRuntime';
import styles from './Home.style';

/** The server's day may turn a moment after the phone's. */
const AFTER_MIDNIGHT_MS = 5000;

export function QuestionsLeft() {
  const { t } = useTranslation();
  const { device } = usePhone();
  const today = useAppStore('usage', state => state.today);
  const entitlement = useAppStore('plan', state => state.entitlement);
  const isShown = useOnline() && entitlement !== null && mayAsk(entitlement);
  const { refresh } = useActions('usage');

  useFocusEffect(
    useCallback(() => {
      if (!isShown) {
        return;
      }
      let midnight: ReturnType<typeof setTimeout>;
      function refreshUntilLeft() {
        refresh();
        clearTimeout(midnight);
        midnight = setTimeout(
          refreshUntilLeft,
          msUntilJapanMidnight(Date.now()) + AFTER_MIDNIGHT_MS,
        );
      }
      refreshUntilLeft();
      const unsubscribe = device.onForeground(refreshUntilLeft);
      return () => {
        clearTimeout(midnight);
        unsubscribe();
      };
    }, [device, isShown, refresh]),
  );

  if (!isShown || !today) {
    return null;
  }
  return (
    <AppText quiet style={styles.questionsLeft}>
      {t('home.questionsLeft', {
        count: Math.max(today.limit - today.count, 0),
      })}
    </AppText>
  );
}
