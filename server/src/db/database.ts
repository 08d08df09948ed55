import { Kysely, PostgresDialect, type ColumnType } from 'kysely';
import { Pool } from 'pg';

export interface Database {
  usage: {
    install_hash: string;
    /** A `date`, written and compared as `YYYY-MM-DD`. */
    day_jst: ColumnType<string, string, never>;
    count: number;
    attempts: number;
  };
  customer_links: {
    install_hash: string;
    account_code: string;
  };
}

/** A transaction is one too. */
export type Db = Kysely<Database>;

const TIMEOUT_MS = 10_000;

export function connect(connectionString: string): Db {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    keepAlive: true,
  });
  // Unheard, a lost connection would end the process. Its query rejects by
  // itself, and the pool opens another.
  const survive = () => undefined;
  pool.on('error', survive);
  pool.on('connect', client => client.on('error', survive));
  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
}
