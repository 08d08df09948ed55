import { createTapGuard } from '../../src/utils/tapGuard';

const judged = (...taps) => {
  const isDeliberate = createTapGuard();
  return taps.map(([x, time]) => isDeliberate({ x, y: 0 }, time));
};

test('a quick second tap, even one that drifts, is half of a double tap', () => {
  expect(judged([100, 0], [140, 400])).toEqual([true, false]);
});

test('a later tap, or one elsewhere, is deliberate', () => {
  expect(judged([100, 0], [100, 500], [200, 600])).toEqual([true, true, true]);
});

test('tapping on and on does not lock her out', () => {
  expect(judged([0, 0], [0, 300], [0, 600])).toEqual([true, false, true]);
});

test('nor does a clock set back', () => {
  expect(judged([0, 3_600_000], [0, 0])).toEqual([true, true]);
});
