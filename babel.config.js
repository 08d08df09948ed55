const path = require('node:path');

const ENTRY_FILES = ['index.js', 'dev/phone/index.tsx'].map(file =>
  path.join(__dirname, file),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: { plugins: ['transform-remove-console'] },
  },
  overrides: [
    {
      // Only an entry file may read the build's environment.
      test: file => ENTRY_FILES.includes(file),
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
