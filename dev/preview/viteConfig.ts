import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

// Libraries keep their own web builds in `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Skia requires these only under Metro or Node, never in a browser.
const external = ['react-native/Libraries/Image/AssetRegistry', 'fs', 'path'];

/** What Metro's Babel step does for phones. Without it, gestures do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [/^(?!.*node_modules).*\.tsx?$/, /ReanimatedSwipeable\.js$/],
      code: /react-native-(reanimated|gesture-handler)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export const viteConfig = (
  mode: 'development' | 'production',
): InlineConfig => ({
  configFile: false,
  root: __dirname,
  mode,
  logLevel: 'warn',
  clearScreen: false,
  plugins: [worklets],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { external, resolve: { extensions }, plugins: [worklets] },
  },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { external, checks: { moduleLevelDirective: false } },
  },
});
