import { eraseFiles } from './device/files';
import { phoneStorage } from './device/storage';
import { closeApp } from './state/session';

/** What uninstalling does. The phone's own settings stay. */
export async function eraseApp() {
  closeApp();
  await Promise.all([phoneStorage.clear(), eraseFiles()]);
}
