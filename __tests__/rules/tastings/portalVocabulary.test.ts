import { difference } from 'es-toolkit';

import cigar from '@/i18n/locales/en/cigar.json';
import flavours from '@/i18n/locales/en/flavours.json';
import sheet from '@/i18n/locales/en/sheet.json';
import portalMessages from '@/server/internal/portal/translation/locales/en.json';

// The server's tests check that its Italian messages and its edit form cover the English keys.

test.each([
  ['flavours.names', flavours.names],
  ['cigar.colours', cigar.colours],
  ['cigar.manufactures', cigar.manufactures],
  ['cigar.shapes', cigar.shapes],
  ['sheet.strengths', sheet.strengths],
  ['sheet.draws', sheet.draws],
  ['sheet.burns', sheet.burns],
])('the portal can name every value in %s', (keyPrefix, namesByValue) => {
  const appKeys = Object.keys(namesByValue).map((value) => `${keyPrefix}.${value}`);

  const missingKeys = difference(appKeys, Object.keys(portalMessages));

  expect(missingKeys).toEqual([]);
});
