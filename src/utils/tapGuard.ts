import { distance, type Point } from './geometry';

export const DOUBLE_TAP_MS = 500;
const FINGER_DRIFT = 56;

/**
 * Tells the second half of a double tap from a new tap. One guard serves the
 * whole app, because the second half may land on a button that has just appeared.
 */
export function createTapGuard() {
  let last: { at: Point; time: number } | null = null;

  return function isDeliberate(at: Point, time: number) {
    const isEcho =
      last !== null &&
      Math.abs(time - last.time) < DOUBLE_TAP_MS &&
      distance(at, last.at) < FINGER_DRIFT;
    if (!isEcho) {
      last = { at, time };
    }
    return !isEcho;
  };
}

export type TapGuard = ReturnType<typeof createTapGuard>;
