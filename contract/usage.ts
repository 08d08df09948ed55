import { z } from 'zod';

export const usageSchema = z.object({
  count: z.int().min(0),
  limit: z.int().positive(),
});

export type Usage = z.infer<typeof usageSchema>;

const DAY_MS = 86_400_000;
// Japan has no daylight saving, so a fixed offset is exact.
const JAPAN_OFFSET_MS = 9 * 3_600_000;

/** The `YYYY-MM-DD` that the daily limit is counted under. */
export const japanDay = (time: number) =>
  new Date(time + JAPAN_OFFSET_MS).toISOString().slice(0, 10);

export const msUntilJapanMidnight = (time: number) =>
  DAY_MS - ((time + JAPAN_OFFSET_MS) % DAY_MS);
