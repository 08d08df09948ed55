import ImageResizer from '@bam.tech/react-native-image-resizer';
import * as fs from 'react-native-fs';
import { blurJpegBase64 } from './blurImage';
import { captureView } from './captureView';
import type { Imaging } from './device';
import { newTemporaryUri } from './temporaryFiles';

const NO_EXTRA_ROTATION = 0;
/** Any other output path lands in Documents on iOS, which is backed up. */
const IN_THE_CACHE = null;
const KEEP_METADATA = false;

export const imaging: Imaging = {
  capture: captureView,

  async resize(uri, longSide, quality) {
    const resized = await ImageResizer.createResizedImage(
      uri,
      longSide,
      longSide,
      'JPEG',
      quality,
      NO_EXTRA_ROTATION,
      IN_THE_CACHE,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    const { width, height } = resized;
    return { temporaryUri: resized.uri, width, height, bytes: resized.size };
  },

  async blur(uri, sigma) {
    // Skia's own file loader never settles for a missing file on Android.
    const blurred = blurJpegBase64(await fs.readFile(uri, 'base64'), sigma);
    const blurredUri = await newTemporaryUri();
    await fs.writeFile(blurredUri, blurred, 'base64');
    return blurredUri;
  },
};
