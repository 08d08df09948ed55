import { comeToForeground } from './device/foreground';
import { files, listFolder, writeFile } from './device/files';
import { shareIntoApp } from './device/photos';
import { phoneStorage } from './device/storage';
import { eraseApp } from './eraseApp';
import { loadSample } from './samplePictures';
import { useControls } from './state/controls';
import { closeApp, heard, launchApp } from './state/session';

/** What tests, the benchmark and picture scripts reach as `window.preview`. */
export const automation = {
  setControls: useControls.setState,
  launchApp,
  closeApp,
  eraseApp,
  comeToForeground,
  storage: phoneStorage,
  files,
  listFolder,
  writeFile,
  loadSample,
  shareIntoApp,
  heard,
};

declare global {
  interface Window {
    preview: typeof automation;
  }
}
