import { createThrowawayDatabase } from '../../dev/database';
import { connect } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';

/** A migrated database of the caller's own; `close` drops it. */
export async function createTestDatabase() {
  const { url, drop } = await createThrowawayDatabase();
  const db = connect(url);
  await migrate(db);
  return {
    db,
    url,
    async close() {
      await db.destroy();
      await drop();
    },
  };
}
