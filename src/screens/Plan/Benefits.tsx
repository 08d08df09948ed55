import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../../contract/limits';
import { CheckIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Icon } from '../../components/ui/Icon/Icon';
import layout from '../../styles/layout';
import { colors } from '../../styles/theme';
import styles from './Plan.style';

export function Benefits() {
  const { t } = useTranslation();
  const benefits = t('plan.benefits', {
    returnObjects: true,
    limit: LIMITS.asksPerDay,
  });
  return (
    <View style={styles.benefits}>
      {benefits.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon glyph={CheckIcon} color={colors.white} size={22} />
          <AppText style={layout.fill}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}
