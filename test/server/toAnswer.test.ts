import fc from 'fast-check';
import { answerSchema, stepActionSchema } from '../../contract/guide';
import { toAnswer } from '../../server/src/guide/toAnswer';
import { modelReply, modelStep } from '../support/modelReply';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const READING = {
  image: { width: 400, height: 800 },
  coordinates: 'pixels',
  language: 'en',
};

/** The answer, or the error that stands for it. */
function read(reply, changes = {}) {
  const text = typeof reply === 'string' ? reply : JSON.stringify(reply);
  try {
    return toAnswer(text, { ...READING, ...changes });
  } catch (error) {
    return error;
  }
}

const withStep = changes => modelReply({ steps: [modelStep(changes)] });
const textsOf = answer => answer.steps.map(step => step.text);

const span = fc
  .uniqueArray(fc.integer({ min: 2, max: 1000 }), {
    minLength: 2,
    maxLength: 2,
  })
  .map(ends => ends.sort((a, b) => a - b));
const anyBox = fc
  .tuple(span, span)
  .map(([[left, right], [top, bottom]]) => [left, top, right, bottom]);

describe('reading the reply', () => {
  const json = JSON.stringify(modelReply());

  test.each([
    ['a code fence', '```json\n' + json + '\n```'],
    ['a sentence', `Here is the guide: ${json} Good luck!`],
    ['thinking', `<think>Maybe {"steps": []}?</think>${json}`],
  ])('finds the JSON beside %s', (_name, reply) => {
    expect(textsOf(read(reply))).toEqual([modelStep().text]);
  });

  test('forgives what an endpoint without schemas may leave out', () => {
    const answer = read({
      caution: { reason: null },
      sensitive: false,
      summary: ' Settings\n',
      steps: [{ text: 'Tap "OK".', box: [300, 760, 404, 806] }],
    });

    expect(answer).toMatchObject({
      summary: 'Settings',
      goalReached: false,
      steps: [{ action: 'tap', x: 0.875, y: 0.975 }],
    });
  });

  test('takes zero steps with a summary', () => {
    const reply = modelReply({ steps: [], goalReached: true, sensitive: true });
    expect(read(reply)).toMatchObject({
      steps: [],
      goalReached: true,
      sensitive: true,
    });
  });

  test('ends at the first step that changes the screen', () => {
    const steps = [
      modelStep({ text: 'First' }),
      modelStep({ text: 'Second', changesScreen: true }),
      { text: 'On a screen not yet seen', box: null },
    ];
    expect(textsOf(read(modelReply({ steps })))).toEqual(['First', 'Second']);
  });

  test.each([
    ['plain words', 'I cannot help with that.'],
    ['no word on caution', modelReply({ caution: undefined })],
    ['no word on secrets', modelReply({ sensitive: undefined })],
    ['an empty summary', modelReply({ summary: ' ' })],
    ['nine steps', modelReply({ steps: Array(9).fill(modelStep()) })],
    ['an overlong step', withStep({ text: 'a'.repeat(201) })],
    ['an unknown action', withStep({ action: 'scroll' })],
    ['a box off the picture', withStep({ box: [500, 100, 600, 200] })],
    ['a box given as corner and size', withStep({ box: [200, 400, 80, 40] })],
    ['a box of zeros', withStep({ box: [0, 0, 0, 0] })],
    ['a box in fractions', withStep({ box: [0.1, 0.4, 0.3, 0.5] })],
    ['a box of three numbers', withStep({ box: [10, 20, 30] })],
  ])('refuses %s', (_name, reply) => {
    expect(read(reply)).toMatchObject({
      code: 'unreadable_answer',
      caution: undefined,
    });
  });

  test('any value in any field gives a valid answer or a refusal', () => {
    const fields = fc.constantFrom(
      ...Object.keys(modelReply()),
      ...Object.keys(modelStep()),
    );
    fc.assert(
      fc.property(fields, fc.jsonValue(), (field, value) => {
        const change = { [field]: value };
        const result = read({ ...withStep(change), ...change });
        const isValid = answerSchema.safeParse(result).success;
        expect(isValid || result.code === 'unreadable_answer').toBe(true);
      }),
    );
  });
});

describe('marks', () => {
  test.each([
    ['a full-width row', { box: [0, 100, 400, 150] }, 0.12, 'bottom'],
    ['a small picture', { box: [370, 10, 390, 30] }, 0.06, 'left'],
    ['a word', { box: [40, 600, 130, 630] }, 0.12, 'right'],
    [
      'an upward swipe',
      { box: [0, 500, 400, 700], action: 'swipe_up' },
      0.12,
      'right',
    ],
    [
      'a sideways swipe',
      { box: [300, 600, 310, 610], action: 'swipe_left' },
      0.06,
      'top',
    ],
  ])('suit %s', (_name, step, radius, arrowFrom) => {
    expect(read(withStep(step)).steps[0]).toMatchObject({ radius, arrowFrom });
  });

  test('are on target and modest, for any box and picture', () => {
    const side = fc.integer({ min: 314, max: 1568 });
    const sizes = fc.record({ width: side, height: side });
    const actions = fc.constantFrom(...stepActionSchema.options);
    fc.assert(
      fc.property(anyBox, sizes, actions, (box, image, action) => {
        const answer = read(withStep({ box, action }), {
          image,
          coordinates: 'thousandths',
        });
        const [{ x, y, radius }] = answerSchema.parse(answer).steps;
        const ofShortSide =
          (radius * image.width) / Math.min(image.width, image.height);

        expect(x).toBeCloseTo((box[0] + box[2]) / 2000, 6);
        expect(y).toBeCloseTo((box[1] + box[3]) / 2000, 6);
        expect(ofShortSide).toBeGreaterThan(0.05);
        expect(ofShortSide).toBeLessThan(0.13);
      }),
    );
  });
});

describe('cautions', () => {
  const close = modelStep({
    text: 'Close',
    box: [60, 450, 180, 490],
    changesScreen: true,
  });
  const cross = modelStep({ text: 'Cross', box: [345, 175, 385, 215] });
  const tabs = modelStep({ text: 'Tabs', box: [340, 750, 380, 790] });
  const fakeWarning = (region, steps) =>
    modelReply({
      caution: { reason: 'fake_warning', text: 'It is fake.', region },
      summary: 'Tap Close to go on.',
      goalReached: true,
      steps,
    });

  test('a step in a fake warning is dropped, and the way out is kept', () => {
    const answer = read(fakeWarning([40, 200, 360, 500], [close, cross, tabs]));

    expect(answer.steps).toMatchObject([{ index: 1, text: 'Tabs' }]);
    expect(answer.summary).toMatch(/Tap nothing in it/);
    expect(answer.goalReached).toBe(false);
  });

  test("a browser's button that only grazes the warning is kept", () => {
    expect(textsOf(read(fakeWarning([0, 60, 400, 754], [tabs])))).toEqual([
      'Tabs',
    ]);
  });

  test.each([
    [null],
    [undefined],
    ['top'],
    [[0, 0, 0, 0]],
    [[50, 50, 50, 50]],
    [[100, 250, 900, 625]],
  ])(
    'a fake warning at %j gets no circle, but words for the way out',
    region => {
      const answer = read(fakeWarning(region, [close, tabs]), {
        language: 'ja',
      });

      expect(answer.caution.reason).toBe('fake_warning');
      expect(answer.steps).toEqual([]);
      expect(answer.summary).toContain('ホーム画面');
    },
  );

  test('no circle is ever centred in a fake warning', () => {
    fc.assert(
      fc.property(
        anyBox,
        fc.array(anyBox, { maxLength: 8 }),
        (region, boxes) => {
          const [left, top, right, bottom] = region.map(edge => edge / 1000);
          const reply = fakeWarning(
            region,
            boxes.map(box => modelStep({ box })),
          );
          const { steps } = read(reply, { coordinates: 'thousandths' });

          expect(
            steps.filter(
              ({ x, y }) => x >= left && x <= right && y >= top && y <= bottom,
            ),
          ).toEqual([]);
        },
      ),
    );
  });

  test.each([
    [
      { reason: 'phishing', text: 'Careful.' },
      { flag: true, reason: 'other', text: 'Careful.' },
    ],
    [
      { reason: 'pin', text: 'a'.repeat(301) },
      { flag: true, reason: 'pin', text: null },
    ],
    [
      { reason: 'Fake warning' },
      { flag: true, reason: 'fake_warning', text: null },
    ],
    [
      { reason: 'None', text: 'This is safe.' },
      { flag: false, reason: null, text: null },
    ],
  ])('caution %# is read on the safe side', (caution, expected) => {
    expect(read(modelReply({ caution })).caution).toEqual(expected);
  });

  test('a whole caution outlives a reply cut off anywhere after it', () => {
    const caution = { reason: 'pin', text: 'It wants "{PIN}".' };
    const json = JSON.stringify(modelReply({ caution }));

    for (let end = json.indexOf(',"sensitive"'); end < json.length; end++) {
      expect(read(json.slice(0, end))).toMatchObject({
        code: 'unreadable_answer',
        caution: { flag: true, ...caution },
      });
    }
  });

  test('every text of a flagged answer is scrubbed', () => {
    const text = 'Not 4111 1111 1111 1111 or evil.example or 0120-555-010';
    const answer = read({
      ...withStep({ text }),
      summary: text,
      caution: { reason: 'other', text },
    });

    expect([answer.summary, answer.caution.text, ...textsOf(answer)]).toEqual(
      Array(3).fill('Not … or … or …'),
    );
  });
});
