import type { Box } from '../samples/catalog';
import { coverage, goalTermsOf, termsOf } from './terms';
import type { Label } from './textReader';

const MIN_FIT = 0.3;
const STATUS_BAR = 0.05;
const TOP_RESULT =
  /\b(first|top|the) (search )?(result|suggestion)\b|最初の(検索結果|候補)/i;

const NAMED_PLACES: [RegExp, (box: Box) => boolean][] = [
  [/\b(top|upper)\b|上の/i, ([, top]) => top < 0.4],
  [/\b(bottom|lower)\b|下の/i, ([, , , bottom]) => bottom > 0.6],
  [/\bleft\b|左/i, ([left]) => left < 0.5],
  [/\bright\b|右/i, ([, , right]) => right > 0.5],
];

const isBelow = (label: Label, other: Label) => label.box[1] > other.box[3];

/** A search result repeats the words in the search box above it. */
function topResult(labels: Label[]) {
  return labels
    .filter(({ text, box }) => text.length > 2 && box[1] < 0.25)
    .flatMap(query =>
      labels.filter(
        label =>
          isBelow(label, query) &&
          coverage(termsOf(query.text), termsOf(label.text)) >= 0.5,
      ),
    )[0];
}

/** The label that says most of the goal and least else, where the goal puts it. */
function bestWorded(goal: string, labels: Label[]) {
  const wanted = goalTermsOf(goal);
  const places = NAMED_PLACES.filter(([name]) => name.test(goal));

  function fitOf({ text, box }: Label) {
    const terms = termsOf(text);
    const wording =
      coverage(wanted, terms) ** 0.7 * coverage(terms, wanted) ** 0.4;
    return places.every(([, holds]) => holds(box)) ? wording : wording * 0.6;
  }

  const bestFit = Math.max(MIN_FIT, ...labels.map(fitOf));
  const [first, ...repeats] = labels.filter(label => fitOf(label) === bestFit);
  // When words repeat, the first is usually a title or what was typed.
  return first && (repeats.find(label => isBelow(label, first)) ?? first);
}

export function matchLabel(goal: string, labels: Label[]): Label | undefined {
  const fromTop = labels
    .filter(({ box }) => box[3] > STATUS_BAR)
    .sort((a, b) => a.box[1] - b.box[1]);
  return (
    bestWorded(goal, fromTop) ??
    (TOP_RESULT.test(goal) ? topResult(fromTop) : undefined)
  );
}
