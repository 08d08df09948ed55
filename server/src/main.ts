import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { createHttpBillingProvider } from './billing/httpBillingProvider';
import { readSettings } from './config';
import { connect } from './db/database';
import { migrate } from './db/migrate';
import { createOpenAiCompatibleModel } from './guide/openAiCompatibleModel';
import { DEFAULT_LIMITS } from './serverLimits';
import { purgeOldUsage } from './usage/usageRepository';

const PURGE_EVERY_MS = 3_600_000;
const GRACE_MS = DEFAULT_LIMITS.askTimeoutMs + 10_000;

async function start() {
  const settings = readSettings(process.env);
  const db = connect(settings.DATABASE_URL);
  await migrate(db).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`PostgreSQL at DATABASE_URL: ${message || code}`);
  });

  const app = buildApp({
    db,
    model: createOpenAiCompatibleModel(settings),
    billing: createHttpBillingProvider({
      url: settings.BILLING_URL,
      apiKey: settings.BILLING_API_KEY,
    }),
    limits: {
      asksPerMinute: settings.ASKS_PER_MINUTE,
      maxAsksInFlight: settings.MAX_ASKS_IN_FLIGHT,
    },
    trustProxy: settings.TRUST_PROXY,
    log: { level: settings.LOG_LEVEL },
  });
  const logFailure = (message: string) => (err: unknown) =>
    app.log.error({ err }, message);

  const purge = () => purgeOldUsage(db).catch(logFailure('usage not purged'));
  const purging = setInterval(purge, PURGE_EVERY_MS);
  await purge();

  closeWithGrace(
    { delay: GRACE_MS, logger: { error: logFailure('stopped by force') } },
    async ({ err, signal }) => {
      app.log[err ? 'fatal' : 'info']({ err, signal }, 'stopping');
      clearInterval(purging);
      await app.close();
      await db.destroy();
    },
  );
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

start().catch((error: Error) => {
  console.error(`Kokomaru cannot start: ${error.message}`);
  process.exit(1);
});
