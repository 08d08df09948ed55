import type { Imaging } from '../../../src/services/device/device';
import { readFile, writeTemporaryFile } from './files';

export const resize: Imaging['resize'] = async (uri, longSide, quality) => {
  // Decoding applies the EXIF orientation.
  const source = await createImageBitmap(await readFile(uri));
  const scale = Math.min(1, longSide / Math.max(source.width, source.height));
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  source.close();

  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  const temporaryUri = await writeTemporaryFile(jpeg);
  return { temporaryUri, width, height, bytes: jpeg.size };
};
