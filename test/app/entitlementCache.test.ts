import fc from 'fast-check';
import {
  checkedAt,
  isRecheckDue,
  isTrusted,
  seenAt,
} from '../../src/services/entitlementCache';

fc.configureGlobal({ seed: 72 });

const after = minutes => Date.UTC(2027, 2, 27) + minutes * 60_000;
const cache = checkedAt(
  { status: 'active', plan: 'yearly', periodEnd: null },
  after(0),
);

test.each([
  [6 * 60 - 1, { due: false, trusted: true }],
  [6 * 60, { due: true, trusted: true }],
  [72 * 60 - 1, { due: true, trusted: true }],
  [72 * 60, { due: true, trusted: false }],
  [-0.5, { due: false, trusted: true }],
])('%d minutes after a check: %j', (minutes, expected) => {
  expect({
    due: isRecheckDue(cache, after(minutes)),
    trusted: isTrusted(cache, after(minutes)),
  }).toEqual(expected);
});

test('a clock set back extends neither the 6 hours nor the 72', () => {
  const minutes = fc.integer({ min: 2, max: 10_000 });
  fc.assert(
    fc.property(minutes, minutes, (reached, setBack) => {
      const now = after(reached - setBack);
      const seen = seenAt(seenAt(cache, after(reached)), now);
      expect(isRecheckDue(seen, now)).toBe(true);
      expect(isTrusted(seen, now)).toBe(false);
    }),
  );
});
