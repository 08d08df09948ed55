import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { startWorker } from '../../dev/model/textReader';
import { sampleById } from '../../dev/samples/catalog';
import { modelReply } from '../support/modelReply';
import { getGuide, sees } from './support/journeys';
import { readPixels } from './support/pixels';
import { expect, test } from './support/test';

/** Where the screenshot lies in the 1,080-pixel picture. */
const SCREENSHOT = { x: 92.5, y: 92.5, width: 895, height: 1935 };

let reader;
test.beforeAll(async () => {
  reader = await startWorker('eng');
});
test.afterAll(() => reader.terminate());

const wordsIn = async picture =>
  (await reader.recognize(picture)).data.text.replace(/\s+/g, ' ');

async function share(phone, name) {
  await phone.tap('Send to family');
  const picture = await phone.sharedPicture();
  await mkdir('build/screens/shared', { recursive: true });
  await writeFile(`build/screens/shared/${name}.jpg`, picture);
  return picture;
}

const targetsOf = sample =>
  sampleById(sample).stepBoxes.map(([left, top, right, bottom]) => ({
    x: SCREENSHOT.x + (SCREENSHOT.width * (left + right)) / 2,
    y: SCREENSHOT.y + (SCREENSHOT.height * (top + bottom)) / 2,
  }));

function expectCircles(pixels, sample) {
  for (const { x, y } of targetsOf(sample)) {
    expect(pixels.hasRingAround(x, y), `a circle at ${x}, ${y}`).toBe(true);
  }
}

test('acceptance 9: Send to family shares one picture with every circle and number', async ({
  phone,
}) => {
  await phone.launch({ textSize: 200 });
  await getGuide(phone, 'form-en', 'I want to book a visit');
  const picture = await share(phone, 'form');

  const pixels = await readPixels(picture);
  expectCircles(pixels, 'form-en');
  expect(
    targetsOf('form-en').map(({ y }) => pixels.hasBadgeLevelWith(y, 28)),
  ).toEqual([true, true, true]);
  const { width, height } = await sharp(picture).metadata();
  const top = Math.ceil(SCREENSHOT.y + SCREENSHOT.height);
  const words = await wordsIn(
    await sharp(picture)
      .extract({ left: 0, top, width, height: height - top })
      .toBuffer(),
  );
  for (const part of [
    'book a visit',
    'Type your name',
    'Type your number',
    'Book now',
  ]) {
    expect(words).toContain(part);
  }
});

test('a card number cannot be read back from a sensitive screen', async ({
  phone,
}) => {
  await phone.launch();
  const unflagged = JSON.stringify(modelReply({ sensitive: false, steps: [] }));
  await phone.nextAnswer({ kind: 'model_text', text: unflagged });
  await getGuide(phone, 'card-en');
  expect(await wordsIn(await share(phone, 'card-sharp'))).toContain('4242');

  await phone.launch();
  await getGuide(phone, 'card-en');
  const picture = await share(phone, 'card');
  const words = await wordsIn(picture);
  expect(words).not.toMatch(/42/);
  expect(words).toContain('This screen asks for money');
  expectCircles(await readPixels(picture), 'card-en');
});

test('if the blur fails, nothing is shared', async ({ phone }) => {
  await phone.launch({ blurFails: true });
  await getGuide(phone, 'card-en');
  await phone.tap('Send to family');
  await sees(phone, 'Nothing was sent.');
  await expect(phone.sheet('Share')).toBeHidden();
  expect(await phone.temporaryFiles()).toEqual([]);
});
