import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import * as fs from 'react-native-fs';
import { succeeds } from '../../utils/succeeds';
import type { KeyValueStorage } from './device';

/** Each key is one SQL variable, and before Android 12 a query takes 999. */
const KEYS_PER_CALL = 500;

function inBatches<Result>(
  keys: string[],
  call: (batch: string[]) => Promise<Result>,
) {
  const calls = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_CALL) {
    calls.push(call(keys.slice(start, start + KEYS_PER_CALL)));
  }
  return Promise.all(calls);
}

/** The library's own attempt at this may fail unnoticed. */
function keepOutOfICloud() {
  const folder = `${fs.LibraryDirectoryPath}/Application Support/async-storage`;
  succeeds(fs.mkdir(folder, { NSURLIsExcludedFromBackupKey: true }));
}

/** A named store is SQLite. On iOS the default one is a file, rewritten whole at each save. */
export function createStorage(): KeyValueStorage {
  const store = createAsyncStorage('kokomaru');
  if (Platform.OS === 'ios') {
    keepOutOfICloud();
  }
  return {
    setMany: store.setMany,
    getAllKeys: store.getAllKeys,

    async getMany(keys) {
      const batches = await inBatches(keys, store.getMany);
      return Object.fromEntries(
        batches.flatMap(batch => Object.entries(batch)),
      );
    },

    async removeMany(keys) {
      await inBatches(keys, store.removeMany);
    },
  };
}
