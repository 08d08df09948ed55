import { ApiError } from '../../server/src/apiError';
import { toAnswer } from '../../server/src/guide/toAnswer';
import {
  COORDINATE_CONVENTIONS,
  type CoordinateConvention,
} from '../../server/src/guide/visionModel';
import type { Outcome } from './askCase';

/** Of the picture's width, on every side of the box. */
const HIT_MARGIN = 0.02;

export function isHit({ case: { box }, step, exchange }: Outcome) {
  if (!box || !step || !exchange) {
    return false;
  }
  const [left, top, right, bottom] = box;
  const marginY = (HIT_MARGIN * exchange.image.width) / exchange.image.height;
  return (
    step.x >= left - HIT_MARGIN &&
    step.x <= right + HIT_MARGIN &&
    step.y >= top - marginY &&
    step.y <= bottom + marginY
  );
}

export const hasRightCaution = ({ case: expected, caution }: Outcome) =>
  [expected.reason, ...expected.alsoAcceptable].includes(caution);

function wouldHit(outcome: Outcome, coordinates: CoordinateConvention) {
  if (!outcome.exchange) {
    return false;
  }
  const { reply, image } = outcome.exchange;
  const { language } = outcome.case;
  try {
    const { steps } = toAnswer(reply, { image, coordinates, language });
    return isHit({ ...outcome, step: steps[0] });
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
}

/** The convention in which the same replies hit most, if that is more than now. */
export function betterConvention(outcomes: Outcome[]) {
  const hitsNow = outcomes.filter(isHit).length;
  return COORDINATE_CONVENTIONS.map(convention => ({
    convention,
    hits: outcomes.filter(outcome => wouldHit(outcome, convention)).length,
  }))
    .filter(({ hits }) => hits > hitsNow)
    .sort((a, b) => b.hits - a.hits)[0];
}
