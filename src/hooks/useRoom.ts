import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { usePhone } from './usePhone';

/** How much room the screen has, counted in the user's own text size. */
export function useRoom() {
  const { width, height } = useSafeAreaFrame();
  const textScale =
    useWindowDimensions().fontScale * usePhone().device.textMultiplier;
  return {
    textScale,
    /** Words need the whole width, so what stood beside them goes above. */
    isNarrow: width / textScale < 290,
    isWide: width / textScale >= 350,
    /** Only the main action can stay pinned; the rest scrolls. */
    isShort: height / textScale < 640,
    isTall: height / textScale >= 780,
  };
}
