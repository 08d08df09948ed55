import { chromium, type Browser } from '@playwright/test';
import { chromiumLaunchOptions } from './chromium';
import { AUTOMATED, startDevStack } from './server/startDevStack';

/** Runs a script against a throw-away server and a release build of the preview. */
export async function withBuiltPreview<Result>(
  work: (browser: Browser, previewUrl: string) => Promise<Result>,
) {
  const stack = await startDevStack(AUTOMATED);
  try {
    const browser = await chromium.launch(chromiumLaunchOptions());
    return await work(browser, stack.previewUrl).finally(() => browser.close());
  } finally {
    await stack.close();
  }
}
