import { useEffect, useEffectEvent } from 'react';
import { usePhone } from './usePhone';

export function useOnForeground(listener: () => void) {
  const { device } = usePhone();
  const onForeground = useEffectEvent(listener);
  useEffect(() => device.onForeground(() => onForeground()), [device]);
}
