import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useElapsed } from '../../../hooks/useElapsed';
import { useAppStore } from '../../../hooks/useRuntime';
import layout from '../../../styles/layout';
import { colors } from '../../../styles/theme';
import { AppText } from '../AppText/AppText';
import styles from './WaitNotice.style';

const NOTICEABLE_MS = 700;

function Notice() {
  const { t } = useTranslation();
  return (
    useElapsed(NOTICEABLE_MS) && (
      <View style={styles.layer}>
        <View role="status" style={styles.notice}>
          <ActivityIndicator aria-hidden size="large" color={colors.white} />
          <AppText preset="heading" style={layout.centredText}>
            {t('common.oneMoment')}
          </AppText>
        </View>
      </View>
    )
  );
}

/** For a plan check on a weak signal, or a picture still coming down from the cloud. */
export function WaitNotice() {
  const picking = useAppStore('draft', state => state.picking);
  const checking = useAppStore('plan', state => state.checking);
  return (picking || checking) && <Notice />;
}
