import { useCallback, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { Guide } from '../../db/records';
import { usePhone } from '../../hooks/usePhone';
import { useActions } from '../../hooks/useRuntime';
import type { Size } from '../../utils/geometry';

const SHARED_WIDTH_PIXELS = 1080;
/** Of the long side: wide enough to smear even a banner-sized card number. */
const BLUR_FRACTION = 0.025;

/**
 * `start` readies the screenshot. The screen then mounts the picture for
 * `screenshotUri`, which calls `share` once it is drawn.
 */
export function useSendToFamily(guide: Guide) {
  const { files, imaging, shareImage } = usePhone().device;
  const { tell } = useActions('dialogs');
  const { stop: stopSpeaking } = useActions('speech');
  const [screenshotUri, setScreenshotUri] = useState<string | null>(null);
  const underWay = useRef(false);

  const finish = useCallback(() => {
    underWay.current = false;
    setScreenshotUri(null);
  }, []);

  const giveUp = useCallback(() => {
    finish();
    tell('shareFailed');
  }, [finish, tell]);

  async function start() {
    if (underWay.current) {
      return;
    }
    underWay.current = true;
    stopSpeaking();
    const original = files.uriOf(guide.imageUri);
    const longSide = Math.max(guide.imageWidth, guide.imageHeight);
    try {
      setScreenshotUri(
        guide.sensitive
          ? await imaging.blur(original, Math.ceil(longSide * BLUR_FRACTION))
          : original,
      );
    } catch {
      giveUp();
    }
  }

  async function share(view: View, { width, height }: Size) {
    try {
      const uri = await imaging.capture(view, {
        width: SHARED_WIDTH_PIXELS,
        height: Math.round((SHARED_WIDTH_PIXELS * height) / width),
      });
      // Android may never say that its sheet has closed.
      finish();
      await shareImage(uri);
    } catch {
      giveUp();
    }
  }

  return { screenshotUri, start, share, giveUp };
}
