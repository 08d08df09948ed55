import { captureView } from '../../../src/services/device/captureView';
import type { Imaging } from '../../../src/services/device/device';
import { writeTemporaryFile } from './files';

const PHONE_DENSITY = 3;

/** view-shot draws at the screen's density, which on a monitor would be soft. */
function atPhoneDensity<Result>(draw: () => Promise<Result>) {
  const real = Object.getOwnPropertyDescriptor(window, 'devicePixelRatio')!;
  window.devicePixelRatio = PHONE_DENSITY;
  return draw().finally(() =>
    Object.defineProperty(window, 'devicePixelRatio', real),
  );
}

/** The phone's own adapter. In a browser, view-shot gives it a data URI. */
export const capture: Imaging['capture'] = async (view, pixels) => {
  const dataUri = await atPhoneDensity(() => captureView(view, pixels));
  return writeTemporaryFile(await (await fetch(dataUri)).blob());
};
