import { createStore } from 'zustand';
import type { Settings } from '../db/records';
import type { SingleRecord } from '../db/recordStorage';
import { succeeds } from '../utils/succeeds';

interface SettingsState {
  settings: Settings;
  /** Takes effect at once, and reports whether it will outlast this launch. */
  change(changes: Partial<Omit<Settings, 'installId'>>): Promise<boolean>;
}

export const createSettingsStore = (
  record: SingleRecord<Settings>,
  saved: Settings,
) =>
  createStore<SettingsState>((set, get) => ({
    settings: saved,
    change(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return succeeds(record.write(settings));
    },
  }));

export type SettingsStore = ReturnType<typeof createSettingsStore>;
