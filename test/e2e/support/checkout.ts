import { randomUUID } from 'node:crypto';
import { expect, type Phone } from './test';

/** A shared login would move one plan between tests that run side by side. */
export const newEmail = () => `${randomUUID()}@example.com`;

/** Fills in the open billing page and presses its button. */
export async function submitPage(
  phone: Phone,
  button,
  { email = undefined, card = undefined } = {},
) {
  const page = phone.billingPage;
  if (email) {
    await page.getByLabel('Email').fill(email);
  }
  if (card) {
    await page.getByLabel(card).check();
  }
  await page.getByRole('button', { name: button }).click();
}

export const pageSays = (phone: Phone, name) =>
  expect(phone.billingPage.getByRole('heading', { name })).toBeVisible();

export async function returnAfter(phone: Phone, heading) {
  await pageSays(phone, heading);
  await phone.billingPage
    .getByRole('link', { name: 'Back to Kokomaru' })
    .click();
}
