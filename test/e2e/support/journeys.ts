import type { Locator, Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SampleId } from '../../../dev/samples/catalog';
import { RECORD_KEYS } from '../../../src/db/recordKeys';
import { expect, type Phone } from './test';

export const HOUR = 3_600_000;

/** Text on the screen in front; those under it stay in the page. */
export const shown = (phone: Phone, text: string | RegExp) =>
  phone.app.getByText(text).filter({ visible: true });

export const sees = (phone: Phone, text: string | RegExp) =>
  expect(shown(phone, text).first()).toBeVisible();

export const goalBox = (phone: Phone) =>
  phone.app.getByRole('textbox', { name: 'What do you want to do?' });

export async function choose(phone: Phone, sample: SampleId, goal?: string) {
  if (goal) {
    await goalBox(phone).fill(goal);
  }
  await phone.tap('Choose screenshot');
  await phone.pickSample(sample);
  await sees(phone, 'Is this the one?');
}

export async function send(...choice: Parameters<typeof choose>) {
  await choose(...choice);
  await choice[0].tap('Send');
}

export const seesGuide = (phone: Phone) =>
  expect(phone.button('Send to family')).toBeVisible({ timeout: 30_000 });

export async function getGuide(...choice: Parameters<typeof choose>) {
  await send(...choice);
  await seesGuide(choice[0]);
}

export async function savedGuides(phone: Phone) {
  const ids = (await phone.readRecord(RECORD_KEYS.guideOrder)) ?? [];
  return Promise.all(ids.map(id => phone.readRecord(RECORD_KEYS.guide(id))));
}

/** Kills the app once a record holds `expected`, as a phone would a moment later. */
export async function relaunchOnceSaved(phone: Phone, key: string, expected) {
  await expect.poll(() => phone.readRecord(key)).toMatchObject(expected);
  await phone.relaunch();
}

export async function centreOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps on one spot, a quarter of a second apart by the app's clock. */
export async function doubleTap(page: Page, target: Locator) {
  await target.click({ trial: true });
  const { x, y } = await centreOf(target);
  const now = (await page.evaluate(() => Date.now())) + 1000;
  await page.clock.setFixedTime(now);
  await page.mouse.click(x, y);
  await sleep(250);
  await page.clock.setFixedTime(now + 250);
  await page.mouse.click(x + 5, y - 4);
  await page.clock.setSystemTime(now + 1000);
}
