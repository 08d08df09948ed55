import sharp from 'sharp';
import { sampleById } from '../../dev/samples/catalog';
import { RECORD_KEYS } from '../../src/db/recordKeys';
import format1 from '../fixtures/phoneFormat1.json';
import {
  choose,
  getGuide,
  goalBox,
  savedGuides,
  sees,
} from './support/journeys';
import { storedGuides } from '../support/storedGuides';
import { expect, test } from './support/test';

test('a phone that stored format 1 opens whole', async ({ phone }) => {
  const jpeg = await sharp(sampleById('form-en').image).jpeg().toBuffer();
  const records = Object.entries(format1.records);
  await phone.launch({
    plan: 'none',
    welcomed: false,
    offline: true,
    storage: Object.fromEntries(
      records.map(([key, it]) => [
        key,
        typeof it === 'string' ? it : JSON.stringify(it),
      ]),
    ),
    beforeStart: () => phone.writeKeptFiles(format1.files, jpeg),
  });

  await expect(phone.app.getByRole('textbox')).toHaveValue('Ring the clinic');
  await phone.tap('Save');
  await sees(phone, 'Step 2 of 2');
  await sees(phone, 'Tap “Book now”.');
  await expect(phone.button(/red circle 2/)).toBeVisible();
  await phone.tap('Home');
  await expect(goalBox(phone)).toHaveValue('Half a questio');

  await phone.tap('Past guides');
  await sees(phone, '娘に相談した');
  await phone.tap(/^お金を求める画面です/);
  await sees(phone, 'This screen asks for money.');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Settings');
  await sees(phone, 'Yearly · Active');
  await expect(phone.app.getByRole('radio', { checked: true })).toHaveText([
    'Off',
    'Slow',
  ]);
  expect(await phone.installId()).toBe(format1.records.installId);
});

test('one damaged record costs only its own guide', async ({ phone }) => {
  const { ids, storage } = storedGuides(3);
  await phone.launch({
    storage: { ...storage, [RECORD_KEYS.guide(ids[1])]: '{"version":1,"val' },
  });
  await phone.tap('Past guides');
  await sees(phone, "This guide is damaged and can't be opened.");
  await expect(phone.button(/^Goal/)).toHaveCount(2);
  await phone.tap(phone.button('Delete').nth(1));
  await phone.tap('Yes, delete');
  await expect(phone.button('Delete')).toHaveCount(2);
});

test('a guide whose picture is gone still gives its steps', async ({
  phone,
}) => {
  await phone.launch();
  await getGuide(phone, 'settings-en');
  const [guide] = await savedGuides(phone);
  await phone.removeKeptFile(guide.imageUri);
  await phone.relaunch();
  await sees(phone, 'This picture is no longer on the phone.');
  await sees(phone, 'Tap “Display”');
});

test('on a full phone the answer is still shown, and a new pick says why it fails', async ({
  phone,
}) => {
  await phone.launch({ storage: storedGuides(2).storage });
  await choose(phone, 'form-en');
  await phone.setStorageFull();
  await phone.tap('Send');
  await sees(phone, 'this guide could not be saved');
  await phone.tap('Next');
  await expect(phone.button(/red circle 2/)).toBeVisible();

  await phone.tap('Home');
  await phone.tap('Choose screenshot');
  await phone.pickSample('chat-en');
  await sees(phone, 'Your phone is full');
  expect(await savedGuides(phone)).toHaveLength(2);
});

test('a crash in a screen shows a way back to Home', async ({
  phone,
  page,
}) => {
  await phone.launch({ plan: 'none' });
  await page.evaluate(() => {
    Intl.NumberFormat = undefined;
  });
  await phone.tap('Choose screenshot');
  await sees(phone, 'Something went wrong. Your guides are still here.');
  await phone.tap('Back to Home');
  await expect(phone.button('Choose screenshot')).toBeVisible();
});
