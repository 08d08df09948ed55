const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { KOKOMARU_API_URL = '', DEV_HOST = '' } = process.env;
const defaults = getDefaultConfig(__dirname);

function checkRelease([entryFile]) {
  if (
    !/^https:\/\/\S+$/.test(KOKOMARU_API_URL) ||
    !URL.canParse(KOKOMARU_API_URL)
  ) {
    throw new Error(
      "A release build needs KOKOMARU_API_URL set to the server's https:// address",
    );
  }
  if (path.resolve(__dirname, entryFile) !== path.join(__dirname, 'index.js')) {
    throw new Error('A release build starts from index.js: unset ENTRY_FILE');
  }
}

module.exports = mergeConfig(defaults, {
  // Babel writes these into the entry files, which the cache would not notice.
  cacheVersion: JSON.stringify([KOKOMARU_API_URL, DEV_HOST]),
  transformer: {
    getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev) {
        checkRelease(entryFiles);
      }
      return defaults.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependenciesOf,
      );
    },
  },
});
