import { sql, type Expression, type SqlBool } from 'kysely';
import { LIMITS } from '../../../contract/limits';
import { japanDay } from '../../../contract/usage';
import type { Db } from '../db/database';

export interface DayUsage {
  /** Answers given. */
  count: number;
  /** Pictures taken in, answered or not. */
  attempts: number;
}

const KEPT_FOR_MS = 7 * 86_400_000;

const todaysKey = (installHash: string) => ({
  install_hash: installHash,
  day_jst: japanDay(Date.now()),
});

export async function readTodaysUsage(
  db: Db,
  installHash: string,
): Promise<DayUsage> {
  const row = await db
    .selectFrom('usage')
    .select(['count', 'attempts'])
    .where(eb => eb.and(todaysKey(installHash)))
    .executeTakeFirst();
  return row ?? { count: 0, attempts: 0 };
}

/**
 * False, with nothing added, when today's answers are used up or `onlyIf` fails.
 * It is a single statement, so the limit is exact over any number of processes.
 */
export async function addTodaysUsage(
  db: Db,
  installHash: string,
  { count, attempts }: DayUsage,
  onlyIf: Expression<SqlBool> = sql`true`,
): Promise<boolean> {
  const day = japanDay(Date.now());
  const row = await db
    .insertInto('usage')
    .columns(['install_hash', 'day_jst', 'count', 'attempts'])
    .expression(
      sql`select ${installHash}, ${day}, ${count}, ${attempts} where ${onlyIf}`,
    )
    .onConflict(conflict =>
      conflict
        .columns(['day_jst', 'install_hash'])
        .doUpdateSet({
          count: sql`least(usage.count + excluded.count, ${LIMITS.asksPerDay})`,
          attempts: sql`usage.attempts + excluded.attempts`,
        })
        .where('usage.count', '<', LIMITS.asksPerDay),
    )
    .returning('count')
    .executeTakeFirst();
  return row !== undefined;
}

/** Takes turns with a restore that is moving the link, and the count with it. */
export const isStillLinked = (installHash: string) =>
  sql<SqlBool>`exists (select from customer_links where install_hash = ${installHash} for share)`;

/** Call it in the transaction that moves the customer link. */
export async function moveTodaysUsage(
  transaction: Db,
  fromInstallHash: string,
  toInstallHash: string,
) {
  const moved = await transaction
    .deleteFrom('usage')
    .where(eb => eb.and(todaysKey(fromInstallHash)))
    .returning(['count', 'attempts'])
    .executeTakeFirst();
  if (moved) {
    await addTodaysUsage(transaction, toInstallHash, moved);
  }
}

export async function purgeOldUsage(db: Db) {
  await db
    .deleteFrom('usage')
    .where('day_jst', '<', japanDay(Date.now() - KEPT_FOR_MS))
    .execute();
}
