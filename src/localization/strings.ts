import type { Language } from '../../contract/guide';
import en from './locales/en.json';
import ja from './locales/ja.json';

export type Strings = typeof en;

/** Typed by English, so that a missing translation does not compile. */
export const RESOURCES: Record<Language, { translation: Strings }> = {
  en: { translation: en },
  ja: { translation: ja },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}
