import { RECORD_KEYS } from '../../src/db/recordKeys';
import { relaunchOnceSaved, sees } from './support/journeys';
import { expect, test } from './support/test';

test('acceptance 1: a fresh install practises on the circle, then sees Plan', async ({
  phone,
}) => {
  await phone.launch({ plan: 'none', welcomed: false });
  await sees(phone, 'Stuck on your phone?');
  await phone.tap('Next');
  await phone.tap('Next');
  await phone.app
    .getByLabel('Practice screen')
    .click({ position: { x: 200, y: 40 } });
  await sees(phone, 'Nearly there');
  await phone.tap('Red circle on Display');
  await sees(phone, 'Well done');
  await sees(phone, 'Choose your plan');

  await relaunchOnceSaved(phone, RECORD_KEYS.settings, {
    onboardingDone: true,
  });
  await expect(phone.button('Choose screenshot')).toBeVisible();
});

for (const [model, buttons] of [
  ['iphone', 'side button and the volume up button'],
  ['iphoneHomeButton', 'side button and the round Home button'],
  ['android', 'power button and the volume down button'],
]) {
  test(`a replay on ${model} names its buttons, and Skip goes Home with a plan`, async ({
    phone,
  }) => {
    await phone.launch({ phone: model });
    await phone.tap('Settings');
    await phone.tap('Replay welcome');
    await phone.tap('Next');
    await sees(phone, buttons);
    await phone.tap('Skip');
    await expect(phone.button('Choose screenshot')).toBeVisible();
  });
}
