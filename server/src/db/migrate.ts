import { Migrator } from 'kysely';
import type { Db } from './database';
import * as usageAndLinks from './migrations/0001-usage-and-links';

const MIGRATIONS = { '0001-usage-and-links': usageAndLinks };

/** Kysely holds an advisory lock, so processes that start together take turns. */
export async function migrate(db: Db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
