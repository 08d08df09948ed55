import type { i18n, TFunction } from 'i18next';
import type { Caution } from '../../contract/guide';
import type { LibraryEntry } from '../db/libraryRepository';

export const cautionAdvice = (t: TFunction, { reason }: Caution) =>
  t(`caution.advice.${reason ?? 'other'}`);

export const spokenCaution = (t: TFunction, caution: Caution | null) =>
  caution?.flag ? `${t('caution.title')}\n${cautionAdvice(t, caution)}` : null;

/** What is written, and said, at one step of a guide. */
export function wordsAtStep(
  translator: i18n,
  { guide, goal }: LibraryEntry,
  stepIndex: number,
) {
  // In the guide's own language, so that one voice can read all of it.
  const t = translator.getFixedT(guide.language);
  const step = guide.steps[stepIndex];
  const isFirst = stepIndex === 0;
  const isLast = stepIndex >= guide.steps.length - 1;

  const aboutScreen = step && isFirst && !goal?.text ? guide.summary : null;
  const instruction = step?.text ?? guide.summary;
  // On a flagged screen, "finished" would read as an all-clear.
  const ending =
    isLast && guide.goalReached && !guide.caution.flag
      ? t(step ? 'guide.lastStep' : 'guide.goalReached')
      : null;
  const warning = isFirst ? spokenCaution(t, guide.caution) : null;

  const spoken = [warning, aboutScreen, instruction, ending]
    .filter(Boolean)
    .join('\n');
  return { aboutScreen, instruction, ending, spoken };
}
