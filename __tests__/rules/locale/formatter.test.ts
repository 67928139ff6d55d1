import { resolveLocale } from '@/services/locale/locale';

import { buildFormatter } from '../../support/builders';

test.each([
  ['en-GB', '29 March 2026'],
  ['en-US', 'March 29, 2026'],
  ['it-IT', '29 marzo 2026'],
])('%s writes the date as %s', (localeTag, expected) => {
  expect(buildFormatter(localeTag).formatLongDate('2026-03-29')).toBe(expected);
});

test.each([
  ['en-GB', '€22.50'],
  ['it-IT', '22,50\u00a0€'],
])('%s writes the price as %s', (localeTag, expected) => {
  expect(buildFormatter(localeTag).formatPrice(2250, 'EUR')).toBe(expected);
});

test.each([
  [50, 124, 'mm', '50 × 124\u00a0mm'],
  [50, 124, 'in', '50 × 4.88\u00a0in'],
  [50, null, 'mm', 'Ring gauge 50'],
  [null, 124, 'mm', '124\u00a0mm'],
  [null, null, 'mm', ''],
] as const)(
  'ring gauge %s and length %s in %s read %j',
  (ringGauge, lengthMm, lengthUnit, expected) => {
    expect(buildFormatter('en-GB', lengthUnit).formatSize({ ringGauge, lengthMm })).toBe(expected);
  },
);

test('a catalogue text without a translation falls back to English', () => {
  expect(buildFormatter('it-IT').localizeText({ en: 'Lighting' })).toBe('Lighting');
});

test.each([
  { deviceLanguages: ['de', 'it', 'en'], language: null, expected: 'it' },
  { deviceLanguages: ['de'], language: null, expected: 'en' },
  { deviceLanguages: ['it'], language: 'en', expected: 'en' },
] as const)(
  'a phone in $deviceLanguages with the choice $language speaks $expected',
  ({ deviceLanguages, language, expected }) => {
    const deviceLocales = deviceLanguages.map((languageCode) => ({
      languageCode,
      regionCode: 'CH',
      currencyCode: 'CHF',
    }));

    expect(resolveLocale(deviceLocales, { language, currency: null }).language).toBe(expected);
  },
);
