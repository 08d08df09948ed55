import type { Unsubscribe } from '../../../src/services/device/device';

export function createChannel<Message = void>() {
  const listeners = new Set<(message: Message) => void>();
  return {
    send: (message: Message) =>
      [...listeners].forEach(listener => listener(message)),
    listen(listener: (message: Message) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
