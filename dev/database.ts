import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEV_DATABASE = 'kokomaru_dev';
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** By SQLSTATE: an unknown role, a wrong password, no right to create. */
const ADVICE: Record<string, string> = {
  '28000':
    'Give yourself a role. On Debian: sudo -u postgres createuser --createdb $USER',
  '28P01': 'Check the password in DATABASE_URL or PGPASSWORD.',
  '42501':
    'Let your role create databases. On Debian: sudo -u postgres psql -c "ALTER ROLE \\"$USER\\" CREATEDB"',
};
const START_ADVICE =
  'Start it (on Debian: sudo service postgresql start), or set DATABASE_URL to a running one.';

/** Its message says what to do, so print it without a stack. */
class DatabaseSetupError extends Error {
  readonly code: string;

  constructor({ code = '', message }: Error & { code?: string }) {
    const advice = ADVICE[code] ?? START_ADVICE;
    super(`Cannot use PostgreSQL (${message || code}).\n${advice}`);
    this.code = code;
  }
}

/** As psql would connect. pg alone would use TCP, where Debian wants a password. */
function psqlUrl() {
  const { PGHOST, PGPORT, PGUSER, PGDATABASE } = process.env;
  const port = PGPORT || '5432';
  const socketFolder = SOCKET_FOLDERS.find(folder =>
    existsSync(`${folder}/.s.PGSQL.${port}`),
  );
  const parameters = new URLSearchParams({
    host: PGHOST || socketFolder || 'localhost',
    port,
    user: PGUSER || userInfo().username,
  });
  return `postgresql:///${PGDATABASE || 'postgres'}?${parameters}`;
}

const clusterUrl = () => process.env.DATABASE_URL || psqlUrl();

function urlOf(database: string) {
  const url = new URL(clusterUrl());
  url.pathname = `/${database}`;
  return url.href;
}

async function run(connectionString: string, statement: string) {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new DatabaseSetupError(error as Error);
  } finally {
    await client.end();
  }
}

/** The address of the database for `npm run dev`, created if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const url = process.env.DATABASE_URL || urlOf(DEV_DATABASE);
  await run(url, 'select 1').catch((error: DatabaseSetupError) => {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    return run(urlOf('postgres'), `create database ${escapeIdentifier(name)}`);
  });
  return url;
}

/** An empty database, not yet migrated. */
export async function createThrowawayDatabase() {
  const name = `kokomaru_test_${randomBytes(6).toString('hex')}`;
  await run(clusterUrl(), `create database ${name}`);
  return {
    url: urlOf(name),
    drop: () => run(clusterUrl(), `drop database ${name} with (force)`),
  };
}
