import { createStore } from 'zustand';
import type { LibraryRepository } from '../db/libraryRepository';
import type { Goal, Guide } from '../db/records';
import { goalsToClose } from '../services/goals';
import { succeeds } from '../utils/succeeds';
import type { DraftStore } from './draftStore';

export interface OpenGoal {
  goal: Goal;
  /** The guide she saw last, unless its record is damaged. */
  guide: Guide | null;
}

interface GoalsState {
  openGoals: OpenGoal[];
  /** Also closes the goals that have run their course. */
  refresh(): Promise<void>;
  finish(goal: Goal): Promise<void>;
}

export const createGoalsStore = (
  library: LibraryRepository,
  draft: DraftStore,
) =>
  createStore<GoalsState>((set, get) => {
    async function readOpenGoals() {
      const stored = await library.readOpenGoals();
      const closing = goalsToClose(stored, Date.now());
      await Promise.all(closing.map(get().finish));
      const goals = stored.filter(goal => !closing.includes(goal));
      const guides = await library.readGuides(
        goals.map(goal => goal.progress.guideId),
      );
      return goals.map((goal, at) => ({ goal, guide: guides[at] ?? null }));
    }

    return {
      openGoals: [],

      async refresh() {
        set({ openGoals: await readOpenGoals().catch(() => get().openGoals) });
      },

      async finish(goal) {
        draft.getState().releaseGoal(goal.id);
        await succeeds(library.updateGoal({ ...goal, status: 'done' }));
      },
    };
  });

export type GoalsStore = ReturnType<typeof createGoalsStore>;
