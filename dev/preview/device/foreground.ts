import { useSession } from '../state/session';
import { createChannel } from './channel';

export const { send: comeToForeground, listen: onForeground } = createChannel();

document.addEventListener('visibilitychange', () => {
  if (!document.hidden && !useSession.getState().sheet) {
    comeToForeground();
  }
});
