import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  reporter: 'list',
  fullyParallel: true,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  webServer: {
    command: 'node --import tsx test/e2e/support/serve.ts',
    env: { TSX_TSCONFIG_PATH: 'tsconfig.tools.json' },
    // The named group reaches the workers as PREVIEW_URL.
    wait: { stdout: /Preview at (?<preview_url>\S+)/ },
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    timeout: 180_000,
  },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
