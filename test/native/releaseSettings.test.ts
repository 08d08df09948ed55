import { resolve } from 'node:path';

function metroConfig(apiUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {
    ...process.env,
    KOKOMARU_API_URL: apiUrl,
  });
  return require('../../metro.config');
}

const startBundle = async (apiUrl, entry, dev) =>
  metroConfig(apiUrl).transformer.getTransformOptions([resolve(entry)], {
    dev,
  });

it.each([
  undefined,
  '',
  'http://api.example',
  'api.example',
  'https://',
  'https://api.example ',
])('refuses a release whose API address is %j', async apiUrl => {
  await expect(startBundle(apiUrl, 'index.js', false)).rejects.toThrow(
    'KOKOMARU_API_URL',
  );
});

it('refuses a release from the dev entry', async () => {
  await expect(
    startBundle('https://api.example', 'dev/phone/index.tsx', false),
  ).rejects.toThrow('ENTRY_FILE');
});

it.each([
  ['https://api.example', 'index.js', false],
  [undefined, 'dev/phone/index.tsx', true],
])('bundles with the address %j from %s', async (apiUrl, entry, dev) => {
  expect(await startBundle(apiUrl, entry, dev)).toHaveProperty(
    'transform.inlineRequires',
    true,
  );
});

it('does not reuse a cache made for another address', () => {
  expect(metroConfig('https://a.example').cacheVersion).not.toBe(
    metroConfig('https://b.example').cacheVersion,
  );
});
