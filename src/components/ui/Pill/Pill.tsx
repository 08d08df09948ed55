import { View } from 'react-native';
import type { Glyph } from '../../../assets/icons';
import { colors } from '../../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import styles from './Pill.style';

export function Pill({ text, icon }: { text: string; icon?: Glyph }) {
  return (
    <View style={styles.pill}>
      {icon && <Icon glyph={icon} color={colors.violet} size={22} />}
      <AppText preset="smallLabel" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
