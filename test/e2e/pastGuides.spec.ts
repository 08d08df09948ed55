import { RECORD_KEYS } from '../../src/db/recordKeys';
import {
  centreOf,
  choose,
  getGuide,
  relaunchOnceSaved,
  savedGuides,
  sees,
} from './support/journeys';
import { storedGuides } from '../support/storedGuides';
import { expect, test } from './support/test';

const memoBox = phone => phone.app.getByRole('textbox', { name: /memo/ });

test('acceptance 10: a saved memo shows in Past guides after a relaunch', async ({
  phone,
}) => {
  await phone.launch();
  await getGuide(phone, 'settings-en', 'I want bigger text');
  await phone.tap('Memo');
  await memoBox(phone).fill('Asked daughter');
  await sees(phone, '14 / 1000');
  await phone.tap('Save');
  await sees(phone, 'Step 1 of 1');
  await relaunchOnceSaved(phone, RECORD_KEYS.bookmark, { unsavedMemo: null });
  await phone.tap('Home');
  await phone.tap('Past guides');
  await sees(phone, 'Asked daughter');
});

test('acceptance 11: offline, past guides work and sending is disabled', async ({
  phone,
}) => {
  await phone.launch();
  await getGuide(phone, 'chat-en', 'I want to reply');
  await phone.tap('Home');
  await choose(phone, 'form-en');
  await phone.setOffline();
  await phone.relaunch();
  await sees(phone, 'No internet connection');
  await expect(phone.button('Send')).toBeDisabled();
  await phone.tap('Back');
  await sees(phone, 'No internet connection');
  await expect(phone.button('Choose screenshot')).toBeDisabled();

  await phone.tap('Past guides');
  await phone.tap(/^I want to reply/);
  await phone.tap('Next');
  await sees(phone, 'Step 2 of 2');
  await expect(phone.button('Next screen')).toBeHidden();
  await expect(phone.button('Done')).toBeHidden();
  await phone.tap('Send to family');
  await expect(phone.sheet('Share')).toBeVisible();
});

test('typed words survive Cancel, the limit, a kill and a full phone', async ({
  phone,
}) => {
  const longest = '🌸'.repeat(1000);
  await phone.launch({ storage: storedGuides(1).storage });
  await phone.tap('Past guides');
  await phone.tap(/^Goal 1/);
  await phone.tap('Memo');
  await memoBox(phone).fill(`${longest}!`);
  await sees(phone, 'This memo is too long.');
  await expect(phone.button('Too long')).toBeDisabled();

  await memoBox(phone).fill(longest);
  await phone.tap('Cancel');
  await phone.tap('Keep writing');
  await relaunchOnceSaved(phone, RECORD_KEYS.bookmark, {
    unsavedMemo: longest,
  });
  await phone.setStorageFull();
  await phone.tap('Save');
  await sees(phone, 'Your phone is full');
  await phone.tap('OK');
  await phone.setStorageFull(false);
  await phone.tap('Save');

  await phone.tap('Memo');
  await memoBox(phone).fill('second thoughts');
  await phone.tap('Cancel');
  await phone.tap("Don't save");
  await phone.tap('Back');
  await sees(phone, '🌸🌸🌸…');
  expect(await savedGuides(phone)).toMatchObject([{ memo: longest }]);
});

test('deleting a guide removes its files and mends its goal', async ({
  phone,
}) => {
  await phone.launch();
  await getGuide(phone, 'settings-en', 'I want bigger text');
  await phone.tap('Next screen');
  await getGuide(phone, 'display-en');
  await phone.tap('Home');
  const [, older] = await savedGuides(phone);

  await phone.tap('Past guides');
  await phone.tap(phone.button('Delete').first());
  await phone.tap('Yes, delete');
  await expect(phone.button('Delete')).toHaveCount(1);
  expect((await phone.keptFiles()).sort()).toEqual([
    `${older.id}-small.jpg`,
    `${older.id}.jpg`,
  ]);
  expect(await phone.readRecord(RECORD_KEYS.goal(older.goalId))).toMatchObject({
    guideIds: [older.id],
    progress: { guideId: older.id },
  });

  await phone.tap('Delete');
  await phone.tap('Yes, delete');
  await sees(phone, 'No guides yet. Choose a screenshot to start.');
  await phone.tap('Back');
  await expect(phone.button(/^Continue/)).toBeHidden();
  expect((await phone.storageKeys()).join()).not.toMatch(
    /(guide|goal|image)\//,
  );
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a swipe and a long press both ask before deleting', async ({
    phone,
    page,
  }) => {
    await phone.launch({ storage: storedGuides(2).storage });
    await phone.tap('Past guides');
    const { x, y } = await centreOf(phone.button(/^Goal 2/));
    const browser = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints });

    await touch('touchStart', { x: x + 60, y });
    for (let moved = 20; moved <= 180; moved += 20) {
      await touch('touchMove', { x: x + 60 - moved, y });
    }
    await touch('touchEnd');
    await phone.tap('Keep it');

    await phone.button(/^Goal 2/).click({ trial: true });
    await touch('touchStart', { x, y });
    await sees(phone, 'Delete this guide?');
    await touch('touchEnd');
    await phone.tap('Yes, delete');
    await expect(phone.button(/^Goal/)).toHaveText([/^Goal 1/]);
  });
});

test('a long history is read a page at a time, newest first', async ({
  phone,
  page,
}) => {
  await phone.launch({ storage: storedGuides(300).storage });
  await phone.tap('Past guides');
  await expect(phone.button(/^Goal/).first()).toHaveText(/^Goal 1/);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    expect(await phone.button(/^Goal 90,/).count()).toBe(1);
  }).toPass({ intervals: [100] });
  expect(await phone.button(/^Goal/).count()).toBeLessThan(80);
});

test('Delete all guides leaves no picture behind, and keeps the plan', async ({
  phone,
}) => {
  await phone.launch();
  const installId = await phone.installId();
  await getGuide(phone, 'card-en', 'Is this screen a scam?');
  await phone.tap('Send to family');
  await phone.sharedPicture();
  await phone.leaveSheet();
  await phone.tap('Next screen');
  expect(await phone.temporaryFiles()).not.toEqual([]);

  await phone.tap('Settings');
  await phone.tap('Delete all guides');
  await phone.tap('Yes, delete all');
  await phone.tap('OK');
  expect(await phone.keptFiles()).toEqual([]);
  expect(await phone.temporaryFiles()).toEqual([]);
  expect((await phone.storageKeys()).join()).not.toContain('library/');

  await phone.tap('Back');
  await expect(phone.button(/^Continue/)).toBeHidden();
  await phone.relaunch();
  await sees(phone, '99 questions left today');
  expect(await phone.installId()).toBe(installId);
});
