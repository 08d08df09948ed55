import { createTranslator } from '../../../src/localization/createTranslator';
import { expect, test } from '../support/test';
import { untilDrawn } from '../support/untilDrawn';
import { findFaults } from './findFaults';
import { TOURS } from './tours';

const SCREENS = {
  320: { width: 320, height: 568, phone: 'iphoneHomeButton' },
  390: { width: 390, height: 844, phone: 'iphone' },
  tablet: { width: 820, height: 1180, phone: 'android' },
};

for (const [screen, { phone: model, ...viewport }] of Object.entries(SCREENS)) {
  for (const textSize of [100, 200]) {
    for (const language of ['en', 'ja']) {
      test.describe(`${screen}, ${textSize}% text, ${language}`, () => {
        test.use({ viewport, reducedMotion: 'reduce' });
        const t = createTranslator(language).t;
        const folder = `build/screens/${screen}-${textSize}-${language}`;

        for (const [name, tour] of Object.entries(TOURS)) {
          test(`${name} can be read and tapped`, async ({ phone, page }) => {
            await page.clock.install();
            const launch = options =>
              phone.launch({ language, textSize, phone: model, ...options });

            async function tap(key) {
              await page.clock.fastForward(600);
              await phone.button(t(key)).first().click();
            }

            async function pick(kind) {
              await tap('home.choose');
              await phone.pickSample(`${kind}-${language}`);
            }

            async function look(state, expectedText) {
              await expect(
                phone.app
                  .getByText(expectedText)
                  .filter({ visible: true })
                  .first(),
              ).toBeVisible();
              await page.evaluate(untilDrawn);
              await page.screenshot({ path: `${folder}/${state}.png` });
              const faults = await phone.app.evaluate(findFaults, language);
              expect.soft(faults, state).toEqual([]);
            }

            await tour({ phone, page, t, launch, tap, pick, look });
          });
        }
      });
    }
  }
}

test('the inspection notices each kind of fault', async ({ phone, page }) => {
  await phone.launch();
  await expect(phone.button('Settings')).toBeVisible();
  await phone
    .button('Past guides')
    .evaluate(it => it.removeAttribute('aria-label'));
  await page.addStyleTag({
    content: `
      [aria-label="Bigger text"] { max-width: 30px !important; min-width: 0 !important }
      [aria-label="Louder sound"] div { max-width: 40px !important }
      [aria-label="Choose screenshot"] div { color: #aaa !important }
      [aria-label="Settings"] { margin-top: -82px !important }`,
  });
  const faults = (await phone.app.evaluate(findFaults, 'ja')).join('\n');
  for (const kind of [
    'clipped',
    'split',
    'target of',
    'contrast',
    'overlap',
    'unlabelled',
    'untranslated',
  ]) {
    expect(faults).toContain(kind);
  }
});
