import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function chromiumPath(): string {
  const { CHROMIUM_PATH } = process.env;
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMANDS)
    .map(command => which.sync(command, { nothrow: true }))
    .find(path => path !== null);
  if (!found) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, but there is no program there.`
        : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it.',
    );
  }
  return found;
}

export const chromiumLaunchOptions = (): LaunchOptions => ({
  executablePath: chromiumPath(),
  // Phones neither hint glyphs nor colour their edges.
  args: ['--font-render-hinting=none', '--disable-lcd-text'],
});
