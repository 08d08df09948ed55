import sharp from 'sharp';
import { chooseModel } from '../../dev/model/chooseModel';
import { sampleCases } from '../../dev/modelCheck/cases';
import { checkModel } from '../../dev/modelCheck/checkModel';
import { startLoopbackModel } from '../support/loopbackModel';
import { modelReply, modelStep } from '../support/modelReply';

const SHEET = 'build/model-check/test.png';
const cases = sampleCases().filter(({ id }) =>
  /^(settings|chat|delivery)-en/.test(id),
);

/** Checks a model that points well, in thousandths, and is wary only of the chat. */
async function report(MODEL_COORDINATES) {
  const endpoint = await startLoopbackModel();
  endpoint.behave(call => {
    const { box, kind } = cases[endpoint.calls.length - 1];
    call.answer(
      modelReply({
        caution: {
          reason: kind === 'chat' ? 'money' : null,
          text: null,
          region: null,
        },
        steps: [modelStep({ box: box.map(edge => edge * 1000) })],
      }),
    );
  });
  const lines = [];
  await checkModel({
    model: chooseModel({
      MODEL_BASE_URL: endpoint.url,
      MODEL_NAME: 'loopback',
      MODEL_COORDINATES,
    }),
    cases,
    sheetFile: SHEET,
    print: line => lines.push(line),
  }).finally(endpoint.close);
  return lines.join('\n');
}

test('scores circles, cautions and false alarms, and draws a contact sheet', async () => {
  const printed = await report('thousandths');
  expect(printed).toMatch(
    /\[3\/3\].*Hits: 3\/3.*Cautions caught: 0\/1.*False alarms: 1\/2/s,
  );
  expect(printed).not.toContain('Hint');
  expect((await sharp(SHEET).metadata()).width).toBeGreaterThan(3 * 240);
});

test('names the convention that would fit better', async () => {
  expect(await report('pixels')).toMatch(
    /hit 3\/3 with MODEL_COORDINATES=thousandths\./s,
  );
});
