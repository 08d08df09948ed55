import type { Locale } from '../localization/locale';
import type { Device } from '../services/device/device';
import type { TapGuard } from '../utils/tapGuard';
import { createRequiredContext } from './createRequiredContext';

/** What is known before any stored data has been read. */
export const [PhoneContext, usePhone] = createRequiredContext<{
  device: Device;
  locale: Locale;
  isDeliberateTap: TapGuard;
}>('Phone');
