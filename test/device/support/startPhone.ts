import '@shopify/react-native-skia/jestSetup';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { nativeModules } from './nativeModules';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

export const PLATFORMS = ['ios', 'android'];

export const settle = () => new Promise(resolve => setImmediate(resolve));

const sandboxes = fs.mkdtempSync(join(tmpdir(), 'kokomaru-phone-'));
afterAll(() => fs.rmSync(sandboxes, { recursive: true }));

/** The real device and the libraries' own JavaScript, over stand-in native modules. */
export function startPhone(os) {
  jest.resetModules();
  const root = fs.mkdtempSync(join(sandboxes, os));
  const native = nativeModules(os, root);
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  Object.assign(NativeModules, native);
  const {
    createPhoneDevice,
  } = require('../../../src/services/device/phoneDevice');

  return {
    device: createPhoneDevice(),
    native,
    root,
    emit: (event, body) => DeviceEventEmitter.emit(event, body),
    passThrough: (...states) =>
      states.forEach(state =>
        DeviceEventEmitter.emit('appStateDidChange', { app_state: state }),
      ),
    write(path, content = 'picture') {
      const file = join(root, path);
      fs.mkdirSync(dirname(file), { recursive: true });
      fs.writeFileSync(file, content);
      return `file://${file}`;
    },
    read: uri => fs.readFileSync(new URL(uri)),
    allFiles: () =>
      fs
        .readdirSync(root, { recursive: true })
        .filter(path => fs.statSync(join(root, path)).isFile())
        .sort(),
  };
}
