import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';

/** RNFSManager over a real folder, laid out like each platform's sandbox. */
export function nativeFileSystem(os, root) {
  const folder = name => {
    fs.mkdirSync(join(root, name), { recursive: true });
    return join(root, name);
  };
  const folders =
    os === 'ios'
      ? {
          RNFSDocumentDirectoryPath: folder('Documents'),
          RNFSLibraryDirectoryPath: folder('Library'),
          RNFSCachesDirectoryPath: folder('Library/Caches'),
          RNFSTemporaryDirectoryPath: folder('tmp/'),
        }
      : {
          RNFSDocumentDirectoryPath: folder('files'),
          RNFSCachesDirectoryPath: folder('cache'),
          RNFSTemporaryDirectoryPath: folder('cache'),
          RNFSExternalCachesDirectoryPath: folder('external/cache'),
        };

  return {
    ...folders,
    addListener() {},
    removeListeners() {},
    mkdir: jest.fn(async path => fs.mkdirSync(path, { recursive: true })),
    exists: async path => fs.existsSync(path),
    unlink: jest.fn(async path => fs.rmSync(path, { recursive: true })),
    readDir: async path =>
      fs.readdirSync(path).map(name => ({ name, path: join(path, name) })),
    readFile: async path => fs.readFileSync(path, 'base64'),
    writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
    copyFile: async (from, to) =>
      fs.copyFileSync(from.replace('content:/', join(root, 'providers')), to),
    async moveFile(from, to) {
      if (os === 'ios' && fs.existsSync(to)) {
        throw new Error('An item with the same name already exists');
      }
      fs.renameSync(from, to);
    },
    hash: async (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 3e9 }),
  };
}
