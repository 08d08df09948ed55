import uuid from 'react-native-uuid';
import type { Device } from '../services/device/device';

/** The library's own randomness is `Math.random`, unfit for the install id. */
export const newId = (device: Pick<Device, 'secureRandomBytes'>) =>
  uuid.v4({ random: [...device.secureRandomBytes(16)] });
