import { AppState } from 'react-native';
import type { Device } from './device';

export const onForeground: Device['onForeground'] = listener => {
  // A system prompt makes iOS inactive and active again, which is no return.
  let away = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      away = true;
    } else if (state === 'active' && away) {
      away = false;
      listener();
    }
  });
  return () => subscription.remove();
};
