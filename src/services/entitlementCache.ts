import dayjs from 'dayjs';
import type { Entitlement } from '../../contract/billing';
import type { CachedEntitlement } from '../db/records';

const RECHECK_AFTER_HOURS = 6;
const TRUST_FOR_HOURS = 72;
/** Network time corrections move a clock back by less than this. */
const CLOCK_DRIFT_MINUTES = 1;

/** After the clock has gone back, the cache's real age cannot be known. */
function ageInHours(cache: CachedEntitlement, now: number) {
  const clockWentBack =
    dayjs(cache.latestSeenAt).diff(now, 'minute', true) > CLOCK_DRIFT_MINUTES;
  return clockWentBack
    ? Infinity
    : dayjs(now).diff(cache.checkedAt, 'hour', true);
}

export const isRecheckDue = (cache: CachedEntitlement, now: number) =>
  ageInHours(cache, now) >= RECHECK_AFTER_HOURS;

export const isTrusted = (cache: CachedEntitlement, now: number) =>
  ageInHours(cache, now) < TRUST_FOR_HOURS;

export function checkedAt(
  entitlement: Entitlement,
  now: number,
): CachedEntitlement {
  const time = dayjs(now).toISOString();
  return { ...entitlement, checkedAt: time, latestSeenAt: time };
}

export const seenAt = (cache: CachedEntitlement, now: number) =>
  dayjs(now).isAfter(cache.latestSeenAt)
    ? { ...cache, latestSeenAt: dayjs(now).toISOString() }
    : cache;
