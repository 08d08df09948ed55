import { sql } from 'kysely';
import type { Db } from '../db/database';
import { moveTodaysUsage } from '../usage/usageRepository';

export async function readAccountCode(db: Db, installHash: string) {
  const link = await db
    .selectFrom('customer_links')
    .select('account_code')
    .where('install_hash', '=', installHash)
    .executeTakeFirst();
  return link?.account_code ?? null;
}

/** A transaction that takes turns with all others for this account, linked or not. */
export function withAccountLock<Result>(
  db: Db,
  accountCode: string,
  work: (transaction: Db) => Promise<Result>,
) {
  return db.transaction().execute(async transaction => {
    const lock = sql`select pg_advisory_xact_lock(hashtextextended(${accountCode}, 0))`;
    await lock.execute(transaction);
    return work(transaction);
  });
}

/** Replaces the install's own link, and brings the last install's count along. */
export async function moveLink(
  transaction: Db,
  accountCode: string,
  installHash: string,
) {
  const previous = await transaction
    .deleteFrom('customer_links')
    .where('account_code', '=', accountCode)
    .where('install_hash', '!=', installHash)
    .returning('install_hash')
    .executeTakeFirst();
  if (previous) {
    await moveTodaysUsage(transaction, previous.install_hash, installHash);
  }
  await transaction
    .insertInto('customer_links')
    .values({ install_hash: installHash, account_code: accountCode })
    .onConflict(conflict =>
      conflict
        .column('install_hash')
        .doUpdateSet({ account_code: accountCode }),
    )
    .execute();
}
