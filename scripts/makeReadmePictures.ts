import type { Browser } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_SCREEN } from '../dev/samples/catalog';
import { withBuiltPreview } from '../dev/withBuiltPreview';
import { createPhone } from '../test/e2e/support/phone';
import { untilDrawn } from '../test/e2e/support/untilDrawn';

const FILE = 'docs/screens.png';
const DENSITY = 1.5;
const { width, height } = SAMPLE_SCREEN;
const WITHOUT_PREVIEW_TOOLS =
  '.status-bar > :not(:first-child) { display: none }';

const ROUND_CORNERS = Buffer.from(
  `<svg width="${width * DENSITY}" height="${height * DENSITY}"><rect width="100%" height="100%" rx="48"/></svg>`,
);

async function photographApp(browser: Browser, baseURL: string) {
  const page = await browser.newPage({
    baseURL,
    viewport: { width, height },
    deviceScaleFactor: DENSITY,
    reducedMotion: 'reduce',
  });
  const phone = await createPhone(page);
  const settings = { pictureTipSeen: true, readAloud: false };
  const pictures: Buffer[] = [];

  async function photograph(awaitedText: string) {
    await phone.app.getByText(awaitedText).waitFor();
    await page.evaluate(untilDrawn);
    const screen = await page.screenshot({ style: WITHOUT_PREVIEW_TOOLS });
    pictures.push(
      await sharp(screen)
        .composite([{ input: ROUND_CORNERS, blend: 'dest-in' }])
        .toBuffer(),
    );
  }

  await phone.launch({ settings });
  await photograph('questions left');
  for (const [goal, sample] of [
    ['Bigger text', 'settings-en'],
    ['Is it a scam?', 'virus-en'],
  ] as const) {
    await phone.tap(goal);
    await phone.tap('Choose screenshot');
    await phone.pickSample(sample);
    await phone.tap('Send');
    await photograph('Send to family');
    await phone.tap('Done');
  }

  await phone.launch({ settings, language: 'ja' });
  await phone.app.getByRole('textbox').fill('返事をしたい');
  await phone.shareIn('chat-ja');
  await phone.tap('送る');
  await photograph('家族に送る');
  return pictures;
}

withBuiltPreview(photographApp).then(async pictures => {
  const join = { across: pictures.length, shim: 36, background: 'transparent' };
  await sharp(pictures, { join }).png({ compressionLevel: 9 }).toFile(FILE);
  console.log(`Wrote ${FILE}`);
});
