import { msUntilJapanMidnight } from '../../contract/usage';
import { RECORD_KEYS } from '../../src/db/recordKeys';
import { returnAfter, submitPage } from './support/checkout';
import { HOUR, sees, send, shown } from './support/journeys';
import { expect, test } from './support/test';

const OUTAGE = {
  status: 503,
  json: { error: { code: 'unavailable', message: 'Try again.' } },
};

test('acceptance 8: at 100 questions a limit message shows and the count stays', async ({
  phone,
}) => {
  await phone.launch({ beforeStart: () => phone.setUsage(100) });
  await sees(phone, /^0 questions left today/);
  await send(phone, 'settings-en');
  await sees(phone, "You've used today's 100 questions. Try again tomorrow.");
  expect(await phone.serverState()).toMatchObject({
    count: 100,
    modelCalls: { started: 0 },
  });
});

test('the count on Home starts afresh at midnight in Japan', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.launch({ beforeStart: () => phone.setUsage(99) });
  await sees(phone, /^1 question left today/);
  // The server's own clock has not moved.
  await page.route('**/v1/usage', route => route.abort());
  await page.clock.fastForward(msUntilJapanMidnight(Date.now()) + 10_000);
  await sees(phone, '100 questions left today');
});

test('a refusal from the server shows Plan at once, and keeps her picture and goal', async ({
  phone,
}) => {
  await phone.launch();
  await sees(phone, '100 questions left today');
  await phone.setPlan('expired');
  await send(phone, 'settings-en', 'I want bigger text');
  await sees(phone, 'Your plan has ended.');

  await phone.tap('Start monthly');
  await submitPage(phone, 'Pay ¥600');
  await returnAfter(phone, 'Your plan has started');
  await phone.tap('Send');
  await sees(phone, 'Tap “Display”');
  expect(phone.asks()[1].goal).toBe('I want bigger text');
});

test('launch rechecks the plan at most every 6 hours', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.launch();
  await sees(phone, '100 questions left today');
  await phone.setPlan('expired');

  for (const [hours, status] of [
    [5.9, 'Free trial'],
    [0.2, 'Ended'],
  ]) {
    await page.clock.fastForward(hours * HOUR);
    await phone.relaunch();
    await phone.tap('Settings');
    await sees(phone, `Yearly · ${status}`);
  }
});

test('in a billing outage the cache holds for 72 hours; then it is "try again"', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.launch();
  await sees(phone, '100 questions left today');
  await page.route('**/v1/entitlement', route => route.fulfill(OUTAGE));

  await page.clock.fastForward(71 * HOUR);
  await phone.relaunch();
  await phone.tap('Choose screenshot');
  await expect(phone.sheet('Photos')).toBeVisible();

  await page.clock.fastForward(2 * HOUR);
  await phone.relaunch();
  await phone.tap('Choose screenshot');
  await sees(phone, "Couldn't check your plan");
  await expect(shown(phone, 'Choose your plan')).toBeHidden();

  await page.clock.setSystemTime(Date.now() + HOUR);
  await phone.relaunch();
  await phone.tap('Choose screenshot');
  await sees(phone, "Couldn't check your plan");
  expect(await phone.readRecord(RECORD_KEYS.entitlement)).toMatchObject({
    status: 'trial',
  });
});
