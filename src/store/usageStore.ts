import { createStore } from 'zustand';
import { japanDay, type Usage } from '../../contract/usage';
import type { Api } from '../services/api';

interface UsageState {
  /** Null until the server has been reached. */
  today: (Usage & { day: string }) | null;
  refresh(): Promise<void>;
}

export const createUsageStore = (api: Pick<Api, 'getUsage'>) =>
  createStore<UsageState>((set, get) => ({
    today: null,
    async refresh() {
      const day = japanDay(Date.now());
      const { today } = get();
      if (today && today.day !== day) {
        set({ today: { ...today, day, count: 0 } });
      }
      const usage = await api.getUsage().catch(() => null);
      if (usage) {
        set({ today: { ...usage, day } });
      }
    },
  }));
