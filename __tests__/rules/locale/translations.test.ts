import { flattenObject, mapValues } from 'es-toolkit';

import catalogue from '@/assets/catalogue.json';
import englishPermissions from '@/i18n/locales/en/permissions.json';
import { english } from '@/i18n/locales/english';
import italianPermissions from '@/i18n/locales/it/permissions.json';
import { italian } from '@/i18n/locales/italian';

function listPlaceholdersByKey(strings: object) {
  return mapValues(flattenObject(strings), (text) => new Set(text.match(/{{.+?}}/g)));
}

test.each([
  ['app', english, italian],
  ['permission', englishPermissions, italianPermissions],
])(
  'the Italian %s strings have the keys and placeholders of the English ones',
  (_, englishStrings, italianStrings) => {
    expect(listPlaceholdersByKey(italianStrings)).toEqual(listPlaceholdersByKey(englishStrings));
  },
);

test('every article, figure, country and brand text exists in Italian', () => {
  const values = flattenObject(catalogue);

  const untranslatedKeys = Object.keys(values).filter(
    (key) => key.endsWith('.en') && !values[key.replace(/en$/, 'it')],
  );

  expect(untranslatedKeys).toEqual([]);
});
