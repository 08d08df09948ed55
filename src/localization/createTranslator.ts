import { createInstance } from 'i18next';
import type { Language } from '../../contract/guide';
import { RESOURCES } from './strings';

/** Hermes has no plural rules, so Japanese too spells out `_one` and `_other`. */
export function createTranslator(language: Language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React already treats every string as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
