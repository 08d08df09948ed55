import { flushSync } from 'react-dom';
import { create } from 'zustand';

/** A screen of the phone's own, shown over the app. */
export type Sheet =
  | { kind: 'photos'; onPick(picture: Blob | null): void }
  | { kind: 'share'; pictureUrl: string; onClose(): void }
  | { kind: 'browser'; url: string }
  | { kind: 'settings' };

export type Speaker = 'Voice' | 'Screen reader';

interface Session {
  /** Counts launches, so that each one mounts a new `App`. */
  launch: number;
  running: boolean;
  sheet: Sheet | null;
  caption: { speaker: Speaker; text: string } | null;
}

export const useSession = create<Session>(() => ({
  launch: 0,
  running: false,
  sheet: null,
  caption: null,
}));

/** Everything said since the page loaded. */
export const heard = {
  utterances: [] as { text: string; language: string; rate: string }[],
  announcements: [] as string[],
};

export const showSheet = (sheet: Sheet) => useSession.setState({ sheet });

export const closeSheet = () => useSession.setState({ sheet: null });

export const launchApp = () =>
  useSession.setState(({ launch }) => ({
    launch: launch + 1,
    running: true,
    sheet: null,
  }));

/** Unmounts at once, so that the caller can then change what is stored. */
export const closeApp = () =>
  flushSync(() => useSession.setState({ running: false, sheet: null }));
