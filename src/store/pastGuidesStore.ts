import { createStore } from 'zustand';
import type { LibraryEntry, LibraryRepository } from '../db/libraryRepository';
import { createSerialQueue } from '../utils/serialQueue';
import { succeeds } from '../utils/succeeds';
import type { DraftStore } from './draftStore';

const PAGE_SIZE = 20;

export interface PastGuide {
  id: string;
  /** Null when the guide's record is damaged. */
  entry: LibraryEntry | null;
}

interface PastGuidesState {
  status: 'loading' | 'ready' | 'failed';
  guides: PastGuide[];
  /** Reads the first page afresh. */
  load(): Promise<void>;
  loadMore(): Promise<void>;
  unload(): void;
  /** Shows an edited guide without reading the others again. */
  replace(entry: LibraryEntry): void;
  remove(id: string): Promise<boolean>;
  removeAll(): Promise<boolean>;
}

export const createPastGuidesStore = (
  library: LibraryRepository,
  draft: DraftStore,
) =>
  createStore<PastGuidesState>((set, get) => {
    const inTurn = createSerialQueue();
    let unreadIds: string[] = [];

    async function readPage() {
      const ids = unreadIds.slice(0, PAGE_SIZE);
      const entries = await library.readEntries(ids);
      unreadIds = unreadIds.slice(PAGE_SIZE);
      return ids.map(id => ({
        id,
        entry: entries.find(entry => entry.guide.id === id) ?? null,
      }));
    }

    const show = (read: () => Promise<PastGuide[]>) =>
      inTurn(async () => set({ guides: await read(), status: 'ready' })).catch(
        () => set({ status: 'failed' }),
      );

    return {
      status: 'loading',
      guides: [],

      load: () =>
        show(async () => {
          unreadIds = await library.readGuideIds();
          return readPage();
        }),

      async loadMore() {
        if (unreadIds.length > 0) {
          await show(async () => {
            const page = await readPage();
            return [...get().guides, ...page];
          });
        }
      },

      unload() {
        unreadIds = [];
        set({ status: 'loading', guides: [] });
      },

      replace(entry) {
        const { id } = entry.guide;
        set({
          guides: get().guides.map(it => (it.id === id ? { id, entry } : it)),
        });
      },

      async remove(id) {
        const removed = await succeeds(library.removeGuide(id));
        if (removed) {
          set({ guides: get().guides.filter(guide => guide.id !== id) });
        }
        return removed;
      },

      async removeAll() {
        // Its picture is about to go with all the others.
        draft.getState().clear();
        return succeeds(library.removeAll());
      },
    };
  });
