import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Caution } from '../../../../contract/guide';
import { WarningIcon } from '../../../assets/icons';
import { cautionAdvice } from '../../../services/narration';
import { colors } from '../../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import styles from './CautionBanner.style';

/** Carries only our own advice: the model's words can be swayed by the screen. */
export function CautionBanner({ caution }: { caution: Caution | null }) {
  const { t } = useTranslation();
  if (!caution?.flag) {
    return null;
  }
  return (
    <Card accessible role="alert" style={styles.banner}>
      <View style={styles.title}>
        <Icon glyph={WarningIcon} color={colors.ink} />
        <AppText preset="heading">{t('caution.title')}</AppText>
      </View>
      <AppText preset="label">{cautionAdvice(t, caution)}</AppText>
    </Card>
  );
}
