import { isTooLongToRead, LIMITS } from '../../contract/limits';
import { imageName, type PictureRepository } from '../db/pictureRepository';
import type { Picture } from '../db/records';
import { newId } from '../utils/newId';
import { succeeds } from '../utils/succeeds';
import type { Device, Files } from './device/device';

const JPEG_QUALITY = 80;
const THUMBNAIL_LONG_SIDE = 400;

type PictureProblem =
  | 'pickFailed'
  | 'pictureUnreadable'
  | 'pictureTooLarge'
  | 'pictureTooLong'
  | 'storageFull';

/** The picker and the resizer report a full disk like any other failure. */
export async function causeOf(
  problem: PictureProblem,
  files: Files,
): Promise<PictureProblem> {
  const freeBytes = await files.freeBytes().catch(() => Infinity);
  return freeBytes < LIMITS.imageBytes ? 'storageFull' : problem;
}

/** Turns a pick into the kept JPEG that is sent and shown, and its thumbnail. */
export async function preparePicture(
  device: Pick<Device, 'files' | 'imaging' | 'secureRandomBytes'>,
  pictures: PictureRepository,
  pickedUri: string,
): Promise<Picture | PictureProblem> {
  const { files, imaging } = device;
  const id = newId(device);
  const temporaryUris = [pickedUri];

  async function resize(uri: string, longSide: number) {
    const resized = await imaging.resize(uri, longSide, JPEG_QUALITY);
    temporaryUris.push(resized.temporaryUri);
    return resized;
  }

  try {
    const image = await resize(pickedUri, LIMITS.imageLongSide);
    if (image.bytes > LIMITS.imageBytes) {
      return 'pictureTooLarge';
    }
    if (isTooLongToRead(image)) {
      return 'pictureTooLong';
    }
    const [thumbnail, imageHash] = await Promise.all([
      resize(image.temporaryUri, THUMBNAIL_LONG_SIDE),
      files.sha256(image.temporaryUri),
    ]);
    await pictures.keep(id, image.temporaryUri, thumbnail.temporaryUri);
    return {
      id,
      imageUri: imageName(id),
      imageWidth: image.width,
      imageHeight: image.height,
      imageHash,
    };
  } catch {
    await succeeds(pictures.remove(id));
    return causeOf('pictureUnreadable', files);
  } finally {
    await Promise.allSettled(temporaryUris.map(uri => files.remove(uri)));
  }
}
