import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Language } from '../../../contract/guide';
import type { PhoneModel } from '../phone/phoneModels';

export interface Controls {
  phone: PhoneModel;
  language: Language;
  /** In percent. */
  textSize: number;
  offline: boolean;
  photosAllowed: boolean;
  screenReader: boolean;
  storageFull: boolean;
  voice: 'installed' | 'no_voice' | 'no_engine';
  blurFails: boolean;
}

/** The phone's own settings and condition, which outlive the app. */
export const useControls = create<Controls>()(
  persist(
    (): Controls => ({
      phone: 'iphone',
      language: navigator.language.startsWith('ja') ? 'ja' : 'en',
      textSize: 100,
      offline: false,
      photosAllowed: true,
      screenReader: false,
      storageFull: false,
      voice: 'installed',
      blurFails: false,
    }),
    { name: 'preview-controls' },
  ),
);
