import { Platform } from 'react-native';
import * as fs from 'react-native-fs';
import uuid from 'react-native-uuid';
import { toUri } from './fileUri';

/** In the internal cache, the only private place that Android can share from. */
const OWN_FOLDER = `${fs.CachesDirectoryPath}/pictures`;

const UUID_PICTURE = /^[0-9a-f-]{36}\.(jpe?g|png|gif)$/i;
const ANDROID_PICK = /^rn_image_picker_lib_temp_/;
const ANDROID_CAPTURE = /^ReactNative-snapshot-image/;

/** Where the libraries leave copies. The system keeps its own files there too. */
const LIBRARY_COPIES: [folder: string | null, name: RegExp][] =
  Platform.OS === 'ios'
    ? [
        [fs.TemporaryDirectoryPath, UUID_PICTURE], // picker
        [fs.CachesDirectoryPath, UUID_PICTURE], // resizer
        [`${fs.TemporaryDirectoryPath}/ReactNative`, UUID_PICTURE], // view-shot
      ]
    : [
        [fs.CachesDirectoryPath, ANDROID_PICK],
        [fs.CachesDirectoryPath, UUID_PICTURE], // resizer
        [fs.CachesDirectoryPath, ANDROID_CAPTURE],
        [fs.ExternalCachesDirectoryPath, ANDROID_CAPTURE],
      ];

export async function listFolder(folder: string | null) {
  return folder && (await fs.exists(folder)) ? fs.readDir(folder) : [];
}

export async function removeFile(uri: string) {
  try {
    await fs.unlink(uri);
  } catch (error) {
    if (await fs.exists(uri)) {
      throw error;
    }
  }
}

export async function newTemporaryUri() {
  await fs.mkdir(OWN_FOLDER);
  return toUri(`${OWN_FOLDER}/${uuid.v4()}.jpg`);
}

export async function copyToTemporary(uri: string) {
  const copy = await newTemporaryUri();
  await fs.copyFile(uri, copy);
  return copy;
}

export async function clearTemporary() {
  await Promise.all([
    removeFile(OWN_FOLDER),
    ...LIBRARY_COPIES.map(async ([folder, name]) => {
      const entries = await listFolder(folder);
      const copies = entries.filter(entry => name.test(entry.name));
      await Promise.all(copies.map(copy => removeFile(copy.path)));
    }),
  ]);
}
