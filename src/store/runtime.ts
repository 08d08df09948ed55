import { createStore } from 'zustand';
import type { Language } from '../../contract/guide';
import { createRepositories } from '../db/repositories';
import { createApi } from '../services/api';
import type { CreateBilling } from '../services/billing/billingService';
import type { Device } from '../services/device/device';
import { succeeds } from '../utils/succeeds';
import { createAskStore } from './askStore';
import { createDialogStore } from './dialogStore';
import { createDraftStore } from './draftStore';
import { createGoalsStore } from './goalsStore';
import { createGuideStore } from './guideStore';
import { loadSavedState } from './loadSavedState';
import { createPastGuidesStore } from './pastGuidesStore';
import { createPlanStore } from './planStore';
import { createSettingsStore } from './settingsStore';
import { createSpeechStore } from './speechStore';
import { createUsageStore } from './usageStore';

export interface RuntimeInputs {
  device: Device;
  apiUrl: string;
  createBilling: CreateBilling;
}

/** Builds one launch's services and stores from what the phone has saved. */
export async function createRuntime(
  { device, apiUrl, createBilling }: RuntimeInputs,
  language: Language,
) {
  const repositories = createRepositories(device);
  const { library, pendingBillingPage: pendingPage } = repositories;
  const [saved] = await Promise.all([
    loadSavedState(repositories, device),
    // Messaging apps read a shared picture late, so it is removed only now.
    succeeds(device.files.clearTemporary()),
  ]);

  const api = createApi(apiUrl, saved.settings.installId);
  const billing = createBilling({ api, device, language, pendingPage });

  const dialogs = createDialogStore();
  const settings = createSettingsStore(repositories.settings, saved.settings);
  const plan = createPlanStore(
    { api, billing, record: repositories.entitlement },
    saved.entitlement,
  );
  const draft = createDraftStore(
    { device, repositories, dialogs },
    saved.draft,
  );
  const goals = createGoalsStore(library, draft);
  const guide = createGuideStore(
    { repositories, draft, goals },
    saved.openGuide,
  );
  if (saved.unseenAnswer) {
    guide.getState().open(saved.unseenAnswer);
    draft.getState().clear();
  }
  await Promise.all([
    goals.getState().refresh(),
    draft.getState().findEarlierGuides(),
  ]);

  const stores = {
    dialogs,
    settings,
    plan,
    draft,
    goals,
    guide,
    connection: createStore(() => ({ online: true })),
    usage: createUsageStore(api),
    speech: createSpeechStore({ device, settings, dialogs }),
    pastGuides: createPastGuidesStore(library, draft),
    ask: createAskStore({
      api,
      device,
      language,
      library,
      draft,
      goals,
      guide,
      plan,
    }),
  };

  /** Starts following the phone, and returns the way to stop. */
  function start() {
    const subscriptions = [
      device.onConnectionChange(online =>
        stores.connection.setState({ online }),
      ),
      device.onForeground(plan.getState().refresh),
      // Android's picker is another app, whose answer can be lost on the way back.
      device.onForeground(draft.getState().stopPicking),
    ];
    plan.getState().refresh();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      stores.ask.getState().abort();
      stores.speech.getState().stop();
    };
  }

  return { billing, stores, start };
}

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;
export type Stores = Runtime['stores'];
