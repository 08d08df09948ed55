import { View } from 'react-native';
import type { Glyph } from '../../../assets/icons';
import { useRoom } from '../../../hooks/useRoom';
import { colors } from '../../../styles/theme';
import { Icon } from '../Icon/Icon';
import styles from './IconBubble.style';

interface Props {
  glyph: Glyph;
  color?: string;
}

/** Decoration, which gives way when the words need the width. */
export function IconBubble({ glyph, color = colors.violet }: Props) {
  if (useRoom().isNarrow) {
    return null;
  }
  return (
    <View style={styles.bubble}>
      <Icon glyph={glyph} color={color} />
    </View>
  );
}
