import { memo } from 'react';
import { Image } from 'react-native';
import type { Rect } from '../../../utils/geometry';
import styles from './Screenshot.style';

interface Props extends Rect {
  uri: string;
  onLoad?(): void;
  onError?(): void;
}

/** A picture at an exact place in its parent, which may crop it. */
export const Screenshot = memo(
  ({ uri, x: left, y: top, width, height, ...events }: Props) => (
    <Image
      aria-hidden
      testID="screenshot"
      source={{ uri }}
      // Android would otherwise decode it at its first size, and zoom into a blur.
      resizeMethod="scale"
      fadeDuration={0}
      style={[styles.image, { left, top, width, height }]}
      {...events}
    />
  ),
);
