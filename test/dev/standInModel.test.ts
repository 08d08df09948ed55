import sharp from 'sharp';
import { createStandInModel } from '../../dev/model/standInModel';
import { sampleById } from '../../dev/samples/catalog';
import { relayQuestion } from '../../server/src/guide/relay';

const model = createStandInModel();
afterAll(model.close);

/** Inverted, a sample is a dark screen that has no canned guide. */
async function askAboutDark(id, goal) {
  const { image, language } = sampleById(id);
  const dark = await sharp(image).negate({ alpha: false }).jpeg().toBuffer();
  return relayQuestion(
    model,
    dark,
    { goal, language },
    new AbortController().signal,
  );
}

test.each([
  ['settings-en', 'Open the ｄｉｓｐｌａｙ settings'],
  ['settings-ja', '画面表示を開きたい'],
])(
  'reads %s in dark mode, and circles the label that fits',
  async (id, goal) => {
    const [, top, , bottom] = sampleById(id).stepBoxes[0];
    const { steps, caution } = await askAboutDark(id, goal);
    expect(steps[0].y).toBeGreaterThan(top);
    expect(steps[0].y).toBeLessThan(bottom);
    expect(caution.flag).toBe(false);
  },
);

test('invents no circle when nothing fits', async () => {
  expect(await askAboutDark('settings-en', 'Order a taxi')).toMatchObject({
    steps: [],
    summary: expect.stringContaining('no words on this screen'),
  });
});

test('flags virus wording, and does not point at its buttons', async () => {
  expect(await askAboutDark('virus-en', 'Remove viruses')).toMatchObject({
    steps: [],
    caution: { reason: 'fake_warning' },
  });
});
