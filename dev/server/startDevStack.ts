import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { buildApp } from '../../server/src/app';
import { connect } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';
import { startStandInBilling } from '../billing/standInBilling';
import { createThrowawayDatabase, ensureDevDatabase } from '../database';
import { chooseModel } from '../model/chooseModel';
import { devRoutes } from './devRoutes';
import { servePreview } from './previewServer';
import { createScriptedAnswers } from './scriptedAnswers';
import { createTeardown, type Teardown } from './teardown';

const LOOPBACK = '127.0.0.1';
const LOCAL_NAMES = [LOOPBACK, 'localhost'];
const BILLING_STATE_FILE = path.join(__dirname, '../../.dev/billing.json');

export interface DevStackOptions {
  /** Leaves nothing behind: its own database, and billing kept in memory. */
  throwaway?: boolean;
  /** Serves a release build of the preview instead of its live source. */
  built?: boolean;
  /** A free port, unless given. */
  port?: number;
  previewPort?: number;
  /** This computer's address on the network. Without it, only loopback is served. */
  devHost?: string;
  asksPerMinute?: number;
  /** The `MODEL_*` settings. Without them, the stand-in answers. */
  modelSettings?: Record<string, string | undefined>;
}

/** For tests, benchmarks and picture scripts. */
export const AUTOMATED: DevStackOptions = {
  throwaway: true,
  built: true,
  asksPerMinute: 100_000,
};

async function openDatabase(throwaway: boolean, teardown: Teardown) {
  const temporary = throwaway ? await createThrowawayDatabase() : null;
  teardown.add(() => temporary?.drop());
  const db = connect(temporary?.url ?? (await ensureDevDatabase()));
  teardown.add(() => db.destroy());
  await migrate(db);
  return db;
}

async function startParts(options: DevStackOptions, teardown: Teardown) {
  const { throwaway = false, built = false, devHost, asksPerMinute } = options;
  const host = LOCAL_NAMES.includes(devHost ?? LOOPBACK) ? LOOPBACK : '0.0.0.0';
  const urlAt = (port: number) => `http://${devHost ?? LOOPBACK}:${port}`;

  const db = await openDatabase(throwaway, teardown);

  const model = chooseModel(options.modelSettings ?? {});
  teardown.add(() => model.close());

  const billing = await startStandInBilling({
    stateFile: throwaway ? undefined : BILLING_STATE_FILE,
    pagesUrl: (): string => urlAt(previewPort),
  });
  teardown.add(() => billing.close());

  const answers = createScriptedAnswers(model);
  const app = buildApp({
    db,
    model: answers.model,
    billing: billing.provider,
    limits: asksPerMinute ? { asksPerMinute } : {},
    log: throwaway ? undefined : { level: 'warn' },
  });
  answers.interceptAsks(app);
  app.register(devRoutes, { db, billing, answers, model });
  // The preview's proxy drops a reply that is complete before its upload is.
  app.addHook('onSend', async (_request, reply) => {
    reply.removeHeader('content-length');
  });
  // Unlike production, Ctrl-C does not wait for an ask that was told to hang.
  app.addHook('preClose', async () => app.server.closeAllConnections());
  teardown.add(() => app.close());
  await app.listen({ host, port: options.port ?? 0 });
  const apiPort = (app.server.address() as AddressInfo).port;

  const previewPort = await servePreview(
    {
      host,
      port: options.previewPort ?? 0,
      allowedHosts: devHost ? [devHost] : [],
      built,
      apiUrl: `http://${LOOPBACK}:${apiPort}`,
      billingUrl: billing.url,
    },
    teardown,
  );

  return {
    previewUrl: `http://${LOOPBACK}:${previewPort}`,
    apiUrl: urlAt(apiPort),
    model,
  };
}

/** The real server and the preview, with the stand-ins handed in. */
export async function startDevStack(options: DevStackOptions) {
  const teardown = createTeardown();
  try {
    return { ...(await startParts(options, teardown)), close: teardown.run };
  } catch (error) {
    await teardown.run();
    throw error;
  }
}
