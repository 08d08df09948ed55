import type { Device } from '../services/device/device';
import { createLibraryRepository } from './libraryRepository';
import { createPictureRepository } from './pictureRepository';
import { RECORD_KEYS } from './recordKeys';
import {
  bookmarkSchema,
  cachedEntitlementSchema,
  draftSchema,
  pendingBillingPageSchema,
  settingsSchema,
} from './records';
import { createRecordStorage } from './recordStorage';

export function createRepositories(device: Pick<Device, 'storage' | 'files'>) {
  const records = createRecordStorage(device.storage);
  const pictures = createPictureRepository(device.files);
  return {
    pictures,
    library: createLibraryRepository(records, pictures),
    settings: records.single(RECORD_KEYS.settings, settingsSchema),
    draft: records.single(RECORD_KEYS.draft, draftSchema),
    bookmark: records.single(RECORD_KEYS.bookmark, bookmarkSchema),
    entitlement: records.single(
      RECORD_KEYS.entitlement,
      cachedEntitlementSchema,
    ),
    pendingBillingPage: records.single(
      RECORD_KEYS.pendingBillingPage,
      pendingBillingPageSchema,
    ),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;
