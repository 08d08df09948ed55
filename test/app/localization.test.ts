import { createLocale } from '../../src/localization/locale';
import en from '../../src/localization/locales/en.json';
import ja from '../../src/localization/locales/ja.json';

const placeholdersOf = strings =>
  JSON.parse(JSON.stringify(strings), (_key, value) =>
    typeof value === 'string'
      ? (value.match(/\{\{\w+\}\}/g) ?? []).sort()
      : value,
  );

test('every string is in both languages, with the same placeholders', () => {
  expect(placeholdersOf(ja)).toEqual(placeholdersOf(en));
});

test.each([
  [['ja-JP', 'en-US'], 'ja'],
  [['fr-FR', 'ja'], 'ja'],
  [['en-JP'], 'en'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('a phone set to %j gets %s', (tags, language) => {
  expect(createLocale(tags).language).toBe(language);
});

test.each([
  ['ja-JP', 4800, 'JPY', '￥4,800'],
  ['en-US', 499, 'USD', '$4.99'],
  ['en-GB', 499, 'USD', 'US$4.99'],
])('in %s, %i of %s reads %s', (tag, amount, currency, price) => {
  expect(createLocale([tag]).formatPrice(amount, currency)).toBe(price);
});
