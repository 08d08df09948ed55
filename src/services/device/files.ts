import * as fs from 'react-native-fs';
import type { Files } from './device';
import { toUri } from './fileUri';
import { clearTemporary, listFolder, removeFile } from './temporaryFiles';

const PICTURE_FOLDER = `${fs.DocumentDirectoryPath}/pictures`;

const uriOf = (name: string) => toUri(`${PICTURE_FOLDER}/${name}`);

export const files: Files = {
  uriOf,
  remove: removeFile,
  clearTemporary,
  sha256: uri => fs.hash(uri, 'sha256'),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  listKept: async () =>
    (await listFolder(PICTURE_FOLDER)).map(file => file.name),

  async keep(temporaryUri, name) {
    await fs.mkdir(PICTURE_FOLDER, { NSURLIsExcludedFromBackupKey: true });
    // iOS refuses to move onto an existing file.
    await removeFile(uriOf(name));
    await fs.moveFile(temporaryUri, uriOf(name));
  },

  async attach(form, field, uri) {
    // React Native would report a missing file as a network failure.
    if (!(await fs.exists(uri))) {
      throw new Error('The picture to attach is missing');
    }
    form.append(field, { uri, name: 'screenshot.jpg', type: 'image/jpeg' });
  },
};
