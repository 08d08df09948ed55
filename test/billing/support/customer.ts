import { randomUUID } from 'node:crypto';

export const newLogin = () => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct horse',
});

export const readPage = async url => (await fetch(url)).text();

/** Sends the form of a page as it was `shown`, and returns the next page. */
export async function sendForm(url, fields, shown = undefined) {
  const html = shown ?? (await readPage(url));
  const trialDaysShown = /name="trialDaysShown" value="(\d+)"/.exec(html)?.[1];
  const body = new URLSearchParams({ trialDaysShown, ...fields });
  return (await fetch(url, { method: 'POST', body })).text();
}
