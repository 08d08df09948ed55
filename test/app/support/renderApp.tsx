import '@shopify/react-native-skia/jestSetup';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DeviceEventEmitter, Dimensions, NativeModules } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createHostedCheckout } from '../../../src/services/billing/hostedCheckout';
import { DOUBLE_TAP_MS } from '../../../src/utils/tapGuard';
import { nativeModules } from '../../device/support/nativeModules';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);
jest.mock('axios', () => ({
  ...jest.requireActual('axios'),
  create: () => ({ request: () => Promise.reject(new Error('No network')) }),
}));
jest.useFakeTimers();

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const sandbox = fs.mkdtempSync(join(tmpdir(), 'kokomaru-app-'));
afterAll(() => fs.rmSync(sandbox, { recursive: true }));
Object.assign(NativeModules, nativeModules('ios', sandbox));

// The libraries look for their native halves as they load.
const App = require('../../../App').default;
const {
  createPhoneDevice,
} = require('../../../src/services/device/phoneDevice');

export const setTextScale = fontScale =>
  act(() => Dimensions.set({ window: { ...FRAME, scale: 3, fontScale } }));

/** Waits out the double-tap guard, and gives each measured view a size. */
export async function pause() {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_MS));
  const event = { nativeEvent: { layout: FRAME }, persist() {} };
  await act(async () =>
    screen.UNSAFE_root.findAll(
      it => it.type === 'View' && it.props.onLayout,
    ).forEach(view => view.props.onLayout(event)),
  );
}

export async function tap(name) {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.press(screen.getAllByRole('button', { name }).at(-1));
  await pause();
}

export const pressSystemBack = () =>
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** The whole app on React Native's own components and the phone's adapters. */
export async function renderApp(records = {}) {
  const device = createPhoneDevice();
  await device.storage.removeMany(await device.storage.getAllKeys());
  await device.storage.setMany(records);
  setTextScale(1);
  render(
    <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
      <App device={device} createBilling={createHostedCheckout} />
    </SafeAreaProvider>,
  );
  await pause();
}
