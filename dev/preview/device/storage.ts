import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../../src/services/device/device';
import { useControls } from '../state/controls';

/** The same records as the app sees, but never full. */
export const phoneStorage = createAsyncStorage('kokomaru');

export function requireFreeSpace() {
  if (useControls.getState().storageFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}

export const storage: KeyValueStorage = {
  getMany: keys => phoneStorage.getMany(keys),
  async setMany(entries) {
    requireFreeSpace();
    await phoneStorage.setMany(entries);
  },
  removeMany: keys => phoneStorage.removeMany(keys),
  getAllKeys: () => phoneStorage.getAllKeys(),
};
