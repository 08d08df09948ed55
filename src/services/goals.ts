import dayjs from 'dayjs';
import { plainForm } from '../../contract/text';
import type { Goal } from '../db/records';

const IDLE_HOURS_BEFORE_CLOSING = 24;

const wording = (text: string | null) => plainForm(text ?? '').toLowerCase();

export const sameWording = (a: string | null, b: string | null) =>
  wording(a) === wording(b);

/**
 * Goals left idle, and goals whose "Continue" card would repeat a more recent
 * one. `openGoals` is ordered by latest activity.
 */
export const goalsToClose = (openGoals: Goal[], now: number) =>
  openGoals.filter(
    goal =>
      dayjs(now).diff(goal.lastActivityAt, 'hour') >=
        IDLE_HOURS_BEFORE_CLOSING ||
      openGoals.find(other => sameWording(other.text, goal.text)) !== goal,
  );

export const goalMovedTo = (
  goal: Omit<Goal, 'status' | 'progress' | 'lastActivityAt'>,
  progress: Goal['progress'],
): Goal => ({
  ...goal,
  progress,
  status: 'open',
  lastActivityAt: dayjs().toISOString(),
});
