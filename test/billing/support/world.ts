import { startStandInBilling } from '../../../dev/billing/standInBilling';
import { createApi } from '../../../src/services/api';
import { askForm } from '../../support/askForm';
import { buildTestApp, newInstall } from '../../support/testApp';
import { createTestDatabase } from '../../support/testDatabase';
import { sendForm } from './customer';

/** The real server and PostgreSQL beside the stand-in, for one test file. */
export function setUpWorld() {
  const world = { addInstall };
  let database;
  let app;

  beforeAll(async () => {
    database = await createTestDatabase();
    world.db = database.db;
    // Tests confirm late payments themselves.
    world.standIn = await startStandInBilling({ lateByMs: 600_000 });
    app = buildTestApp({ db: world.db, billing: world.standIn.provider });
    world.url = await app.listen({ host: '127.0.0.1', port: 0 });
  });

  afterEach(() => {
    world.standIn.setOutage(false);
    jest.restoreAllMocks();
  });

  afterAll(async () => {
    await app?.close();
    await world.standIn?.close();
    await database?.close();
  });

  function addInstall() {
    const install = newInstall();
    const api = createApi(world.url, install.id);
    const open = (purpose, changes = {}) =>
      api.createBillingPage({
        purpose,
        plan: 'yearly',
        language: 'en',
        ...changes,
      });

    /** Finishes a page in the browser, and does not tell our server. */
    async function fillIn(purpose, fields) {
      const page = await open(purpose);
      await sendForm(page.url, fields);
      return page;
    }

    return {
      ...install,
      api,
      open,
      fillIn,
      settle: page => api.settleBillingPage(page.id),
      async finish(purpose, fields) {
        const page = await fillIn(purpose, fields);
        return { ...page, ...(await api.settleBillingPage(page.id)) };
      },
      setPlanState: status =>
        world.standIn.setPlanState(world.db, install.hash, status),
      status: async () => (await api.getEntitlement()).status,
      count: async () => (await api.getUsage()).count,
      async ask() {
        const response = await app.inject({
          method: 'POST',
          url: '/v1/guide',
          headers: install.headers,
          body: await askForm(),
        });
        return response.json().error?.code ?? 'answered';
      },
    };
  }

  return world;
}

export const expectFailure = (call, kind) =>
  expect(call).rejects.toMatchObject({ kind });
