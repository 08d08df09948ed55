import sharp from 'sharp';
import { sampleById } from '../../dev/samples/catalog';
import { RECORD_KEYS } from '../../src/db/recordKeys';
import { blankImage } from '../support/askForm';
import {
  getGuide,
  goalBox,
  relaunchOnceSaved,
  savedGuides,
  sees,
  seesGuide,
} from './support/journeys';
import { expect, test } from './support/test';

const settings = () => sharp(sampleById('settings-en').image);

async function pick(phone, file) {
  await phone.tap('Choose screenshot');
  await phone.pickFile(await file);
}

test('a rotated, CMYK or WebP screenshot gives the same guide as a clean one', async ({
  phone,
}) => {
  await phone.launch();
  for (const file of [
    settings().png(),
    settings().rotate(270).withMetadata({ orientation: 6 }).jpeg(),
    settings().toColourspace('cmyk').jpeg(),
    settings().webp(),
  ]) {
    await phone.tap('Bigger text');
    await pick(phone, file.toBuffer());
    await phone.tap('Send');
    await phone.tap('Done');
  }
  const [, top, , bottom] = sampleById('settings-en').stepBoxes[0];
  const onDisplayRow = { y: expect.closeTo((top + bottom) / 2, 1.2) };
  expect(await savedGuides(phone)).toMatchObject(
    Array(4).fill({
      imageWidth: 725,
      imageHeight: 1568,
      steps: [onDisplayRow],
    }),
  );
});

test('a landscape, tablet or tiny picture gets a guide', async ({ phone }) => {
  await phone.launch();
  for (const size of [
    [2532, 1170],
    [1640, 2360],
    [32, 32],
  ]) {
    await pick(
      phone,
      blankImage(...size)
        .png()
        .toBuffer(),
    );
    await phone.tap('Send');
    await seesGuide(phone);
    await phone.tap('Done');
  }
  expect(await savedGuides(phone)).toMatchObject([
    { imageWidth: 32 },
    { imageHeight: 1568 },
    { imageWidth: 1568 },
  ]);
});

test('a file that cannot be used is refused with its cause, and nothing is lost', async ({
  phone,
}) => {
  await phone.launch();
  await goalBox(phone).fill('Find the timetable');
  for (const [file, cause] of [
    [Buffer.alloc(0), "Couldn't open that picture"],
    [Buffer.from('a shopping list'), "Couldn't open that picture"],
    [
      (await settings().jpeg().toBuffer()).subarray(0, 200),
      "Couldn't open that picture",
    ],
    [blankImage(1080, 12_000).png().toBuffer(), 'That picture is too long'],
  ]) {
    await pick(phone, file);
    await sees(phone, cause);
    await phone.tap('OK');
  }
  await expect(goalBox(phone)).toHaveValue('Find the timetable');
  expect(await phone.keptFiles()).toEqual([]);
  expect(await phone.temporaryFiles()).toEqual([]);
});

test('a 300-character goal with emoji and markup is sent whole; 301 is refused', async ({
  phone,
}) => {
  const goal = `bigger text <b>{{goal}}</b> $t(common.ok) ${'👵'.repeat(258)}`;
  expect([...goal]).toHaveLength(300);
  await phone.launch();
  await goalBox(phone).fill(`${goal}!`);
  await sees(phone, 'That is 301 characters. Please shorten it to 300.');
  await expect(phone.button('Choose screenshot')).toBeDisabled();

  await getGuide(phone, 'settings-en', goal);
  expect(phone.asks()[0].goal).toBe(goal);
  await sees(phone, goal);
  await phone.tap('Home');
  await sees(phone, 'Continue: bigger text <b>{{goal}}</b> $t(common.ok) 👵');
});

test('denied photo access explains the steps, and carries on once allowed', async ({
  phone,
}) => {
  await phone.launch({ photosAllowed: false });
  await phone.tap('Choose screenshot');
  await sees(phone, 'Tap “Photos”.');
  await phone.tap('Open settings');
  await expect(phone.sheet('Phone settings')).toBeVisible();
  await phone.set({ photosAllowed: true });
  await phone.leaveSheet();
  await phone.pickSample('settings-en');
  await sees(phone, "Don't show PIN, password or card screens.");
});

test('it also carries on when allowing photos restarts the app', async ({
  phone,
}) => {
  await phone.launch({ photosAllowed: false });
  await phone.tap('Choose screenshot');
  await phone.tap('Open settings');
  await phone.set({ photosAllowed: true });
  await phone.relaunch();
  await expect(phone.sheet('Photos')).toBeVisible();
});

test('only the first reminder names the AI provider, and Back discards the pick', async ({
  phone,
}) => {
  const providerNote = phone.app.getByText('goes to an AI provider');
  await phone.launch();
  await pick(phone, settings().toBuffer());
  await expect(providerNote).toBeVisible();
  await phone.tap('Send');
  await phone.tap('Done');

  await phone.shareIn('pin-en');
  await sees(phone, "Don't show PIN, password or card screens.");
  await expect(providerNote).toBeHidden();
  await phone.tap('Back');
  await expect.poll(phone.keptFiles).toHaveLength(2);
});

test('a picture shared in over an open guide continues its goal', async ({
  phone,
}) => {
  await phone.launch({ phone: 'android' });
  await getGuide(phone, 'settings-en', 'I want bigger text');
  await relaunchOnceSaved(phone, RECORD_KEYS.draft, { picture: null });
  await seesGuide(phone);
  await phone.shareIn('display-en');
  await sees(phone, 'Your question: I want bigger text');
  await phone.tap('Send');
  await sees(phone, 'Slide your finger right');
  const [second, first] = await savedGuides(phone);
  expect(second.goalId).toBe(first.goalId);
});

test('a picture shared into the app obeys the plan and offline rules', async ({
  phone,
}) => {
  await phone.launch({ plan: 'none', phone: 'android' });
  await expect(phone.button('Settings')).toBeVisible();
  await phone.shareIn('settings-en');
  await sees(phone, 'Choose your plan');
  await phone.tap('Not now');
  await phone.setOffline();
  await sees(phone, 'No internet connection');
  await expect(phone.button('Send')).toBeDisabled();
  expect(phone.asks()).toEqual([]);
});
