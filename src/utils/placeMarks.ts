import type { Step } from '../../contract/guide';
import { visiblePart } from './framePicture';
import {
  clamp,
  distance,
  keptInside,
  moved,
  type Circle,
  type Point,
  type Rect,
  type Size,
} from './geometry';

export type MarkedStep = Omit<Step, 'text'>;

export interface Mark {
  step: MarkedStep;
  circle: Circle;
  /** Holds the number. Its radius is the unit that the whole mark is drawn in. */
  badge: Circle;
  arrow: { tail: Point; tip: Point; direction: Point };
  /** Holds the sign for holding, typing or swiping. */
  cue: Circle;
}

const SIDES: Record<Step['arrowFrom'], Point> = {
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  bottom: { x: 0, y: 1 },
  top: { x: 0, y: -1 },
};

// Lengths in badge radii. Those of the pointer start at the circle's edge.
const MIN_CIRCLE = 1.6;
const ARROW_TIP = 0.45;
const ARROW_TAIL = 2.6;
const BADGE_CENTRE = 3.6;
const REACH = BADGE_CENTRE + 1;
const CUE_CENTRE = 0.3;

const ROUNDING = 1e-6;

function pointerFrom(side: Point, circle: Circle, unit: number, area: Rect) {
  const wanted = moved(circle, side, circle.radius + unit * BADGE_CENTRE);
  const badge = keptInside({ ...wanted, radius: unit }, area);
  // Sliding along an edge is fine; being pushed back onto the circle is not.
  const pushedBack =
    (wanted.x - badge.x) * side.x + (wanted.y - badge.y) * side.y;
  const direction = { x: -side.x, y: -side.y };
  const arrow = {
    direction,
    tail: moved(badge, direction, unit * (BADGE_CENTRE - ARROW_TAIL)),
    tip: moved(badge, direction, unit * (BADGE_CENTRE - ARROW_TIP)),
  };
  return { badge, arrow, fits: pushedBack < ROUNDING };
}

/** On the circle's rim, at a corner where there is room and no arrow. */
function cueOn(circle: Circle, unit: number, area: Rect) {
  const inwards = {
    x: circle.x <= area.x + area.width / 2 ? Math.SQRT1_2 : -Math.SQRT1_2,
    y: circle.y < area.y + area.height / 3 ? Math.SQRT1_2 : -Math.SQRT1_2,
  };
  const centre = moved(circle, inwards, circle.radius + unit * CUE_CENTRE);
  return keptInside({ ...centre, radius: unit }, area);
}

type Pointer = ReturnType<typeof pointerFrom>;

function crowding({ badge, arrow, fits }: Pointer, others: Circle[]) {
  const overlaps = others.flatMap(other => [
    other.radius + badge.radius - distance(other, badge),
    other.radius - distance(other, arrow.tip),
  ]);
  return fits
    ? overlaps.reduce((sum, overlap) => sum + Math.max(overlap, 0), 0)
    : Infinity;
}

/**
 * Places each step's circle, arrow and number on a picture drawn at `picture`
 * within `view`. The arrow and number stay on the visible part of the picture,
 * off their target, and clear of other steps where a side allows it.
 */
export function placeMarks(
  steps: MarkedStep[],
  picture: Rect,
  view: Size,
  badgeRadius: number,
): Mark[] {
  const area = visiblePart(picture, view);
  // Wherever the target is, one side has half the longer dimension free.
  const room = Math.max(area.width, area.height) / 2;
  const unit = Math.min(
    badgeRadius,
    room / (MIN_CIRCLE + REACH),
    Math.min(area.width, area.height) / 2,
  );

  const targets = steps.map(step => ({
    step,
    circle: {
      x: picture.x + step.x * picture.width,
      y: picture.y + step.y * picture.height,
      radius: clamp(
        step.radius * picture.width,
        unit * MIN_CIRCLE,
        room - unit * REACH,
      ),
    },
  }));

  const taken = targets.map(target => target.circle);
  return targets.map(({ step, circle }) => {
    const { badge, arrow } = [SIDES[step.arrowFrom], ...Object.values(SIDES)]
      .map(side => pointerFrom(side, circle, unit, area))
      .reduce((best, next) =>
        crowding(next, taken) < crowding(best, taken) ? next : best,
      );
    taken.push(badge);
    return { step, circle, badge, arrow, cue: cueOn(circle, unit, area) };
  });
}
