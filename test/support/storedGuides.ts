import { randomUUID } from 'node:crypto';
import { imageName } from '../../src/db/pictureRepository';
import { RECORD_KEYS } from '../../src/db/recordKeys';
import type { Goal, Guide } from '../../src/db/records';
import { encodeRecord } from '../../src/db/recordStorage';

export function finishedGoal(age: number): { guide: Guide; goal: Goal } {
  const [id, goalId] = [randomUUID(), randomUUID()];
  const createdAt = new Date(Date.now() - (age + 1) * 3_600_000).toISOString();
  return {
    goal: {
      id: goalId,
      text: `Goal ${age + 1}`,
      status: 'done',
      guideIds: [id],
      progress: { guideId: id, stepIndex: 2 },
      createdAt,
      lastActivityAt: createdAt,
    },
    guide: {
      id,
      goalId,
      imageUri: imageName(id),
      imageWidth: 725,
      imageHeight: 1568,
      imageHash: id,
      summary: 'This form books a check-up. It needs your name and number.',
      caution: { flag: false, reason: null, text: null },
      steps: [1, 2, 3].map(index => ({
        index,
        text: `Tap box number ${index}, counting from the top of the screen.`,
        action: 'tap',
        x: 0.5,
        y: 0.2 * index,
        radius: 0.1,
        arrowFrom: 'right',
      })),
      sensitive: false,
      goalReached: true,
      language: 'en',
      memo: '',
      createdAt,
    },
  };
}

/** Storage entries for a library whose goals read "Goal 1" (the newest) onwards. */
export function storedGuides(count: number) {
  const entries = Array.from({ length: count }, (_, age) => finishedGoal(age));
  const ids = entries.map(({ guide }) => guide.id);
  const storage = {
    [RECORD_KEYS.guideOrder]: encodeRecord(ids),
    [RECORD_KEYS.openGoals]: encodeRecord([]),
  };
  for (const { guide, goal } of entries) {
    storage[RECORD_KEYS.guide(guide.id)] = encodeRecord(guide);
    storage[RECORD_KEYS.goal(goal.id)] = encodeRecord(goal);
    storage[RECORD_KEYS.guidesOfImage(guide.imageHash)] = encodeRecord([
      guide.id,
    ]);
  }
  return { ids, storage };
}
