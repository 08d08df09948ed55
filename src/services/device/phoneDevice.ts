import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { onConnectionChange } from './connection';
import type { Device } from './device';
import { files } from './files';
import { onForeground } from './foreground';
import { haptic } from './haptics';
import { imaging } from './imaging';
import { links } from './links';
import { openAccessSettings, requestAccess } from './photoAccess';
import { pickPhoto } from './pickPhoto';
import { secureRandomBytes } from './secureRandom';
import { onSharedIn } from './sharedIn';
import { shareImage } from './shareImage';
import { createSpeech } from './speech';
import { createStorage } from './storage';

export function createPhoneDevice(): Device {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    preferredLocales: () => getLocales().map(locale => locale.languageTag),
    textMultiplier: 1,
    storage: createStorage(),
    files,
    photos: { requestAccess, openAccessSettings, pick: pickPhoto, onSharedIn },
    imaging,
    speech: createSpeech(),
    screenReader: {
      isRunning: () => AccessibilityInfo.isScreenReaderEnabled(),
      // Unqueued, VoiceOver drops it while reading the button just pressed.
      announce: text =>
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
          queue: true,
        }),
    },
    links,
    shareImage,
    haptic,
    secureRandomBytes,
    onConnectionChange,
    onForeground,
    onSystemBack(listener) {
      const back = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => back.remove();
    },
  };
}
