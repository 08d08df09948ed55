import { View } from 'react-native';
import type { Glyph } from '../../../assets/icons';
import { useRoom } from '../../../hooks/useRoom';
import { sizes } from '../../../styles/theme';

/** Icons grow with the text, but leave most of the width to it. */
const MOST_GROWTH = 1.3;

interface Props {
  glyph: Glyph;
  color: string;
  size?: number;
}

/** Always stands beside a word, so screen readers skip it. */
export function Icon({ glyph: Drawing, color, size }: Props) {
  const growth = Math.min(useRoom().textScale, MOST_GROWTH);
  return (
    <View aria-hidden>
      <Drawing
        color={color}
        size={size ?? sizes.icon * growth}
        strokeWidth={2.4}
      />
    </View>
  );
}
