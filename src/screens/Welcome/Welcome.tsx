import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mayAsk } from '../../../contract/billing';
import { BackIcon, ForwardIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Screen } from '../../components/ui/Screen/Screen';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { useSystemBack } from '../../hooks/useSystemBack';
import { stackOf } from '../../navigation/routes';
import layout from '../../styles/layout';
import { IntroPage } from './IntroPage';
import { PracticePage } from './PracticePage';
import { ScreenshotPage } from './ScreenshotPage';

const PAGE_COUNT = 3;

export function Welcome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { change } = useActions('settings');
  const entitlement = useAppStore('plan', state => state.entitlement);
  const [page, setPage] = useState(1);
  const turnBack = () => setPage(page - 1);
  useSystemBack(turnBack, page > 1);

  function finish() {
    change({ onboardingDone: true });
    navigation.dispatch(
      entitlement && mayAsk(entitlement)
        ? stackOf('Home')
        : stackOf('Home', 'Plan'),
    );
  }

  return (
    <Screen
      scrollKey={page}
      pinned={
        page < PAGE_COUNT && (
          <Button
            kind="main"
            label={t('common.next')}
            iconAfter={ForwardIcon}
            onPress={() => setPage(page + 1)}
          />
        )
      }
      pinnedIfRoom={
        <View style={layout.wrappingRow}>
          {page > 1 && (
            <Button
              label={t('common.back')}
              icon={BackIcon}
              onPress={turnBack}
              style={layout.grow}
            />
          )}
          <Button
            label={t('welcome.skip')}
            onPress={finish}
            style={layout.grow}
          />
        </View>
      }
    >
      <AppText preset="smallLabel" quiet>
        {t('welcome.page', { page, total: PAGE_COUNT })}
      </AppText>
      {page === 1 && <IntroPage />}
      {page === 2 && <ScreenshotPage />}
      {page === 3 && <PracticePage onPractised={finish} />}
    </Screen>
  );
}
