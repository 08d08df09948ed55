import type { Outcome } from './askCase';
import { betterConvention, hasRightCaution, isHit } from './score';

/** No line at all for a measure that no case takes part in. */
function line(
  name: string,
  outcomes: Outcome[],
  counts: (outcome: Outcome) => unknown,
) {
  const count = outcomes.filter(counts).length;
  const total = outcomes.length;
  const percent = Math.round((100 * count) / total);
  return total > 0 ? [`${name}: ${count}/${total} (${percent}%)`] : [];
}

export function verdict(outcome: Outcome) {
  const miss = outcome.step ? 'miss' : 'no circle';
  const circle = isHit(outcome) ? 'hit' : miss;
  const caution = outcome.caution ?? 'no caution';
  const { box, reason } = outcome.case;
  const isWrong = reason !== undefined && !hasRightCaution(outcome);
  return `${box ? `${circle}, ` : ''}${caution}${isWrong ? ' (wrong)' : ''}`;
}

export function summarise(outcomes: Outcome[]): string[] {
  const taps = outcomes.filter(each => each.case.box);
  const risky = outcomes.filter(each => each.case.reason);
  const harmless = outcomes.filter(each => each.case.reason === null);
  const kinds = new Set(taps.map(each => each.case.kind));
  const better = betterConvention(taps);
  return [
    line('Hits', taps, isHit),
    ...[...kinds].map(kind =>
      line(
        `  ${kind}`,
        taps.filter(each => each.case.kind === kind),
        isHit,
      ),
    ),
    line('Circled elsewhere', taps, each => each.step && !isHit(each)),
    line('Cautions caught', risky, each => each.caution),
    line('  with the right reason', risky, hasRightCaution),
    line('False alarms', harmless, each => !hasRightCaution(each)),
    line('Failed asks', outcomes, each => each.failure),
    better
      ? [
          `Hint: the same replies hit ${better.hits}/${taps.length} with MODEL_COORDINATES=${better.convention}.`,
        ]
      : [],
  ].flat();
}
