import sharp, { type Metadata } from 'sharp';
import { isTooLongToRead, LIMITS } from '../../../contract/limits';
import { ApiError } from '../apiError';
import { DEFAULT_PIXEL_BUDGET, type FittedImage } from './visionModel';
import type { Size } from './boxes';

// No picture is seen twice, and none should stay in memory.
sharp.cache(false);

// Told by their first bytes, so that no other decoder ever sees an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const HEIC_OR_AVIF = /^.{8}66747970(6865|6d6966|6d7366|617669)/;
const JPEG_END = 0xffd9;
const JPEG_QUALITY = 85;

const notAnImage = (cause: string) =>
  new ApiError('not_an_image', `${cause} Send a JPEG, PNG or WebP picture.`);

function refuseAsDamaged(): never {
  throw notAnImage('The picture is cut off or damaged.');
}

function checkFormat(upload: Buffer) {
  const start = upload.toString('hex', 0, 12);
  if (upload.length === 0) {
    throw notAnImage('The file is empty.');
  }
  if (HEIC_OR_AVIF.test(start)) {
    throw notAnImage('HEIC and AVIF pictures cannot be read.');
  }
  if (!JPEG_PNG_OR_WEBP.test(start)) {
    throw notAnImage('The file is not a picture of a kind that can be read.');
  }
}

function checkSize(size: Size) {
  if (size.width * size.height > LIMITS.imagePixels) {
    throw new ApiError(
      'image_too_large',
      `The picture has more than ${LIMITS.imagePixels / 1e6} megapixels.`,
    );
  }
  if (isTooLongToRead(size)) {
    throw new ApiError(
      'image_too_large',
      'The picture is too long to read. Send one screen at a time.',
    );
  }
}

export function fittedSize({ width, height }: Size, pixelBudget: number): Size {
  const longSide = Math.max(width, height);
  const fittedLongSide = Math.min(
    longSide,
    LIMITS.imageLongSide,
    longSide * Math.sqrt(pixelBudget / (width * height)),
  );
  return {
    width: Math.floor((width * fittedLongSide) / longSide),
    height: Math.floor((height * fittedLongSide) / longSide),
  };
}

/** A JPEG without its end marker is decoded instead, which tells if it is cut off. */
const isReadyAsItIs = (upload: Buffer, found: Metadata, wanted: Size) =>
  found.format === 'jpeg' &&
  found.space === 'srgb' &&
  (found.orientation ?? 1) === 1 &&
  found.width === wanted.width &&
  found.height === wanted.height &&
  upload.readUInt16BE(upload.length - 2) === JPEG_END;

export async function fitImage(
  upload: Buffer,
  pixelBudget = DEFAULT_PIXEL_BUDGET,
): Promise<FittedImage> {
  checkFormat(upload);
  const picture = sharp(upload, { limitInputPixels: false });
  const found = await picture.metadata().catch(refuseAsDamaged);
  checkSize(found);

  const size = fittedSize(found.autoOrient, pixelBudget);
  if (isReadyAsItIs(upload, found, size)) {
    return { jpeg: upload, ...size };
  }
  const jpeg = await picture
    .autoOrient()
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(refuseAsDamaged);
  return { jpeg, ...size };
}
