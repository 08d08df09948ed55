import { useEffect, useEffectEvent } from 'react';
import { usePhone } from './usePhone';

const OFF_SCREEN = { x: -1000, y: -1000 };

/**
 * Takes Android's Back, and counts a double press once. Without `onBack`, a
 * deliberate press goes on to the navigator.
 */
export function useSystemBack(onBack?: () => void, enabled = true) {
  const { device, isDeliberateTap } = usePhone();

  const isHandled = useEffectEvent(() => {
    if (!isDeliberateTap(OFF_SCREEN, Date.now())) {
      return true;
    }
    onBack?.();
    return onBack !== undefined;
  });

  useEffect(() => {
    if (enabled) {
      return device.onSystemBack(() => isHandled());
    }
  }, [device, enabled]);
}
