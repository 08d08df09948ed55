import { createStore } from 'zustand';
import type { Caution } from '../../contract/guide';
import type { LibraryEntry } from '../db/libraryRepository';
import { EMPTY_DRAFT, type Draft, type Goal } from '../db/records';
import type { Repositories } from '../db/repositories';
import type { Device, PhotoPick, PhotoScope } from '../services/device/device';
import { causeOf, preparePicture } from '../services/preparePicture';
import { succeeds } from '../utils/succeeds';
import type { DialogStore } from './dialogStore';

type PickOutcome = 'ready' | 'cancelled' | 'denied' | 'failed' | 'busy';

interface DraftState {
  draft: Draft;
  /** Guides already made from the draft's picture. */
  earlierGuides: LibraryEntry[];
  picking: boolean;
  typeGoal(goalText: string): void;
  continueGoal(goal: Goal): void;
  /** Empties the goal box, if it only holds this goal for continuing. */
  releaseGoal(goalId: string): void;
  waitFor(waitingFor: Draft['waitingFor']): void;
  keepCaution(pictureId: string, caution: Caution): void;
  pickPicture(scope: PhotoScope): Promise<PickOutcome>;
  stopPicking(): void;
  acceptPick(pick: PhotoPick): Promise<PickOutcome>;
  findEarlierGuides(): Promise<void>;
  discardPicture(): void;
  /** Starts afresh, leaving the picture's files to whoever owns them now. */
  clear(): void;
}

interface Dependencies {
  device: Device;
  repositories: Repositories;
  dialogs: DialogStore;
}

export const createDraftStore = (
  { device, repositories, dialogs }: Dependencies,
  saved: Draft | null,
) =>
  createStore<DraftState>((set, get) => {
    const { library, pictures } = repositories;

    /** A draft that cannot be saved still works until the app is closed. */
    function change(changes: Partial<Draft>) {
      const draft = { ...get().draft, ...changes };
      set({ draft });
      succeeds(repositories.draft.write(draft));
    }

    function replacePicture(picture: Draft['picture']) {
      const replaced = get().draft.picture;
      change({ picture, caution: null, waitingFor: null });
      if (replaced) {
        succeeds(pictures.remove(replaced.id));
      }
    }

    async function openPicker(scope: PhotoScope): Promise<PhotoPick> {
      const allowed = await device.photos.requestAccess();
      return allowed ? device.photos.pick(scope) : { kind: 'denied' };
    }

    return {
      draft: saved ?? EMPTY_DRAFT,
      earlierGuides: [],
      picking: false,

      typeGoal: goalText => change({ goalText, continuedGoalId: null }),

      continueGoal: goal =>
        change({ goalText: goal.text ?? '', continuedGoalId: goal.id }),

      releaseGoal(goalId) {
        if (get().draft.continuedGoalId === goalId) {
          get().typeGoal('');
        }
      },

      waitFor: waitingFor => change({ waitingFor }),

      keepCaution(pictureId, caution) {
        if (get().draft.picture?.id === pictureId) {
          change({ caution });
        }
      },

      async pickPicture(scope) {
        if (get().picking) {
          return 'busy';
        }
        set({ picking: true });
        const pick = await openPicker(scope).catch((): PhotoPick => ({
          kind: 'failed',
        }));
        const outcome = await get().acceptPick(pick);
        get().stopPicking();
        return outcome;
      },

      stopPicking: () => set({ picking: false }),

      async acceptPick(pick) {
        if (pick.kind === 'cancelled' || pick.kind === 'denied') {
          return pick.kind;
        }
        const prepared =
          pick.kind === 'picked'
            ? await preparePicture(device, pictures, pick.temporaryUri)
            : await causeOf('pickFailed', device.files);
        if (typeof prepared === 'string') {
          dialogs.getState().tell(prepared);
          return 'failed';
        }
        replacePicture(prepared);
        await get().findEarlierGuides();
        return 'ready';
      },

      async findEarlierGuides() {
        const hash = get().draft.picture?.imageHash;
        set({
          earlierGuides: hash
            ? await library.readEntriesOfImage(hash).catch(() => [])
            : [],
        });
      },

      discardPicture: () => replacePicture(null),

      clear: () => change(EMPTY_DRAFT),
    };
  });

export type DraftStore = ReturnType<typeof createDraftStore>;
