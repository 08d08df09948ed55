import type { Page } from '@playwright/test';
import type {} from '../../../dev/preview/automation';

/** What the app has stored, as records and as files. */
export function phoneContents(page: Page) {
  const readStorage = (key: string) =>
    page.evaluate(name => window.preview.storage.getItem(name), key);

  return {
    readStorage,
    /** The value inside a versioned record, or null. */
    readRecord: async (key: string) =>
      JSON.parse((await readStorage(key)) ?? '{}').value ?? null,
    writeStorage: (entries: Record<string, string>) =>
      page.evaluate(all => window.preview.storage.setMany(all), entries),
    removeStorage: (...keys: string[]) =>
      page.evaluate(all => window.preview.storage.removeMany(all), keys),
    storageKeys: () => page.evaluate(() => window.preview.storage.getAllKeys()),

    keptFiles: () => page.evaluate(() => window.preview.listFolder('kept')),
    temporaryFiles: () =>
      page.evaluate(() => window.preview.listFolder('temporary')),
    /** Writes the same JPEG under each name. */
    writeKeptFiles: (names: string[], jpeg: Buffer) =>
      page.evaluate(
        async ([all, bytes]) => {
          const { files, writeFile } = window.preview;
          const file = new Blob([bytes], { type: 'image/jpeg' });
          await Promise.all(
            all.map(name => writeFile(files.uriOf(name), file)),
          );
        },
        [names, new Uint8Array(jpeg)] as const,
      ),
    removeKeptFile: (name: string) =>
      page.evaluate(
        kept => window.preview.files.remove(window.preview.files.uriOf(kept)),
        name,
      ),
  };
}
