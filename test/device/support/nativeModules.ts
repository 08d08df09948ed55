import { randomBytes } from 'node:crypto';
import { nativeFileSystem } from './nativeFileSystem';

const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });
const resolves = value => jest.fn(async () => value);

/** Stand-ins for the native halves, shaped after their Java and Objective-C. */
export function nativeModules(os, root) {
  let utterances = 0;
  const linking = {
    ...emitter(),
    getInitialURL: resolves(null),
    openURL: resolves(true),
  };

  return {
    AppState: {
      ...emitter(),
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState() {},
    },
    LinkingManager: linking,
    IntentAndroid: linking,
    RNFSManager: nativeFileSystem(os, root),
    ImagePicker: { launchImageLibrary: jest.fn() },
    ImageResizer: { createResizedImage: jest.fn() },
    RNViewShot: { captureRef: jest.fn() },
    RNPermissions: { request: jest.fn(), openSettings: resolves(true) },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: resolves(false),
      open: resolves({ success: true, message: '' }),
    },
    TextToSpeech: {
      ...emitter(),
      getInitStatus: resolves('success'),
      setDefaultLanguage: resolves('success'),
      setDefaultRate: resolves('success'),
      setIgnoreSilentSwitch: resolves('success'),
      requestInstallEngine: resolves('success'),
      speak: jest.fn(async () => ++utterances),
      stop: resolves(true),
    },
    RNAsyncStorage: nativeStorage(),
    RNCNetInfo: {
      ...emitter(),
      configure() {},
      getCurrentState: resolves({ type: 'wifi', isConnected: true }),
    },
    RNHapticFeedback: { trigger: jest.fn() },
    RNLocalize: { getLocales: jest.fn(() => [{ languageTag: 'en-US' }]) },
    RNGetRandomValues: {
      getRandomBase64: jest.fn(count => randomBytes(count).toString('base64')),
    },
  };
}

function nativeStorage() {
  const rows = new Map();
  const asVariables = keys => {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  };
  return {
    getValues: async (_store, keys) =>
      asVariables(keys).map(key => ({ key, value: rows.get(key) ?? null })),
    setValues: async (_store, entries) =>
      entries.forEach(({ key, value }) => rows.set(key, value)),
    removeValues: async (_store, keys) =>
      asVariables(keys).forEach(key => rows.delete(key)),
    getKeys: async () => [...rows.keys()],
  };
}
