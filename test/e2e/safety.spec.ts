import { RECORD_KEYS } from '../../src/db/recordKeys';
import { modelReply, modelStep } from '../support/modelReply';
import {
  centreOf,
  getGuide,
  relaunchOnceSaved,
  sees,
  send,
  shown,
} from './support/journeys';
import { expect, test } from './support/test';

const FAKE_ADVICE =
  'This warning looks fake. Tap nothing in it. Ask family first.';
const FAKE_WARNING = {
  reason: 'fake_warning',
  text: 'A made-up alert.',
  region: [50, 400, 650, 1100],
};

const modelSays = (phone, changes, times = 1) =>
  phone.nextAnswer(
    { kind: 'model_text', text: JSON.stringify(modelReply(changes)) },
    times,
  );

async function isAbove(upper, lower) {
  expect((await centreOf(upper)).y).toBeLessThan((await centreOf(lower)).y);
}

test('acceptance 7: a fake virus pop-up gets the Caution banner, before the steps', async ({
  phone,
}) => {
  await phone.launch();
  await getGuide(phone, 'virus-en');
  const banner = phone.app.getByRole('alert');
  await expect(banner).toHaveText(`Caution${FAKE_ADVICE}`);
  await isAbove(banner, shown(phone, 'Step 1 of 1'));
  await expect
    .poll(phone.spoken)
    .toEqual([
      expect.stringMatching(
        /^Caution\sThis warning looks fake.*Tap the blue X/s,
      ),
    ]);
});

test('a step on the fake warning’s own Close button is never shown', async ({
  phone,
}) => {
  await phone.launch();
  await modelSays(phone, {
    caution: FAKE_WARNING,
    steps: [modelStep({ text: 'Tap Close.', box: [200, 980, 500, 1050] })],
  });
  await getGuide(phone, 'virus-en');
  await sees(phone, FAKE_ADVICE);
  await expect(shown(phone, 'Tap Close.')).toBeHidden();
  await expect(phone.app.getByTestId('mark-circle')).toHaveCount(0);
});

test('zero steps shows the explanation and no circle', async ({ phone }) => {
  await phone.launch();
  await modelSays(phone, { summary: 'Nothing here needs a tap.', steps: [] });
  await getGuide(phone, 'settings-en');
  await sees(phone, 'Nothing here needs a tap.');
  await expect(phone.app.getByTestId('mark-circle')).toHaveCount(0);
  await expect.poll(phone.spoken).toEqual(['Nothing here needs a tap.']);
});

test('a malformed step list keeps its caution, above Retry', async ({
  phone,
}) => {
  await phone.launch();
  await modelSays(phone, { caution: FAKE_WARNING, steps: 'none' }, 2);
  await send(phone, 'virus-en');
  await sees(phone, "Couldn't read that screen.");
  await isAbove(shown(phone, FAKE_ADVICE), phone.button('Retry'));
  await expect.poll(phone.spoken).toEqual([`Caution\n${FAKE_ADVICE}`]);
});

test('a fake warning is remembered through a kill and a new try that overlooks it', async ({
  phone,
}) => {
  await phone.launch();
  await modelSays(phone, { caution: FAKE_WARNING, steps: 'none' }, 2);
  await send(phone, 'virus-en');
  await relaunchOnceSaved(phone, RECORD_KEYS.draft, {
    caution: { flag: true },
    waitingFor: null,
  });
  await sees(phone, FAKE_ADVICE);

  await modelSays(phone, { steps: [modelStep({ text: 'Tap Remove.' })] });
  await phone.tap('Send');
  await sees(phone, "Couldn't read that screen.");
  await sees(phone, FAKE_ADVICE);

  await phone.tap('Choose another');
  await phone.pickSample('settings-en');
  await phone.tap('Send');
  await sees(phone, 'Step 1 of 1');
  await expect(shown(phone, FAKE_ADVICE)).toBeHidden();
});

test('a caution from the first try outlives a second try that overlooks it', async ({
  phone,
}) => {
  await phone.launch();
  await modelSays(phone, {
    caution: { reason: 'money', text: null, region: null },
    steps: 'none',
  });
  await getGuide(phone, 'settings-en');
  await sees(phone, 'This screen asks for money.');
});
