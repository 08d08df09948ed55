import type { Links } from '../../../src/services/device/device';
import { closeSheet, showSheet } from '../state/session';
import { createChannel } from './channel';
import { comeToForeground } from './foreground';

const appLinks = createChannel<string>();

export const links: Links = {
  openInBrowser: async url => showSheet({ kind: 'browser', url }),
  onAppLink: appLinks.listen,
};

/** Leaves another app, by a `kokomaru://` link or by simply switching back. */
export function returnToApp(link?: string) {
  closeSheet();
  if (link) {
    appLinks.send(link);
  }
  comeToForeground();
}
