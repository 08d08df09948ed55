import type { Box } from '../samples/catalog';
import { coverage, termsOf } from './terms';
import type { Label } from './textReader';

const MIN_FIT = 0.3;

const NAMED_PLACES: [RegExp, (box: Box) => boolean][] = [
  [/\b(top|upper)\b|上の/i, ([, top]) => top < 0.4],
  [/\b(bottom|lower)\b|下の/i, ([, , , bottom]) => bottom > 0.6],
  [/\bleft\b|左/i, ([left]) => left < 0.5],
  [/\bright\b|右/i, ([, , right]) => right > 0.5],
];

/** The label that says most of the goal and least else, where the goal puts it. */
export function matchLabel(goal: string, labels: Label[]): Label | undefined {
  const wanted = termsOf(goal);
  const places = NAMED_PLACES.filter(([name]) => name.test(goal));

  function fitOf({ text, box }: Label) {
    const terms = termsOf(text);
    const wording =
      coverage(wanted, terms) ** 0.7 * coverage(terms, wanted) ** 0.4;
    return places.every(([, holds]) => holds(box)) ? wording : wording * 0.6;
  }

  return labels
    .map(label => ({ label, fit: fitOf(label) }))
    .filter(({ fit }) => fit >= MIN_FIT)
    .sort((a, b) => b.fit - a.fit)[0]?.label;
}
