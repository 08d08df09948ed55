import type { Device } from '../../../src/services/device/device';
import { PHONE_MODELS } from '../phone/phoneModels';
import type { Controls } from '../state/controls';
import { blur } from './blur';
import { capture } from './capture';
import { onConnectionChange } from './connection';
import { files } from './files';
import { onForeground } from './foreground';
import { links } from './links';
import { photos } from './photos';
import { resize } from './resize';
import { screenReader } from './screenReader';
import { shareImage } from './shareImage';
import { speech } from './speech';
import { storage } from './storage';

const LOCALES = { en: 'en-US', ja: 'ja-JP' };

export const createBrowserDevice = ({
  phone,
  language,
  textSize,
}: Controls): Device => ({
  platform: PHONE_MODELS[phone].platform,
  preferredLocales: () => [LOCALES[language]],
  textMultiplier: textSize / 100,
  storage,
  files,
  photos,
  imaging: { resize, blur, capture },
  speech,
  screenReader,
  links,
  shareImage,
  // A computer has no vibration and no Back button.
  haptic: () => {},
  onSystemBack: () => () => {},
  secureRandomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  onConnectionChange,
  onForeground,
});
