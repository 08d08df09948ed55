import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Imaging } from './device';
import { toUri } from './fileUri';

export const captureView: Imaging['capture'] = async (view, pixels) => {
  // view-shot takes points on iOS and pixels elsewhere.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const captured = await captureRef(view, {
    format: 'jpg',
    quality: 0.9,
    width: Math.round(pixels.width) / scale,
    height: Math.round(pixels.height) / scale,
  });
  return toUri(captured);
};
