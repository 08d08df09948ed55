import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { Imaging } from '../../../src/services/device/device';
import { useControls } from '../state/controls';
import { readFile, writeTemporaryFile } from './files';

const toBase64 = async (file: Blob) =>
  btoa(
    Array.from(new Uint8Array(await file.arrayBuffer()), byte =>
      String.fromCharCode(byte),
    ).join(''),
  );

/** The phone's own Skia blur, which may be imported only once CanvasKit is up. */
export const blur: Imaging['blur'] = async (uri, sigma) => {
  if (useControls.getState().blurFails) {
    throw new Error('The blur was made to fail.');
  }
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  const { blurJpegBase64 } =
    await import('../../../src/services/device/blurImage');

  const blurred = blurJpegBase64(await toBase64(await readFile(uri)), sigma);
  const jpeg = await fetch(`data:image/jpeg;base64,${blurred}`);
  return writeTemporaryFile(await jpeg.blob());
};
