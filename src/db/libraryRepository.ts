import { createSerialQueue } from '../utils/serialQueue';
import { createLibraryIndexes } from './libraryIndexes';
import type { PictureRepository } from './pictureRepository';
import { LIBRARY_PREFIX, RECORD_KEYS } from './recordKeys';
import { goalSchema, guideSchema, type Goal, type Guide } from './records';
import type { RecordStorage } from './recordStorage';

export interface LibraryEntry {
  guide: Guide;
  /** Null when the goal's record is damaged; the guide still opens. */
  goal: Goal | null;
}

const without = (ids: string[], id: string) => ids.filter(each => each !== id);
const withFirst = (ids: string[], id: string) => [id, ...without(ids, id)];

function goalWithoutGuide(goal: Goal, guideId: string): Goal | null {
  const guideIds = without(goal.guideIds, guideId);
  const latest = guideIds.at(-1);
  if (!latest) {
    return null;
  }
  const progress =
    goal.progress.guideId === guideId
      ? { guideId: latest, stepIndex: null }
      : goal.progress;
  return { ...goal, guideIds, progress };
}

/** Saved guides and their goals, one record each. */
export function createLibraryRepository(
  records: RecordStorage,
  pictures: PictureRepository,
) {
  const indexes = createLibraryIndexes(records);
  const exclusively = createSerialQueue();

  const readGuides = (ids: string[]) =>
    records.readMany(ids.map(RECORD_KEYS.guide), guideSchema);

  const readGoals = async (ids: string[]) =>
    (await records.readMany(ids.map(RECORD_KEYS.goal), goalSchema)).filter(
      goal => goal !== null,
    );

  /** Leaves out the guides that cannot be read. */
  async function readEntries(ids: string[]): Promise<LibraryEntry[]> {
    const guides = (await readGuides(ids)).filter(guide => guide !== null);
    const goals = await readGoals([...new Set(guides.map(it => it.goalId))]);
    return guides.map(guide => ({
      guide,
      goal: goals.find(goal => goal.id === guide.goalId) ?? null,
    }));
  }

  async function goalChanges(goal: Goal) {
    const list = goal.status === 'open' ? withFirst : without;
    return {
      [RECORD_KEYS.goal(goal.id)]: goal,
      [RECORD_KEYS.openGoals]: list(await indexes.openGoalIds(), goal.id),
    };
  }

  async function addGuide(guide: Guide, goal: Goal) {
    const { id, imageHash } = guide;
    await records.write({
      [RECORD_KEYS.guide(id)]: guide,
      [RECORD_KEYS.guideOrder]: withFirst(await indexes.guideIds(), id),
      [RECORD_KEYS.guidesOfImage(imageHash)]: withFirst(
        await indexes.guideIdsOfImage(imageHash),
        id,
      ),
      ...(await goalChanges(goal)),
    });
  }

  async function unlinkImage({ id, imageHash }: Guide) {
    const key = RECORD_KEYS.guidesOfImage(imageHash);
    const others = without(await indexes.guideIdsOfImage(imageHash), id);
    await (others.length > 0
      ? records.write({ [key]: others })
      : records.remove([key]));
  }

  async function unlinkGoal(goal: Goal, guideId: string) {
    const key = RECORD_KEYS.goal(goal.id);
    const mended = goalWithoutGuide(goal, guideId);
    if (mended) {
      return records.write({ [key]: mended });
    }
    await records.remove([key]);
    await records.write({
      [RECORD_KEYS.openGoals]: without(await indexes.openGoalIds(), goal.id),
    });
  }

  async function removeGuide(id: string) {
    const [entry] = await readEntries([id]);
    // Pictures go first: on a full phone that makes room for the writes below.
    await pictures.remove(id);
    if (entry) {
      await unlinkImage(entry.guide);
    }
    if (entry?.goal) {
      await unlinkGoal(entry.goal, id);
    }
    await records.remove([RECORD_KEYS.guide(id)]);
    await records.write({
      [RECORD_KEYS.guideOrder]: without(await indexes.guideIds(), id),
    });
  }

  async function removeAll() {
    await pictures.removeAll();
    await records.remove(await records.keysUnder(LIBRARY_PREFIX));
  }

  return {
    readGuides,
    readEntries,
    readEntriesOfImage: async (hash: string) =>
      readEntries(await indexes.guideIdsOfImage(hash)),
    readGuideIds: () => exclusively(indexes.guideIds),
    readOpenGoals: () =>
      exclusively(async () => readGoals(await indexes.openGoalIds())),
    addGuide: (guide: Guide, goal: Goal) =>
      exclusively(() => addGuide(guide, goal)),
    updateGuide: (guide: Guide) =>
      records.write({ [RECORD_KEYS.guide(guide.id)]: guide }),
    updateGoal: (goal: Goal) =>
      exclusively(async () => records.write(await goalChanges(goal))),
    removeGuide: (id: string) => exclusively(() => removeGuide(id)),
    removeAll: () => exclusively(removeAll),
  };
}

export type LibraryRepository = ReturnType<typeof createLibraryRepository>;
