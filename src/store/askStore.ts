import dayjs from 'dayjs';
import { createStore } from 'zustand';
import type { Answer, Language } from '../../contract/guide';
import { tidySpaces } from '../../contract/text';
import type { LibraryRepository } from '../db/libraryRepository';
import type { Draft, Goal, Picture } from '../db/records';
import type { Api } from '../services/api';
import { isRefusal } from '../services/apiError';
import { ask, type AskFailure } from '../services/ask';
import type { Device } from '../services/device/device';
import { goalMovedTo, sameWording } from '../services/goals';
import { setAlarm } from '../services/setAlarm';
import { newId } from '../utils/newId';
import { succeeds } from '../utils/succeeds';
import type { DraftStore } from './draftStore';
import type { GoalsStore } from './goalsStore';
import type { GuideStore } from './guideStore';
import type { PlanStore } from './planStore';

const SLOW_AFTER_MS = 30_000;
const GIVE_UP_AFTER_MS = 60_000;

export interface FailedAsk {
  phase: 'failed';
  failure: AskFailure['failure'] | 'interrupted';
}

type AskProgress =
  { phase: 'idle' | 'waiting' | 'slow' | 'answered' | 'refused' } | FailedAsk;

interface AskState {
  progress: AskProgress;
  /** Sends the draft. Does nothing while an ask is under way. */
  send(): Promise<void>;
  cancel(): void;
  /** Stops the call but keeps its place, so that the next launch offers Retry. */
  abort(): void;
}

interface Dependencies {
  api: Api;
  device: Device;
  language: Language;
  library: LibraryRepository;
  draft: DraftStore;
  goals: GoalsStore;
  guide: GuideStore;
  plan: PlanStore;
}

export function createAskStore(dependencies: Dependencies) {
  const { api, device, language, library, draft, goals, plan } = dependencies;
  let underWay: AbortController | null = null;

  /** A typed goal continues by its wording; an empty one only by "Next screen". */
  async function findContinuedGoal({ goalText, continuedGoalId }: Draft) {
    await goals.getState().refresh();
    return goals
      .getState()
      .openGoals.find(({ goal }) =>
        goal.text
          ? sameWording(goal.text, goalText)
          : goal.id === continuedGoalId,
      );
  }

  async function save(
    picture: Picture,
    answer: Answer,
    text: string | null,
    continued?: Goal,
  ) {
    const createdAt = dayjs().toISOString();
    const goal = goalMovedTo(
      {
        ...(continued ?? { id: newId(device), text, createdAt }),
        guideIds: [...(continued?.guideIds ?? []), picture.id],
      },
      { guideId: picture.id, stepIndex: 0 },
    );
    const guide = {
      ...picture,
      ...answer,
      goalId: goal.id,
      language,
      memo: '',
      createdAt,
    };
    return {
      guide,
      goal,
      saved: await succeeds(library.addGuide(guide, goal)),
    };
  }

  async function run(
    picture: Picture,
    signal: AbortSignal,
  ): Promise<AskProgress> {
    const sent = draft.getState().draft;
    const goalText = tidySpaces(sent.goalText) || null;
    const continued = await findContinuedGoal(sent);
    const last = continued?.guide;
    const question = {
      goal: goalText,
      previous: last ? { summary: last.summary, steps: last.steps } : null,
      language,
      platform: device.platform,
    };
    const { files } = device;
    const result = await ask(
      { api, files },
      picture,
      question,
      signal,
      sent.caution,
    );
    if ('answer' in result) {
      const entry = await save(
        picture,
        result.answer,
        goalText,
        continued?.goal,
      );
      // After a Cancel that came too late, the guide waits on Home.
      if (underWay?.signal === signal) {
        dependencies.guide.getState().open(entry);
        device.haptic(entry.guide.caution.flag ? 'cautioned' : 'succeeded');
      }
      draft.getState().clear();
      return { phase: 'answered' };
    }
    if (result.caution) {
      draft.getState().keepCaution(picture.id, result.caution);
    }
    if (isRefusal(result.failure)) {
      plan.getState().forget();
      return { phase: 'refused' };
    }
    const failure = signal.aborted ? 'timed_out' : result.failure;
    return { phase: 'failed', failure };
  }

  return createStore<AskState>((set, get) => ({
    progress:
      draft.getState().draft.waitingFor === 'answer'
        ? { phase: 'failed', failure: 'interrupted' }
        : { phase: 'idle' },

    async send() {
      const { picture } = draft.getState().draft;
      if (underWay || !picture) {
        return;
      }
      const thisAsk = new AbortController();
      underWay = thisAsk;
      set({ progress: { phase: 'waiting' } });
      draft.getState().waitFor('answer');

      const alarms = [
        setAlarm(device, SLOW_AFTER_MS, () =>
          set({ progress: { phase: 'slow' } }),
        ),
        setAlarm(device, GIVE_UP_AFTER_MS, () => thisAsk.abort()),
      ];
      const progress = await run(picture, thisAsk.signal);
      alarms.forEach(clear => clear());
      if (underWay === thisAsk) {
        underWay = null;
        draft.getState().waitFor(null);
        set({ progress });
      }
    },

    cancel() {
      get().abort();
      draft.getState().waitFor(null);
    },

    abort() {
      underWay?.abort();
      underWay = null;
    },
  }));
}
