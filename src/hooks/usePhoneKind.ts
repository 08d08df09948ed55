import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhone } from './usePhone';

export type PhoneKind = 'iphone' | 'iphoneWithHomeButton' | 'android';

export function usePhoneKind(): PhoneKind {
  // Only an iPhone without a Home button keeps room for the home bar.
  const hasHomeBar = useSafeAreaInsets().bottom > 0;
  if (usePhone().device.platform === 'android') {
    return 'android';
  }
  return hasHomeBar ? 'iphone' : 'iphoneWithHomeButton';
}
