import dayjs from 'dayjs';
import { languageSchema, type Language } from '../../contract/guide';
import { RESOURCES, type Strings } from './strings';

function chooseLanguage(tags: string[]): { tag: string; language: Language } {
  for (const tag of tags) {
    const language = languageSchema.safeParse(tag.split('-')[0]).data;
    if (language) {
      return { tag, language };
    }
  }
  return { tag: 'en', language: 'en' };
}

/** The first of the user's languages that the app speaks, and its formats. */
export function createLocale(preferredTags: string[]) {
  const { tag, language } = chooseLanguage(preferredTags);
  return {
    language,

    formatDate: (date: dayjs.ConfigType, format: keyof Strings['formats']) =>
      dayjs(date).format(RESOURCES[language].translation.formats[format]),

    /** `amount` is in the currency's smallest unit: yen, but cents. */
    formatPrice(amount: number, currency: string) {
      const price = new Intl.NumberFormat(tag, { style: 'currency', currency });
      const decimals = price.resolvedOptions().maximumFractionDigits ?? 0;
      return price.format(amount / 10 ** decimals);
    },
  };
}

export type Locale = ReturnType<typeof createLocale>;
