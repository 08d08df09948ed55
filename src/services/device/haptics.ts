import { trigger } from 'react-native-haptic-feedback';
import type { HapticEvent } from './device';

const FEEDBACK = {
  pressed: 'impactLight',
  succeeded: 'notificationSuccess',
  cautioned: 'notificationWarning',
} as const;

export const haptic = (event: HapticEvent) => trigger(FEEDBACK[event]);
