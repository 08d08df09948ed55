import type { Device, Unsubscribe } from './device/device';

/** A timeout that also counts time spent in other apps, when timers are paused. */
export function setAlarm(
  device: Pick<Device, 'onForeground'>,
  delayMs: number,
  onDue: () => void,
): Unsubscribe {
  const dueAt = Date.now() + delayMs;
  const timer = setTimeout(ring, delayMs);
  const stopWatching = device.onForeground(() => {
    if (Date.now() >= dueAt) {
      ring();
    }
  });

  function clear() {
    clearTimeout(timer);
    stopWatching();
  }

  function ring() {
    clear();
    onDue();
  }

  return clear;
}
