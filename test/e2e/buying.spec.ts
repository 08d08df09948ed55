import dayjs from 'dayjs';
import {
  newEmail,
  pageSays,
  returnAfter,
  submitPage,
} from './support/checkout';
import { doubleTap, getGuide, sees, shown } from './support/journeys';
import { expect, test } from './support/test';

async function openPlan(phone, plan = 'none') {
  await phone.launch({ plan });
  await phone.tap('Choose screenshot');
}

async function startTrial(phone, email = newEmail()) {
  await openPlan(phone);
  await phone.tap('Start free trial');
  await submitPage(phone, 'Start free trial', { email });
  await returnAfter(phone, 'Your plan has started');
  await sees(phone, '100 questions left today');
}

test('acceptance 2: without a subscription, Choose screenshot opens Plan', async ({
  phone,
}) => {
  await openPlan(phone);
  await sees(phone, 'Choose your plan');
  await sees(phone, '¥4,800 a year');
  await sees(phone, '¥600 a month');
  await sees(phone, '¥2,400 less than paying monthly.');
  await sees(
    phone,
    `¥4,800 a year from ${dayjs().add(7, 'day').format('D MMMM')}`,
  );
  await expect(phone.sheet('Photos')).toBeHidden();
  await phone.tap('Not now');
  await phone.tap('Past guides');
  await sees(phone, 'No guides yet. Choose a screenshot to start.');
});

test('a trial unlocks asking, shows in Settings, and can be cancelled in the portal', async ({
  phone,
}) => {
  await startTrial(phone);
  await getGuide(phone, 'settings-en');
  await phone.tap('Done');
  await sees(phone, '99 questions left today');

  await phone.tap('Settings');
  await sees(phone, 'Yearly · Free trial');
  await sees(
    phone,
    `Free until ${dayjs().add(7, 'day').format('D MMMM YYYY')}`,
  );
  await phone.tap('Manage subscription');
  await submitPage(phone, 'Cancel subscription');
  await returnAfter(phone, 'Subscription cancelled');
  await expect(phone.button('Manage subscription')).toBeEnabled();
});

test('a refused payment stays on Plan, and the next card works', async ({
  phone,
}) => {
  const email = newEmail();
  await openPlan(phone);
  await phone.tap('Start monthly');
  await submitPage(phone, 'Pay ¥600', { email, card: 'Payment is refused' });
  await returnAfter(phone, 'Payment did not go through');
  await sees(phone, 'Payment did not go through');

  await phone.tap('Start monthly');
  await submitPage(phone, 'Pay ¥600', { email });
  await returnAfter(phone, 'Your plan has started');
  await sees(phone, '100 questions left today');
});

test('a double tap opens one checkout, and its return link alone grants nothing', async ({
  phone,
  page,
}) => {
  const opened = [];
  page.on(
    'request',
    it => it.url().endsWith('/billing/pages') && opened.push(it),
  );
  await openPlan(phone);
  await doubleTap(page, phone.button('Start free trial'));
  await returnAfter(phone, 'Yearly plan');
  await sees(phone, 'You left before finishing.');
  await expect(shown(phone, 'Payment did not go through')).toBeHidden();
  expect(opened).toHaveLength(1);
  expect(await phone.serverState()).toMatchObject({ status: 'none' });
});

test('a confirmation that comes a few seconds late is waited for', async ({
  phone,
}) => {
  await openPlan(phone);
  await phone.tap('Start monthly');
  await submitPage(phone, 'Pay ¥600', {
    email: newEmail(),
    card: 'Confirms a few seconds late',
  });
  await pageSays(phone, 'Confirming your payment');
  await phone.leaveSheet();
  await expect(shown(phone, '100 questions left today')).toBeVisible({
    timeout: 30_000,
  });
});

test('paid, then killed before returning: the next launch is unlocked', async ({
  phone,
}) => {
  await openPlan(phone);
  await phone.tap('Start monthly');
  await submitPage(phone, 'Pay ¥600', { email: newEmail() });
  await pageSays(phone, 'Your plan has started');
  await phone.relaunch();
  await sees(phone, '100 questions left today');
  await getGuide(phone, 'settings-en');
});

test('Restore on a new phone brings the plan and today’s count', async ({
  phone,
  page,
}) => {
  const email = newEmail();
  await startTrial(phone, email);
  await phone.setUsage(40);
  const oldInstall = await phone.installId();

  await openPlan(phone);
  await phone.tap('Already paid? Restore');
  await submitPage(phone, 'Move my plan here', { email });
  await returnAfter(phone, 'We found your plan');
  await sees(phone, '60 questions left today');

  const onOldPhone = await page.request.get('/v1/entitlement', {
    headers: { Authorization: `Install ${oldInstall}` },
  });
  expect(await onOldPhone.json()).toMatchObject({ status: 'none' });
});

test('Restore with nothing to restore says so', async ({ phone }) => {
  await openPlan(phone);
  await phone.tap('Already paid? Restore');
  await submitPage(phone, 'Move my plan here', { email: newEmail() });
  await returnAfter(phone, 'No subscription found');
  await sees(phone, 'We found no plan to restore.');
});

test('an expired plan is bought again, without a second trial', async ({
  phone,
}) => {
  await openPlan(phone, 'expired');
  await sees(phone, 'Your plan has ended.');
  await sees(phone, 'You have already had the free trial.');
  await phone.tap('Start yearly');
  await submitPage(phone, 'Pay ¥4,800');
  await returnAfter(phone, 'Your plan has started');
  await sees(phone, '100 questions left today');
});

test('a past-due plan is fixed in the portal, not bought twice', async ({
  phone,
}) => {
  await openPlan(phone, 'past_due');
  await sees(phone, 'Your last payment failed.');
  await expect(phone.button(/^Start/)).toHaveCount(0);
  await phone.tap('Fix payment');
  await submitPage(phone, 'Fix payment');
  await returnAfter(phone, 'Payment fixed');
  await sees(phone, '100 questions left today');
});
