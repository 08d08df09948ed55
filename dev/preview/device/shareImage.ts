import type { Device } from '../../../src/services/device/device';
import { closeSheet, showSheet } from '../state/session';
import { readFile } from './files';

export const shareImage: Device['shareImage'] = async temporaryUri => {
  const pictureUrl = URL.createObjectURL(await readFile(temporaryUri));
  await new Promise<void>(onClose =>
    showSheet({ kind: 'share', pictureUrl, onClose }),
  );
  closeSheet();
  URL.revokeObjectURL(pictureUrl);
};
