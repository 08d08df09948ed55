import type { Files } from '../../../src/services/device/device';
import { useControls } from '../state/controls';
import { requireFreeSpace } from './storage';

/** Each is a cache, whose entries public/fileWorker.js serves. */
const FOLDERS = ['kept', 'temporary'] as const;
const PLENTY_OF_BYTES = 8 * 1024 ** 3;

type Folder = (typeof FOLDERS)[number];

const uriIn = (folder: Folder, name = '') =>
  `${location.origin}/phone-files/${folder}/${name}`;

const openFolderOf = (uri: string) =>
  caches.open(uri.startsWith(uriIn('kept')) ? 'kept' : 'temporary');

export async function startFileWorker() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) {
    return;
  }
  await serviceWorker.register('/fileWorker.js');
  const { active } = await serviceWorker.ready;
  // A first visit and a hard reload both start outside the worker's control.
  await new Promise(resolve => {
    serviceWorker.addEventListener('controllerchange', resolve);
    active?.postMessage('claim');
  });
}

export async function readFile(uri: string) {
  const file = await caches.match(uri);
  if (!file) {
    throw new Error(`ENOENT: no such file, ${uri}`);
  }
  return file.blob();
}

export async function writeFile(uri: string, content: Blob) {
  requireFreeSpace();
  const folder = await openFolderOf(uri);
  await folder.put(uri, new Response(content));
}

export async function writeTemporaryFile(content: Blob) {
  const uri = uriIn('temporary', crypto.randomUUID());
  await writeFile(uri, content);
  return uri;
}

export async function listFolder(folder: Folder) {
  const entries = await (await caches.open(folder)).keys();
  return entries.map(({ url }) => url.slice(uriIn(folder).length));
}

export const eraseFiles = () =>
  Promise.all(FOLDERS.map(folder => caches.delete(folder)));

export const files: Files = {
  uriOf: name => uriIn('kept', name),
  async keep(temporaryUri, name) {
    await writeFile(files.uriOf(name), await readFile(temporaryUri));
    await files.remove(temporaryUri);
  },
  listKept: () => listFolder('kept'),
  async remove(uri) {
    await (await openFolderOf(uri)).delete(uri);
  },
  async clearTemporary() {
    await caches.delete('temporary');
  },
  async sha256(uri) {
    const bytes = await (await readFile(uri)).arrayBuffer();
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return [...digest].map(byte => byte.toString(16).padStart(2, '0')).join('');
  },
  freeBytes: async () =>
    useControls.getState().storageFull ? 0 : PLENTY_OF_BYTES,
  async attach(form, field, uri) {
    form.append(field, await readFile(uri), 'screenshot.jpg');
  },
};
