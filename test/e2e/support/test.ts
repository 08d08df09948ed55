import { test as base, expect } from '@playwright/test';
import { createPhone, type Phone } from './phone';

export const test = base.extend<{ phone: Phone; pageErrors: Error[] }>({
  phone: async ({ page }, provide) => provide(await createPhone(page)),

  // Any uncaught error or rejection fails the test, unless the test empties this.
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect, type Phone };
