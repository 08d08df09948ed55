import type { PhotoPick, Photos } from '../../../src/services/device/device';
import { useControls } from '../state/controls';
import { closeSheet, showSheet } from '../state/session';
import { createChannel } from './channel';
import { writeTemporaryFile } from './files';
import { returnToApp } from './links';

const arrivals = createChannel();
/** Shared pictures wait here until the app listens. */
const inbox: Blob[] = [];

const copyIn = (picture: Blob): Promise<PhotoPick> =>
  writeTemporaryFile(picture).then(
    temporaryUri => ({ kind: 'picked', temporaryUri }),
    () => ({ kind: 'failed' }),
  );

export function shareIntoApp(picture: Blob) {
  inbox.push(picture);
  returnToApp();
  arrivals.send();
}

export const photos: Photos = {
  requestAccess: async () => useControls.getState().photosAllowed,
  openAccessSettings: async () => showSheet({ kind: 'settings' }),
  async pick() {
    if (!useControls.getState().photosAllowed) {
      return { kind: 'denied' };
    }
    const picture = await new Promise<Blob | null>(onPick =>
      showSheet({ kind: 'photos', onPick }),
    );
    closeSheet();
    return picture ? copyIn(picture) : { kind: 'cancelled' };
  },
  onSharedIn(listener) {
    const deliver = () =>
      inbox.splice(0).forEach(picture => copyIn(picture).then(listener));
    deliver();
    return arrivals.listen(deliver);
  },
};
