import { LIMITS } from '../../../contract/limits';
import { ApiError } from '../apiError';
import { readAccountCode } from '../billing/customerLinks';
import type { Db } from '../db/database';
import {
  addTodaysUsage,
  isStillLinked,
  type DayUsage,
} from './usageRepository';

/** A failed ask is free for the user, but the model is paid all the same. */
const ATTEMPTS_PER_DAY = 300;

const answersUsedUp = () =>
  new ApiError(
    'daily_limit',
    `You've used today's ${LIMITS.asksPerDay} questions. Try again tomorrow.`,
  );

export function checkDailyLimit({ count, attempts }: DayUsage) {
  if (count >= LIMITS.asksPerDay) {
    throw answersUsedUp();
  }
  if (attempts >= ATTEMPTS_PER_DAY) {
    throw new ApiError(
      'daily_limit',
      `You've tried ${ATTEMPTS_PER_DAY} times today. Try again tomorrow.`,
    );
  }
}

/** Rejects if, meanwhile, other asks took today's last answers or the plan moved. */
export async function countAnswer(db: Db, installHash: string) {
  const answer = { count: 1, attempts: 1 };
  const linked = isStillLinked(installHash);
  if (await addTodaysUsage(db, installHash, answer, linked)) {
    return;
  }
  throw (await readAccountCode(db, installHash))
    ? answersUsedUp()
    : new ApiError('plan_required', 'The plan has moved to another phone.');
}

export const countFailedAttempt = (db: Db, installHash: string) =>
  addTodaysUsage(db, installHash, { count: 0, attempts: 1 });
