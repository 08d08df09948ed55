const app = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/{app,device}/**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/react-native-skia|@bam.tech|lucide-react-native))',
  ],
};

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{server,billing,dev,native}/**/*.test.ts'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        ],
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = { projects: [app, node], testTimeout: 60_000 };
