import type { Page } from '@playwright/test';

/** The multipart fields of one `POST /v1/guide`. */
export interface SentAsk {
  image: Buffer;
  goal?: string;
  previous?: string;
  language?: string;
  platform?: string;
}

type Fields = Record<string, string | Uint8Array>;

declare global {
  function reportAsk(fields: Fields): void;
}

/** Records inside the page, because Chromium hides uploads from Playwright. */
export async function recordAsks(page: Page) {
  const asks: SentAsk[] = [];
  await page.exposeFunction('reportAsk', (fields: Fields) => {
    asks.push({ ...fields, image: Buffer.from(fields.image ?? []) });
  });
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        const fields = [...body].map(async ([name, value]) => [
          name,
          typeof value === 'string'
            ? value
            : new Uint8Array(await value.arrayBuffer()),
        ]);
        Promise.all(fields).then(all => reportAsk(Object.fromEntries(all)));
      }
      send.call(this, body);
    };
  });
  return asks;
}
