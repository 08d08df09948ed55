import { createThrowawayDatabase } from '../../dev/database';
import { spawnEntry } from '../support/serverProcess';
import { storedGuides } from '../support/storedGuides';
import { sees } from './support/journeys';
import { expect, test } from './support/test';

// The other tests run a release build, in which libraries skip their own checks.
test.use({
  baseURL: async ({ browserName: _ }, provide) => {
    const database = await createThrowawayDatabase();
    const dev = spawnEntry('dev/main.ts', {
      TSX_TSCONFIG_PATH: 'tsconfig.tools.json',
      DATABASE_URL: database.url,
      PORT: '0',
      PREVIEW_PORT: '0',
    });
    const [, previewUrl] = await dev.waitForOutput(/Preview +(\S+)/);
    await provide(previewUrl);
    await dev.stop('SIGINT');
    await database.drop();
  },
});

test('the development build opens its screens without a complaint', async ({
  phone,
  page,
}) => {
  test.slow();
  const complaints = [];
  page.on(
    'console',
    message => message.type() === 'error' && complaints.push(message.text()),
  );
  page.setDefaultTimeout(90_000);

  await phone.launch({
    plan: 'none',
    welcomed: false,
    storage: storedGuides(1).storage,
  });
  for (const name of [
    'Next',
    'Next',
    'Skip',
    'Not now',
    'Past guides',
    /^Goal 1/,
    'Next',
    'Memo',
    'Cancel',
  ]) {
    await phone.tap(name);
  }

  await sees(phone, 'Step 2 of 3');
  expect(complaints.filter(text => !text.includes('404'))).toEqual([]);
});
