import { getGuide, sees } from './support/journeys';
import { expect, test } from './support/test';

const STEP = 'Tap “Display” in the middle of the list.';
const option = (phone, name) => phone.app.getByRole('radio', { name });

test('acceptance 5: with read-aloud off, only the speaker speaks', async ({
  phone,
}) => {
  await phone.launch();
  await phone.tap('Settings');
  await phone.tap(option(phone, 'Off'));
  await phone.tap('Back');
  await getGuide(phone, 'settings-en', 'I want bigger text');
  expect(await phone.spoken()).toEqual([]);

  await phone.tap('Listen');
  await expect.poll(phone.spoken).toEqual([STEP]);
});

test('speech stops on Stop and on leaving the screen', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.launch();
  await getGuide(phone, 'virus-en');
  await phone.tap('Stop');
  await expect(phone.caption).toBeHidden({ timeout: 1000 });

  await phone.tap('Listen');
  await expect(phone.caption).toBeVisible();
  await phone.tap('Zoom');
  await expect(phone.caption).toBeHidden({ timeout: 1000 });
  await phone.tap('Back');
  await expect(phone.button('Listen')).toBeVisible();
  expect(await phone.spoken()).toHaveLength(2);
});

test('a running screen reader is given each step instead', async ({
  phone,
}) => {
  await phone.launch({ screenReader: true });
  await getGuide(phone, 'chat-en', 'I want to reply');
  await phone.tap('Next');
  await expect
    .poll(phone.announced)
    .toEqual([
      'Looking at your screen…',
      expect.stringContaining('Type your reply'),
      expect.stringContaining('Tap the green'),
    ]);
  expect(await phone.spoken()).toEqual([]);
});

test('changing the speed speaks a sample, and guides follow it', async ({
  phone,
}) => {
  await phone.launch();
  await phone.tap('Settings');
  await phone.tap(option(phone, 'Slow'));
  await phone.tap('Back');
  await getGuide(phone, 'settings-en', 'I want bigger text');
  await expect.poll(phone.utterances).toMatchObject([
    { text: 'This is how I will read each step.', rate: 'slow' },
    { text: STEP, rate: 'slow', language: 'en' },
  ]);
});

test('a Japanese phone asks, reads and speaks in Japanese', async ({
  phone,
}) => {
  await phone.launch({ language: 'ja' });
  await phone.tap('文字を大きく');
  await phone.tap('画面の写真を選ぶ');
  await phone.pickSample('settings-ja');
  await phone.tap('送る');
  await expect
    .poll(phone.utterances)
    .toMatchObject([
      { text: expect.stringContaining('「画面表示」'), language: 'ja' },
    ]);
  expect(phone.asks()).toMatchObject([
    { goal: '文字を大きくしたい', language: 'ja' },
  ]);
});

test('a missing voice is explained only when she asks to listen', async ({
  phone,
}) => {
  await phone.launch({ voice: 'no_voice' });
  await getGuide(phone, 'settings-en');
  await phone.tap('Listen');
  await sees(phone, 'No voice for this language');
});
