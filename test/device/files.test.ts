import { PLATFORMS, startPhone } from './support/startPhone';

const ID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';

const LEFT_BY_LIBRARIES = {
  ios: [
    `tmp/${ID.toUpperCase()}.png`,
    `tmp/ReactNative/${ID.toUpperCase()}.jpg`,
    `Library/Caches/${ID.toUpperCase()}.jpg`,
  ],
  android: [
    `cache/rn_image_picker_lib_temp_${ID}.webp`,
    `cache/${ID}.JPEG`,
    'cache/ReactNative-snapshot-image123.jpg',
    'external/cache/ReactNative-snapshot-image456.jpg',
  ],
};

const NOT_TEMPORARY = {
  ios: [`Documents/pictures/${ID}.jpg`, 'Library/Caches/app.kokomaru/Cache.db'],
  android: ['cache/http-cache/journal', `files/pictures/${ID}.jpg`],
};

describe.each(PLATFORMS)('files on %s', os => {
  let phone, files;
  beforeEach(() => {
    phone = startPhone(os);
    files = phone.device.files;
  });

  it('moves a picture into a folder that is not backed up', async () => {
    expect(await files.listKept()).toEqual([]);

    await files.keep(phone.write('new.jpg', 'pixels'), 'a.jpg');

    expect(await files.listKept()).toEqual(['a.jpg']);
    expect(String(phone.read(files.uriOf('a.jpg')))).toBe('pixels');
    expect(phone.allFiles()).toHaveLength(1);
    expect(phone.native.RNFSManager.mkdir).toHaveBeenCalledWith(
      expect.stringMatching(/pictures$/),
      { NSURLIsExcludedFromBackupKey: true },
    );
  });

  it('replaces a kept picture of the same name', async () => {
    await files.keep(phone.write('1.jpg', 'old'), 'a.jpg');
    await files.keep(phone.write('2.jpg', 'new'), 'a.jpg');
    expect(String(phone.read(files.uriOf('a.jpg')))).toBe('new');
  });

  it('forgives removing a missing file, but not one that stays', async () => {
    const uri = phone.write('a.jpg');
    phone.native.RNFSManager.unlink.mockRejectedValueOnce(new Error('locked'));
    await expect(files.remove(uri)).rejects.toThrow('locked');

    await files.remove(uri);
    await files.remove(uri);
    expect(phone.allFiles()).toEqual([]);
  });

  it('clears every temporary and shared copy, and nothing else', async () => {
    const [picked] = [...LEFT_BY_LIBRARIES[os], ...NOT_TEMPORARY[os]].map(
      path => phone.write(path),
    );
    await phone.device.shareImage(picked);

    await files.clearTemporary();

    expect(phone.allFiles()).toEqual(NOT_TEMPORARY[os]);
  });

  it('clears a fresh install, whose folders do not exist yet', async () => {
    await expect(files.clearTemporary()).resolves.toBeUndefined();
  });

  it('attaches a typed file URI, and refuses a missing file', async () => {
    const form = { append: jest.fn() };
    const uri = phone.write('a.jpg');

    await files.attach(form, 'image', uri);
    await expect(files.attach(form, 'image', `${uri}.gone`)).rejects.toThrow(
      'missing',
    );

    expect(form.append.mock.calls).toEqual([
      ['image', { uri, name: 'screenshot.jpg', type: 'image/jpeg' }],
    ]);
  });

  it('reports a hash and the free space', async () => {
    expect(await files.sha256(phone.write('a.jpg', 'abc'))).toMatch(
      /^ba7816bf/,
    );
    expect(await files.freeBytes()).toBe(3e9);
  });

  it('shares a lone copy from the internal cache, and allows backing out', async () => {
    const { RNShare, RNFSManager } = phone.native;
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    const captured = phone.write('external/cache/captured.jpg', 'marked');

    await phone.device.shareImage(captured);
    await files.remove(captured);

    const [[options]] = RNShare.open.mock.calls;
    const url = os === 'ios' ? options.urls[0] : options.url;
    expect(url).toContain(`file://${RNFSManager.RNFSCachesDirectoryPath}/`);
    expect(String(phone.read(url))).toBe('marked');
    expect(options.type).toBe('image/jpeg');
    expect(options).not.toHaveProperty('message');
  });
});
