import type { Files } from '../services/device/device';

export const imageName = (id: string) => `${id}.jpg`;
export const thumbnailName = (id: string) => `${id}-small.jpg`;

export function createPictureRepository(files: Files) {
  const removeNamed = (names: string[]) =>
    Promise.all(names.map(name => files.remove(files.uriOf(name))));

  return {
    async keep(id: string, imageUri: string, thumbnailUri: string) {
      await files.keep(imageUri, imageName(id));
      await files.keep(thumbnailUri, thumbnailName(id));
    },

    async remove(id: string) {
      await removeNamed([imageName(id), thumbnailName(id)]);
    },

    async removeAll() {
      await removeNamed(await files.listKept());
      await files.clearTemporary();
    },
  };
}

export type PictureRepository = ReturnType<typeof createPictureRepository>;
