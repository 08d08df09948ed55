import AsyncStorage from '@react-native-async-storage/async-storage';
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

/** The default store, unlike a named one, is reliably kept out of iCloud. */
export const storage: KeyValueStorage = {
  setMany: AsyncStorage.setMany,
  getAllKeys: AsyncStorage.getAllKeys,

  async getMany(keys) {
    const batches = await inBatches(keys, AsyncStorage.getMany);
    return Object.fromEntries(batches.flatMap(batch => Object.entries(batch)));
  },

  async removeMany(keys) {
    await inBatches(keys, AsyncStorage.removeMany);
  },
};
