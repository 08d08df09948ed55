import { setTimeout as sleep } from 'node:timers/promises';
import { startStandInBilling } from '../../dev/billing/standInBilling';
import { readModelSettings } from '../../server/src/config';
import { createOpenAiCompatibleModel } from '../../server/src/guide/openAiCompatibleModel';
import {
  addTodaysUsage,
  readTodaysUsage,
} from '../../server/src/usage/usageRepository';
import { apiClient } from './apiClient';
import { startLoopbackModel } from './loopbackModel';
import { SERVER_ENTRY, serverSettings, startEntry } from './serverProcess';
import { buildTestApp, newInstall } from './testApp';
import { createTestDatabase } from './testDatabase';

/**
 * PostgreSQL, a model and a billing service for one test file. The servers
 * that a test starts on them are stopped after that test.
 */
export function setUpServices() {
  const cleanUps = [];

  const services = {
    afterTest: cleanUp => cleanUps.unshift(cleanUp),

    /** The real app with the shipped adapters, in this process. */
    async startApp({ settings = {}, ...options } = {}) {
      const app = buildTestApp({
        db: services.database.db,
        billing: services.billing.provider,
        model: createOpenAiCompatibleModel(
          readModelSettings({ ...serverSettings(services), ...settings }),
        ),
        ...options,
      });
      services.afterTest(() => {
        app.server.closeAllConnections();
        return app.close();
      });
      return { app, origin: await app.listen({ host: '127.0.0.1', port: 0 }) };
    },

    async startProcess(settings = {}, cwd = undefined) {
      const all = { ...serverSettings(services), ...settings };
      const server = await startEntry(SERVER_ENTRY, all, cwd);
      services.afterTest(() => server.stop());
      return server;
    },

    /** A new install, with a client for the given server or a new one. */
    async newPhone({ server, plan = 'active', usage } = {}) {
      const { db } = services.database;
      const { origin } = server ?? (await services.startApp());
      const install = newInstall();
      await services.billing.setPlanState(db, install.hash, plan);
      if (usage) {
        await addTodaysUsage(db, install.hash, usage);
      }
      return {
        ...install,
        ...apiClient(origin, install),
        usage: () => readTodaysUsage(db, install.hash),
      };
    },
  };

  beforeAll(async () => {
    services.database = await createTestDatabase();
    services.billing = await startStandInBilling();
    services.model = await startLoopbackModel();
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    for (const cleanUp of cleanUps.splice(0)) {
      await cleanUp();
    }
    services.model.answerWith();
    services.billing.setOutage(false);
  });

  afterAll(async () => {
    services.model.close();
    await services.billing.close();
    await services.database.close();
  });

  return services;
}

/** Repeats an expectation about work that no reply announces. */
export async function eventually(expectation, triesLeft = 400) {
  try {
    await expectation();
  } catch (error) {
    if (triesLeft === 0) {
      throw error;
    }
    await sleep(25);
    await eventually(expectation, triesLeft - 1);
  }
}
