import type { Device } from '../../../src/services/device/device';
import { OFFLINE_COOKIE } from '../../server/devContract';
import { useControls } from '../state/controls';
import { createChannel } from './channel';

const changes = createChannel<boolean>();
let online = true;

function update() {
  const { offline } = useControls.getState();
  document.cookie = `${OFFLINE_COOKIE}; path=/${offline ? '' : '; max-age=0'}`;
  if (online !== (navigator.onLine && !offline)) {
    online = !online;
    changes.send(online);
  }
}

update();
useControls.subscribe(update);
window.addEventListener('online', update);
window.addEventListener('offline', update);

export const onConnectionChange: Device['onConnectionChange'] = listener => {
  queueMicrotask(() => listener(online));
  return changes.listen(listener);
};
