import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../utils/geometry';

export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen under another one can report no size at all.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, onLayout] as const;
}
