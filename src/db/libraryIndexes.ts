import type { ZodType } from 'zod';
import { succeeds } from '../utils/succeeds';
import { RECORD_KEYS } from './recordKeys';
import { goalSchema, guideSchema, idListSchema } from './records';
import type { RecordStorage } from './recordStorage';

/** Lists of ids, newest first, that spare the app from reading every record. */
export function createLibraryIndexes(records: RecordStorage) {
  /** A lost list is rebuilt from the records, so that it hides none of them. */
  async function readOrRebuild<Item extends { id: string; createdAt: string }>(
    key: string,
    itemPrefix: string,
    itemSchema: ZodType<Item>,
  ) {
    const stored = await records.read(key, idListSchema);
    if (stored) {
      return stored;
    }
    const keys = await records.keysUnder(itemPrefix);
    const ids = (await records.readMany(keys, itemSchema))
      .filter(item => item !== null)
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
      .map(item => item.id);
    await succeeds(records.write({ [key]: ids }));
    return ids;
  }

  const openGoalSchema = goalSchema.refine(goal => goal.status === 'open');

  return {
    guideIds: () =>
      readOrRebuild(RECORD_KEYS.guideOrder, RECORD_KEYS.guide(''), guideSchema),

    openGoalIds: () =>
      readOrRebuild(
        RECORD_KEYS.openGoals,
        RECORD_KEYS.goal(''),
        openGoalSchema,
      ),

    guideIdsOfImage: async (hash: string) =>
      (await records.read(RECORD_KEYS.guidesOfImage(hash), idListSchema)) ?? [],
  };
}
