import { clamp, type Circle, type Rect, type Size } from './geometry';

export interface ImageSize {
  imageWidth: number;
  imageHeight: number;
}

/** Tablet screens hold smaller words than phones, so they are drawn larger. */
const TABLET_ASPECT_RATIO = 1.7;
const TABLET_LONG_SIDE = 760;

const SMALLEST_CIRCLE = 32;
const OUTLINE = 8;

/** Around a whole picture, for a circle on its edge. */
export const CIRCLE_MARGIN = 24;

/** The whole picture, as large as fits, in the middle of the view. */
export function frameWhole(image: ImageSize, view: Size, margin = 0): Rect {
  const scale = Math.min(
    (view.width - margin * 2) / image.imageWidth,
    (view.height - margin * 2) / image.imageHeight,
  );
  const width = image.imageWidth * scale;
  const height = image.imageHeight * scale;
  return {
    x: (view.width - width) / 2,
    y: (view.height - height) / 2,
    width,
    height,
  };
}

/** Centres `at`, stopping at the picture's edge unless that would cut the circle. */
function panTo(at: number, picture: number, view: number, clearance: number) {
  const margin = Math.min(clearance, view / 2);
  const withinEdges = clamp(view / 2 - at, view - picture, 0);
  return clamp(withinEdges, margin - at, view - margin - at);
}

/** The picture filling the view, large enough to read, panned to a step's circle. */
export function frameCloseUp(
  image: ImageSize,
  view: Size,
  focus?: Circle,
): Rect {
  if (!focus) {
    return frameWhole(image, view);
  }
  const longSide = Math.max(image.imageWidth, image.imageHeight);
  const isTablet =
    longSide / Math.min(image.imageWidth, image.imageHeight) <
    TABLET_ASPECT_RATIO;
  const scale = Math.max(
    view.width / image.imageWidth,
    view.height / image.imageHeight,
    isTablet ? TABLET_LONG_SIDE / longSide : 0,
  );
  const width = image.imageWidth * scale;
  const height = image.imageHeight * scale;
  const clearance = Math.max(focus.radius * width, SMALLEST_CIRCLE) + OUTLINE;
  return {
    x: panTo(focus.x * width, width, view.width, clearance),
    y: panTo(focus.y * height, height, view.height, clearance),
    width,
    height,
  };
}

/** The part of the view that the picture covers. */
export function visiblePart(picture: Rect, view: Size): Rect {
  const x = Math.max(picture.x, 0);
  const y = Math.max(picture.y, 0);
  return {
    x,
    y,
    width: Math.min(picture.x + picture.width, view.width) - x,
    height: Math.min(picture.y + picture.height, view.height) - y,
  };
}
