import { createStore } from 'zustand';
import type { LibraryEntry } from '../db/libraryRepository';
import type { Bookmark } from '../db/records';
import type { Repositories } from '../db/repositories';
import { goalMovedTo } from '../services/goals';
import { succeeds } from '../utils/succeeds';
import type { DraftStore } from './draftStore';
import type { GoalsStore } from './goalsStore';

export interface OpenGuide extends LibraryEntry, Omit<Bookmark, 'guideId'> {
  /** False for an answer that the phone had no room to save. */
  saved: boolean;
}

interface GuideState {
  /** Outlives `close`, so that the screen keeps its content while it slides away. */
  current: OpenGuide | null;
  open(guide: LibraryEntry & Partial<OpenGuide>): void;
  close(): void;
  goToStep(stepIndex: number): void;
  awaitNextScreen(): void;
  finishGoal(): void;
  editMemo(unsavedMemo: string | null): void;
  saveMemo(memo: string): Promise<boolean>;
}

interface Dependencies {
  repositories: Pick<Repositories, 'library' | 'bookmark'>;
  draft: DraftStore;
  goals: GoalsStore;
}

export function openGuideOf({ current }: GuideState) {
  if (!current) {
    throw new Error('No guide has been opened.');
  }
  return current;
}

export const createGuideStore = (
  { repositories: { library, bookmark }, draft, goals }: Dependencies,
  resumed: OpenGuide | null,
) =>
  createStore<GuideState>((set, get) => {
    const current = () => openGuideOf(get());

    function show(shown: OpenGuide) {
      const { guide, stepIndex, readOnly, unsavedMemo } = shown;
      set({ current: shown });
      succeeds(
        bookmark.write({ guideId: guide.id, stepIndex, readOnly, unsavedMemo }),
      );
    }

    function recordProgress(stepIndex: number | null) {
      const { guide, goal, readOnly, saved } = current();
      if (goal && saved && !readOnly) {
        const progress = { guideId: guide.id, stepIndex };
        succeeds(library.updateGoal(goalMovedTo(goal, progress)));
      }
    }

    return {
      current: resumed,

      open(guide) {
        show({
          stepIndex: 0,
          readOnly: false,
          unsavedMemo: null,
          saved: true,
          ...guide,
        });
        recordProgress(current().stepIndex);
      },

      close() {
        succeeds(bookmark.remove());
      },

      goToStep(stepIndex) {
        show({ ...current(), stepIndex });
        recordProgress(stepIndex);
      },

      awaitNextScreen() {
        const { goal } = current();
        recordProgress(null);
        if (goal) {
          draft.getState().continueGoal(goal);
        }
      },

      finishGoal() {
        const { goal } = current();
        if (goal) {
          goals.getState().finish(goal);
        }
      },

      editMemo: unsavedMemo => show({ ...current(), unsavedMemo }),

      async saveMemo(memo) {
        const { goal, saved } = current();
        const guide = { ...current().guide, memo };
        const written = await succeeds(
          goal && !saved
            ? library.addGuide(guide, goal)
            : library.updateGuide(guide),
        );
        if (written) {
          show({ ...current(), guide, saved: true, unsavedMemo: null });
        }
        return written;
      },
    };
  });

export type GuideStore = ReturnType<typeof createGuideStore>;
