import sharp from 'sharp';
import { sampleById } from '../../dev/samples/catalog';
import { RECORD_KEYS } from '../../src/db/recordKeys';
import {
  centreOf,
  getGuide,
  goalBox,
  HOUR,
  savedGuides,
  sees,
  seesGuide,
  choose,
  shown,
} from './support/journeys';
import { readPixels } from './support/pixels';
import { expect, test } from './support/test';

const closeUp = phone => phone.app.getByTestId('close-up');

async function circleIsOn(phone, page, [left, top, right, bottom]) {
  await expect(async () => {
    const picture = await closeUp(phone)
      .getByTestId('screenshot')
      .boundingBox();
    const x = picture.x + (picture.width * (left + right)) / 2;
    const y = picture.y + (picture.height * (top + bottom)) / 2;
    const pixels = await readPixels(await page.screenshot());
    expect(pixels.hasRingAround(x - 0.5, y - 0.5)).toBe(true);
  }).toPass({ timeout: 10_000 });
}

test('acceptance 3: a settings screenshot gets a spoken step, circled on its target', async ({
  phone,
  page,
}) => {
  await phone.launch({ plan: 'trial' });
  await getGuide(phone, 'settings-en', 'I want bigger text');

  await sees(phone, 'Step 1 of 1');
  await circleIsOn(phone, page, sampleById('settings-en').stepBoxes[0]);
  await expect(closeUp(phone).getByTestId('mark-number')).toHaveText('1');
  await expect(closeUp(phone).getByTestId('mark-arrow')).toBeVisible();
  await expect
    .poll(phone.spoken)
    .toEqual(['Tap “Display” in the middle of the list.']);
  await sees(
    phone,
    'The AI can make mistakes. If unsure, stop and ask family.',
  );

  const sent = await sharp(phone.asks()[0].image).metadata();
  expect(sent).toMatchObject({ format: 'jpeg', height: 1568 });
  expect(await phone.serverState()).toMatchObject({ count: 1 });
});

test('acceptance 4: Next twice reaches the last of three steps', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await getGuide(phone, 'form-en', 'I want to book a visit');
  await sees(phone, 'Type in that box');
  await phone.tap('Next');
  await phone.tap('Next');

  await sees(phone, 'Step 3 of 3');
  await circleIsOn(phone, page, sampleById('form-en').stepBoxes[2]);
  await expect(closeUp(phone).getByTestId('mark-number')).toHaveText('3');
  await expect(phone.button('Next screen')).toBeVisible();
  await expect(phone.button('Done')).toBeVisible();
  await expect(phone.button('Next')).toBeHidden();
  await phone.tap('Back');
  await sees(phone, 'Step 2 of 3');
  await expect.poll(phone.spoken).toHaveLength(4);
});

test('acceptance 6: the next screenshot carries the goal and joins it', async ({
  phone,
}) => {
  await phone.launch();
  await getGuide(phone, 'settings-en', '  I want   bigger text ');
  await phone.tap('Next screen');
  await expect(goalBox(phone)).toHaveValue('I want bigger text');
  await phone.tap('Continue: I want bigger text');
  await phone.pickSample('display-en');
  await phone.tap('Send');
  await sees(phone, 'Slide your finger right');
  await sees(phone, 'After this step, you are finished.');

  const [second, first] = await savedGuides(phone);
  expect(phone.asks()[1].goal).toBe('I want bigger text');
  expect(JSON.parse(phone.asks()[1].previous)).toEqual({
    summary: first.summary,
    steps: first.steps,
  });
  expect(second.goalId).toBe(first.goalId);

  await phone.tap('Done');
  await expect(goalBox(phone)).toHaveValue('');
  await expect(phone.button(/^Continue/)).toBeHidden();
  expect(await phone.readRecord(RECORD_KEYS.goal(first.goalId))).toMatchObject({
    status: 'done',
    guideIds: [first.id, second.id],
  });
});

test('with no goal it says what the screen is, and "Next screen" still continues', async ({
  phone,
}) => {
  await phone.launch();
  await getGuide(phone, 'settings-en');
  await sees(phone, 'These are your phone’s settings.');
  await phone.tap('Next screen');
  await getGuide(phone, 'display-en');
  expect(phone.asks()[1].previous).toContain('Display');

  await phone.tap('Home');
  await getGuide(phone, 'chat-en');
  expect(phone.asks()[2].previous).toBeUndefined();
  await phone.tap('Home');
  await expect(phone.button(/^Continue/)).toHaveCount(1);
});

test('Continue returns to the step she left, until 24 idle hours close the goal', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.launch();
  await getGuide(phone, 'form-en', 'I want to book a visit');
  await phone.tap('Next');
  await phone.tap('Home');
  await page.clock.fastForward(23 * HOUR);
  await phone.foreground();
  await phone.tap('Continue: I want to book a visit');
  await sees(phone, 'Step 2 of 3');
  await phone.tap('Next');
  await phone.tap('Next screen');

  await page.clock.fastForward(23 * HOUR);
  await phone.foreground();
  await sees(phone, 'Show the next screen');
  await page.clock.fastForward(HOUR);
  await phone.foreground();
  await expect(phone.button(/^Continue/)).toBeHidden();
  await expect(goalBox(phone)).toHaveValue('');
});

test('the same screenshot for the same goal offers the saved guide first', async ({
  phone,
}) => {
  await phone.launch();
  await phone.tap('Bigger text');
  await getGuide(phone, 'settings-en');
  await phone.tap('Done');

  await choose(phone, 'settings-en', 'Ｉ ｗａｎｔ　bigger text ');
  await phone.tap('Open saved guide');
  await sees(phone, 'Tap “Display”');
  expect(phone.asks()).toHaveLength(1);
  await expect.poll(phone.keptFiles).toHaveLength(2);

  await phone.tap('Next screen');
  await choose(phone, 'settings-en');
  await phone.tap('Ask again');
  await seesGuide(phone);
  expect(phone.asks()).toHaveLength(2);

  await phone.tap('Done');
  await choose(phone, 'settings-en', 'Turn on Bluetooth');
  await expect(phone.button('Send')).toBeVisible();
});

test('only the first guide explains that it is a picture', async ({
  phone,
}) => {
  await phone.launch();
  await getGuide(phone, 'settings-en');
  await expect(shown(phone, 'This is only a picture.')).toBeInViewport();
  await phone.tap('Next screen');
  await getGuide(phone, 'display-en');
  await expect(shown(phone, 'This is only a picture.')).toBeHidden();
});

test.describe('zoom', () => {
  test.use({ hasTouch: true, reducedMotion: 'reduce' });

  test('opens on the circle, and follows the buttons and a pinch', async ({
    phone,
    page,
  }) => {
    await phone.launch();
    await getGuide(phone, 'settings-en');
    await phone.tap(/Tap to zoom in/);
    const zoomed = phone.app.getByRole('img', { name: /enlarged/ });
    const circle = zoomed.getByTestId('mark-circle');
    const width = async () =>
      (await zoomed.getByTestId('screenshot').boundingBox()).width;
    await expect(circle).toBeInViewport({ ratio: 0.99 });
    const opening = await width();
    expect(opening).toBeGreaterThan(390);

    await phone.tap('Bigger');
    await expect.poll(width).toBeCloseTo(opening * 1.5, 0);
    await expect(circle).toBeInViewport({ ratio: 0.99 });
    await phone.tap('Smaller');
    await expect.poll(width).toBeCloseTo(opening, 0);

    const { x, y } = await centreOf(zoomed);
    const browser = await page.context().newCDPSession(page);
    for (let spread = 30; spread <= 130; spread += 10) {
      await browser.send('Input.dispatchTouchEvent', {
        type: spread === 30 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { id: 0, x: x - spread, y },
          { id: 1, x: x + spread, y },
        ],
      });
    }
    await expect.poll(width).toBeGreaterThan(opening * 1.5);
  });
});
