import { loadSettings } from '../db/loadSettings';
import type { Repositories } from '../db/repositories';
import type { Device } from '../services/device/device';
import type { OpenGuide } from './guideStore';

/** The few records that put the app back as it was left. */
export async function loadSavedState(
  repositories: Repositories,
  device: Device,
) {
  const [settings, entitlement, draft, bookmark] = await Promise.all([
    loadSettings(repositories.settings, device),
    repositories.entitlement.read(),
    repositories.draft.read(),
    repositories.bookmark.read(),
  ]);

  const readEntry = async (id?: string) =>
    (await repositories.library.readEntries(id ? [id] : []))[0];

  const bookmarked = await readEntry(bookmark?.guideId);
  const openGuide: OpenGuide | null =
    bookmark && bookmarked ? { ...bookmark, ...bookmarked, saved: true } : null;

  return {
    settings,
    entitlement,
    draft,
    openGuide,
    /** Set when the app was killed between saving an answer and showing it. */
    unseenAnswer: await readEntry(draft?.picture?.id),
  };
}
