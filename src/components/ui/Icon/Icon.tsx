import { View } from 'react-native';
import type { Glyph } from '../../../assets/icons';
import { sizes } from '../../../styles/theme';

interface Props {
  glyph: Glyph;
  color: string;
  size?: number;
}

/** Always stands beside a word, so screen readers skip it. */
export function Icon({ glyph: Drawing, color, size = sizes.icon }: Props) {
  return (
    <View aria-hidden>
      <Drawing color={color} size={size} strokeWidth={2.4} />
    </View>
  );
}
