import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import type { PhonePlatform } from '../../contract/guide';
import { reactNative, run } from './run';

const API_URL = 'https://api.kokomaru.example';
const NOT_SHIPPED = /^(dev|test|bench|scripts|server)\//;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** Builds as Gradle and Xcode do: unminified, then compiled by Hermes. */
export function checkBundle(platform: PhonePlatform, output: string) {
  const bundle = `${output}/${platform}.js`;
  reactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--reset-cache',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    ],
    { ...process.env, KOKOMARU_API_URL: API_URL },
  );

  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const sources = map.sources.map(source => relative('.', source));
  assert(sources.includes('App.tsx'), 'The source map does not list the app');
  assert.deepEqual(
    sources.filter(source => NOT_SHIPPED.test(source)),
    [],
  );
  assert(
    readFileSync(bundle, 'utf8').includes(API_URL),
    `KOKOMARU_API_URL is not in the ${platform} bundle`,
  );

  const bytecode = `${output}/${platform}.hbc`;
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  return `${platform}: ${sources.length} modules, none of them tooling, in ${megabytes} MB of Hermes bytecode`;
}
