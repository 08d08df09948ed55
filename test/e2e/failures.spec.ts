import { RECORD_KEYS } from '../../src/db/recordKeys';
import {
  choose,
  doubleTap,
  getGuide,
  goalBox,
  relaunchOnceSaved,
  sees,
  seesGuide,
  send,
} from './support/journeys';
import { expect, test } from './support/test';

const GOAL = 'I want bigger text';

const modelCalls = phone =>
  expect.poll(async () => (await phone.serverState()).modelCalls);

async function retriesWithSameQuestion(phone) {
  await phone.tap('Retry');
  await sees(phone, 'Tap “Display”');
  expect(phone.asks().at(-1).goal).toBe(GOAL);
  expect(phone.asks().at(-1).image.equals(phone.asks()[0].image)).toBe(true);
  expect(await phone.serverState()).toMatchObject({ count: 1 });
}

for (const [kind, source] of [
  ['malformed_model', 'from the model'],
  ['malformed_body', 'in a 200 body'],
]) {
  test(`acceptance 12: malformed JSON twice, ${source}, offers Retry`, async ({
    phone,
  }) => {
    await phone.launch();
    await phone.nextAnswer(kind, 2);
    await send(phone, 'settings-en', GOAL);
    await sees(phone, "Couldn't read that screen. Try another screenshot.");
    expect(phone.asks()).toHaveLength(2);
    await retriesWithSameQuestion(phone);
  });
}

test('one malformed answer is retried unnoticed', async ({ phone }) => {
  await phone.launch();
  await phone.nextAnswer('malformed_model');
  await getGuide(phone, 'settings-en', GOAL);
  expect(phone.asks()).toHaveLength(2);
  expect(await phone.serverState()).toMatchObject({ count: 1 });
});

test('a server error loses nothing and counts nothing', async ({ phone }) => {
  await phone.launch();
  await phone.nextAnswer('server_error');
  await send(phone, 'settings-en', GOAL);
  await sees(phone, 'Something went wrong on our side.');
  await retriesWithSameQuestion(phone);
});

test('it says so at 30 seconds and gives up at 60', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launch();
  await phone.nextAnswer('hang');
  await send(phone, 'settings-en', GOAL);
  await modelCalls(phone).toEqual({ started: 1, aborted: 0 });
  await page.clock.fastForward(20_000);
  await sees(phone, 'Looking at your screen…');
  await page.clock.fastForward(10_000);
  await sees(phone, 'Taking longer than usual');
  await page.clock.fastForward(30_000);
  await sees(phone, 'That took too long.');
  await retriesWithSameQuestion(phone);
});

test('Cancel aborts the model call and keeps the picture', async ({
  phone,
}) => {
  await phone.launch();
  await phone.nextAnswer('hang');
  await send(phone, 'settings-en', GOAL);
  await modelCalls(phone).toEqual({ started: 1, aborted: 0 });
  await phone.tap('Cancel');
  await modelCalls(phone).toEqual({ started: 1, aborted: 1 });
  expect(await phone.serverState()).toMatchObject({ count: 0 });
  await phone.tap('Send');
  await seesGuide(phone);
});

test('killed at each stage, the app reopens where it was', async ({
  phone,
}) => {
  await phone.launch();
  await goalBox(phone).fill(GOAL);
  await relaunchOnceSaved(phone, RECORD_KEYS.draft, { goalText: GOAL });
  await expect(goalBox(phone)).toHaveValue(GOAL);

  await choose(phone, 'settings-en');
  await phone.relaunch();
  await phone.nextAnswer('hang');
  await phone.tap('Send');
  await modelCalls(phone).toMatchObject({ started: 1 });
  await phone.relaunch();
  await sees(phone, 'The app closed before the answer came.');
  await retriesWithSameQuestion(phone);
  await phone.tap('Done');

  await getGuide(phone, 'form-en');
  await phone.tap('Next');
  await relaunchOnceSaved(phone, RECORD_KEYS.bookmark, { stepIndex: 1 });
  await sees(phone, 'Step 2 of 3');
  await phone.tap('Home');
  await expect.poll(() => phone.readRecord(RECORD_KEYS.bookmark)).toBeNull();
  await phone.relaunch();
  await expect(phone.button('Choose screenshot')).toBeVisible();
});

test('killed between saving an answer and showing it, the app shows it', async ({
  phone,
}) => {
  await phone.launch();
  await choose(phone, 'settings-en', GOAL);
  const draft = await phone.readStorage(RECORD_KEYS.draft);
  await phone.tap('Send');
  await phone.tap('Got it');
  await phone.writeStorage({ [RECORD_KEYS.draft]: draft });
  await phone.removeStorage(RECORD_KEYS.bookmark);
  await phone.relaunch();
  await sees(phone, 'Tap “Display”');
  await phone.tap('Home');
  expect(await phone.keptFiles()).toHaveLength(2);
});

test('a double tap never sends twice, skips a step or presses a new button', async ({
  phone,
  page,
}) => {
  await phone.launch({ textSize: 200 });
  await phone.nextAnswer({ kind: 'delayed', ms: 1500 });
  await choose(phone, 'form-en');
  // With large text, Cancel appears exactly where Send was.
  await doubleTap(page, phone.button('Send'));
  await sees(phone, 'Step 1 of 3');
  expect(phone.asks()).toHaveLength(1);

  await doubleTap(page, phone.button('Next'));
  await sees(phone, 'Step 2 of 3');
  await doubleTap(page, phone.button('Next'));
  await sees(phone, 'Step 3 of 3');
  await expect(phone.button('Next screen')).toBeVisible();
});
