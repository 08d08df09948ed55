import { spawn } from 'node:child_process';
import { once } from 'node:events';

const LISTENING = /listening at (http:\/\/127\.0\.0\.1:\d+)/;

/** Runs a TypeScript entry, with no settings but those given. */
export function spawnEntry(
  entry: string,
  settings: Record<string, string>,
  cwd = process.cwd(),
) {
  const { HOME, PGPASSWORD, PGPASSFILE, PGSSLMODE, USER } = process.env;
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd,
    env: { HOME, PGPASSWORD, PGPASSFILE, PGSSLMODE, USER, ...settings },
  });
  const chunks: string[] = [];
  const output = () => chunks.join('');
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => chunks.push(chunk));
  }
  const exited = once(child, 'close').then(() => child.exitCode);

  async function waitForOutput(pattern: RegExp): Promise<RegExpMatchArray> {
    const match = output().match(pattern);
    if (match) {
      return match;
    }
    const ended = exited.then(() => null);
    if (!(await Promise.race([once(child.stdout, 'data'), ended]))) {
      throw new Error(`${entry} ended early:\n${output()}`);
    }
    return waitForOutput(pattern);
  }

  return {
    pid: child.pid,
    output,
    waitForOutput,
    /** The exit code. */
    exited,
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Settles once the entry says where it listens. */
export async function startEntry(...entry: Parameters<typeof spawnEntry>) {
  const running = spawnEntry(...entry);
  const [, origin = ''] = await running.waitForOutput(LISTENING);
  return { ...running, origin };
}

export type RunningEntry = Awaited<ReturnType<typeof startEntry>>;

export const SERVER_ENTRY = 'server/src/main.ts';

export const serverSettings = (services: {
  database: { url: string };
  model: { url: string };
  billing: { url: string; apiKey: string };
}) => ({
  DATABASE_URL: services.database.url,
  MODEL_BASE_URL: services.model.url,
  MODEL_NAME: 'loopback',
  MODEL_API_KEY: 'loopback-key',
  BILLING_URL: services.billing.url,
  BILLING_API_KEY: services.billing.apiKey,
  HOST: '127.0.0.1',
  PORT: '0',
  ASKS_PER_MINUTE: '100000',
});
