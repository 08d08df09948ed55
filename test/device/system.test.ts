import { PLATFORMS, settle, startPhone } from './support/startPhone';

it('reads and removes more keys than one SQL query takes', async () => {
  const { storage } = startPhone('android').device;
  const keys = Array.from({ length: 2001 }, (_, n) => `guide/${n}`);
  const entries = Object.fromEntries(keys.map(key => [key, `"${key}"`]));
  await storage.setMany({ ...entries, settings: '{}' });

  expect(await storage.getMany([...keys, 'absent'])).toEqual({
    ...entries,
    absent: null,
  });

  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual(['settings']);
});

it('keeps the records out of iCloud', () => {
  const { native, root } = startPhone('ios');
  expect(native.RNFSManager.mkdir).toHaveBeenCalledWith(
    `${root}/Library/Application Support/async-storage`,
    { NSURLIsExcludedFromBackupKey: true },
  );
});

it('is offline only when the phone says so, and calls no outside address', async () => {
  const fetch = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('unexpected'));
  const { device, emit } = startPhone('ios');
  let online;
  const change = isConnected =>
    emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });

  const unsubscribe = device.onConnectionChange(value => (online = value));
  await settle();
  expect(online).toBe(true);
  change(false);
  expect(online).toBe(false);
  change(null);
  expect(online).toBe(true);
  unsubscribe();
  change(false);
  expect(online).toBe(true);

  expect(fetch).not.toHaveBeenCalled();
});

it('tells a return from another app from a system prompt', () => {
  const { device, passThrough } = startPhone('ios');
  const listener = jest.fn();
  const unsubscribe = device.onForeground(listener);

  passThrough('inactive', 'active');
  expect(listener).not.toHaveBeenCalled();

  passThrough('inactive', 'background', 'inactive', 'active');
  unsubscribe();
  passThrough('background', 'active');
  expect(listener).toHaveBeenCalledTimes(1);
});

it.each(PLATFORMS)('opens pages and hears only app links on %s', async os => {
  const { device, native, emit } = startPhone(os);
  const listener = jest.fn();
  device.links.onAppLink(listener);

  await device.links.openInBrowser('https://pay.example/1');
  emit('url', { url: 'shared-image:a/content' });
  emit('url', { url: 'kokomaru://billing/return' });

  expect(native.LinkingManager.openURL).toHaveBeenCalledWith(
    'https://pay.example/1',
  );
  expect(listener.mock.calls).toEqual([['kokomaru://billing/return']]);
});

it("takes random bytes from the phone's secure source", () => {
  // Hermes has no crypto of its own.
  Object.defineProperty(global, 'crypto', { value: undefined, writable: true });
  const { device, native } = startPhone('ios');
  global.RN$Bridgeless = true;
  const bytes = device.secureRandomBytes(16);
  delete global.RN$Bridgeless;

  expect(bytes).toHaveLength(16);
  expect(native.RNGetRandomValues.getRandomBase64).toHaveReturnedWith(
    Buffer.from(bytes).toString('base64'),
  );
});

it.each(PLATFORMS)(
  "follows the phone's languages and haptic setting on %s",
  os => {
    const { device, native } = startPhone(os);
    native.RNLocalize.getLocales.mockReturnValue([
      { languageTag: 'ja-JP' },
      { languageTag: 'en-US' },
    ]);

    device.haptic('cautioned');

    expect(device.platform).toBe(os);
    expect(device.preferredLocales()).toEqual(['ja-JP', 'en-US']);
    expect(native.RNHapticFeedback.trigger).toHaveBeenCalledWith(
      'notificationWarning',
      expect.objectContaining({ ignoreAndroidSystemSettings: false }),
    );
  },
);
