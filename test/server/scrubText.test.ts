import fc from 'fast-check';
import { scrubText } from '../../server/src/guide/scrubText';

fc.configureGlobal({ seed: 1, numRuns: 500 });

test('no card-length run of digits survives, however it is written', () => {
  const digit = fc.constantFrom(...'0123456789０１２３４５６７８９');
  const gap = fc.constantFrom(
    '',
    '',
    ' ',
    '　',
    '-',
    ' - ',
    '－',
    'ー',
    '.',
    '\u200b',
  );
  const cardNumber = fc
    .array(fc.tuple(gap, digit), { minLength: 13, maxLength: 19 })
    .map(pairs => pairs.flat().slice(1).join(''));
  fc.assert(
    fc.property(cardNumber, fc.boolean(), (number, flagged) => {
      expect(scrubText(`番号は${number}です！`, { flagged })).toBe(
        '番号は…です！',
      );
    }),
  );
});

describe.each([
  'https://parcel.example/track?id=7',
  'hxxp://192.0.2.1/a',
  'www.parcel.example',
  'Parcel-Help.example/a1',
  'parcel[.]example',
  'ｐａｒｃｅｌ．ｅｘａｍｐｌｅ／ａ',
  'help@parcel.example',
  '0120-555-010',
  '０１２０ー５５５ー０１０',
  '+1 (800) 555-0100',
  '(03) 5555 0100',
  '1-800-EXAMPLE',
])('%s', contact => {
  test('is hidden on a flagged screen', () => {
    const scrub = text => scrubText(text, { flagged: true });
    expect(scrub(`Avoid "${contact}". Ask family.`)).toBe(
      'Avoid "…". Ask family.',
    );
    expect(scrub(`この${contact}は使わないでください。`)).toBe(
      'この…は使わないでください。',
    );
  });

  test('stays on an ordinary screen', () => {
    expect(scrubText(contact, { flagged: false })).toBe(contact);
  });
});

test.each([
  'It asks for ¥1,980,000 or $49.99 by 12:30. Tap "No".',
  'The parcel is due on 2027/01/07.',
  '「Ｗｉ－Ｆｉ」を押してください！（右上）',
])('leaves "%s" alone', text => {
  expect(scrubText(text, { flagged: true })).toBe(text);
});

test('never lengthens or empties a text', () => {
  fc.assert(
    fc.property(
      fc.string({ minLength: 1, maxLength: 500, size: 'max' }),
      text => {
        const { length } = scrubText(text, { flagged: true });
        expect(length).toBeGreaterThan(0);
        expect(length).toBeLessThanOrEqual(text.length);
      },
    ),
  );
});
