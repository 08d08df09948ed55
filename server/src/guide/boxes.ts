import type { Step, StepAction } from '../../../contract/guide';
import type { CoordinateConvention } from './visionModel';

export interface Size {
  width: number;
  height: number;
}

/** In fractions of the picture's width and height. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type WrittenBox = [number, number, number, number];

const FORGIVEN_OVERSHOOT = 0.02;

/** In fractions of the picture's short side. */
const RADIUS = { padding: 0.015, min: 0.06, max: 0.12 };

const clamp = (value: number, min = 0, max = 1) =>
  Math.min(max, Math.max(min, value));

const centreOf = (box: Box) => ({
  x: (box.left + box.right) / 2,
  y: (box.top + box.bottom) / 2,
});

/** Null when the numbers are no place in the picture. */
export function readBox(
  written: WrittenBox,
  convention: CoordinateConvention,
  image: Size,
): Box | null {
  const [a, b, c, d] = written;
  const [x1, y1, x2, y2] =
    convention === 'thousandths_yx' ? [b, a, d, c] : written;
  const { width, height } =
    convention === 'pixels' ? image : { width: 1000, height: 1000 };
  const edges = [x1 / width, y1 / height, x2 / width, y2 / height] as const;

  const isInPicture = edges.every(
    edge => Math.abs(edge - clamp(edge)) <= FORGIVEN_OVERSHOOT,
  );
  // Zeros stand for "not found", and fractions would all circle the corner.
  const isOnScale = written.some(value => value > 1);
  if (!isInPicture || !isOnScale || x1 > x2 || y1 > y2) {
    return null;
  }
  return {
    left: clamp(edges[0]),
    top: clamp(edges[1]),
    right: clamp(edges[2]),
    bottom: clamp(edges[3]),
  };
}

/**
 * Judged by the middle half of the box: a cross on a pop-up's corner reaches
 * into it, and a browser button that only grazes it does not.
 */
export function reachesInto(box: Box, region: Box) {
  const { x, y } = centreOf(box);
  const gapX = Math.abs(x - clamp(x, region.left, region.right));
  const gapY = Math.abs(y - clamp(y, region.top, region.bottom));
  return (
    gapX <= (box.right - box.left) / 4 && gapY <= (box.bottom - box.top) / 4
  );
}

export function markOf(
  box: Box,
  action: StepAction,
  image: Size,
): Pick<Step, 'x' | 'y' | 'radius' | 'arrowFrom'> {
  const { x, y } = centreOf(box);
  const shortSide = Math.min(image.width, image.height);
  const width = ((box.right - box.left) * image.width) / shortSide;
  const height = ((box.bottom - box.top) * image.height) / shortSide;
  const enclosing = Math.hypot(width, height) / 2 + RADIUS.padding;
  const radius = clamp(enclosing, RADIUS.min, RADIUS.max);

  // The arrow comes from where there is room. It lies across a swipe, so that
  // it is not read as one, and off the words of a target wider than its circle.
  const fromSide = x > 0.5 ? 'left' : 'right';
  const fromEnd = y > 0.5 ? 'top' : 'bottom';
  const liesSideways = action.startsWith('swipe')
    ? action === 'swipe_up' || action === 'swipe_down'
    : width <= 2 * radius;
  return {
    x,
    y,
    radius: (radius * shortSide) / image.width,
    arrowFrom: liesSideways ? fromSide : fromEnd,
  };
}
