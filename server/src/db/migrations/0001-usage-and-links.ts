import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('usage')
    .addColumn('install_hash', 'text')
    .addColumn('day_jst', 'date')
    .addColumn('count', 'integer', column => column.notNull())
    .addColumn('attempts', 'integer', column => column.notNull())
    // The day comes first, so that the same index serves the purge.
    .addPrimaryKeyConstraint('usage_pkey', ['day_jst', 'install_hash'])
    .execute();

  await db.schema
    .createTable('customer_links')
    .addColumn('install_hash', 'text', column => column.primaryKey())
    .addColumn('account_code', 'text', column => column.notNull().unique())
    .execute();
}
