import type { Device } from '../services/device/device';
import { newId } from '../utils/newId';
import { RECORD_KEYS } from './recordKeys';
import { defaultSettings, settingsSchema, type Settings } from './records';
import type { SingleRecord } from './recordStorage';

/**
 * The plan hangs on the install id, so it is stored twice: in the settings, and
 * alone under a key that is written once. Either copy is enough.
 */
export async function loadSettings(
  record: SingleRecord<Settings>,
  device: Pick<Device, 'storage' | 'secureRandomBytes'>,
): Promise<Settings> {
  const key = RECORD_KEYS.installId;
  const [settings, stored] = await Promise.all([
    record.read(),
    device.storage.getMany([key]),
  ]);
  const keptId = settingsSchema.shape.installId.safeParse(stored[key]).data;
  const installId = keptId ?? settings?.installId ?? newId(device);
  if (!keptId) {
    await device.storage.setMany({ [key]: installId });
  }
  return settings ? { ...settings, installId } : defaultSettings(installId);
}
