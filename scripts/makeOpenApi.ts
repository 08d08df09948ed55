import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { buildApp } from '../server/src/app';
import { createHttpBillingProvider } from '../server/src/billing/httpBillingProvider';
import { connect } from '../server/src/db/database';

const OUTPUT = 'docs/openapi.json';

async function makeOpenApi() {
  // Describing the routes calls none of these.
  const app = buildApp({
    db: connect(''),
    billing: createHttpBillingProvider({ url: '', apiKey: '' }),
    model: { coordinates: 'pixels', read: async () => '' },
  });
  await app.ready();
  const description = JSON.stringify(app.swagger());
  await writeFile(OUTPUT, await format(description, { filepath: OUTPUT }));
  console.log(`Wrote ${OUTPUT}`);
}

makeOpenApi();
