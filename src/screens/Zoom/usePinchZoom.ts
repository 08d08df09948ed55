import { useLayoutEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Point, Size } from '../../utils/geometry';

/** The picture is laid out this much larger than fits, since a phone scales it as a bitmap. */
export const OPENING_SIZE = 2;
const SMALLEST_SCALE = 1 / OPENING_SIZE;
const LARGEST_SCALE = 3;
const BUTTON_FACTOR = 1.5;
const UNMEASURED: Size = { width: 0, height: 0 };

/** How far the view's middle may stray before the picture's edge comes inside. */
function withinEdges(
  offset: number,
  picture: number,
  view: number,
  scale: number,
) {
  'worklet';
  const reach = Math.max((picture - view / scale) / 2, 0);
  return clamp(offset, -reach, reach);
}

/** Zooms a picture that sits in the middle of `view`, opening on its `focus`. */
export function usePinchZoom(
  measuredView: Size | null,
  measuredPicture: Size | null,
  focus?: Point,
) {
  const view = measuredView ?? UNMEASURED;
  const picture = measuredPicture ?? UNMEASURED;
  const scale = useSharedValue(1);
  /** The unscaled point under the view's middle, measured from the picture's. */
  const centre = useSharedValue<Point>({ x: 0, y: 0 });

  const focusX = focus ? focus.x - picture.width / 2 : 0;
  const focusY = focus ? focus.y - picture.height / 2 : 0;
  useLayoutEffect(
    () => centre.set({ x: focusX, y: focusY }),
    [centre, focusX, focusY],
  );

  const shown = ({ x, y }: Point, by: number) => {
    'worklet';
    return {
      x: withinEdges(x, picture.width, view.width, by),
      y: withinEdges(y, picture.height, view.height, by),
    };
  };

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const by = scale.get();
      const { x, y } = shown(centre.get(), by);
      centre.set({ x: x - changeX / by, y: y - changeY / by });
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const before = scale.get();
      const after = clamp(before * scaleChange, SMALLEST_SCALE, LARGEST_SCALE);
      const { x, y } = shown(centre.get(), before);
      // Keeps the point between her fingers where it is.
      const shift = 1 / before - 1 / after;
      centre.set({
        x: x + (focalX - view.width / 2) * shift,
        y: y + (focalY - view.height / 2) * shift,
      });
      scale.set(after);
    },
  });

  const style = useAnimatedStyle(() => {
    const { x, y } = shown(centre.get(), scale.get());
    return {
      transform: [
        { scale: scale.get() },
        { translateX: -x },
        { translateY: -y },
      ],
    };
  });

  const zoomBy = (factor: number) =>
    scale.set(
      withTiming(clamp(scale.get() * factor, SMALLEST_SCALE, LARGEST_SCALE)),
    );

  return {
    gesture: useSimultaneousGestures(pan, pinch),
    style,
    zoomIn: () => zoomBy(BUTTON_FACTOR),
    zoomOut: () => zoomBy(1 / BUTTON_FACTOR),
  };
}
