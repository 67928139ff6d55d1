import catalogue from '@/assets/catalogue.json';
import { describeCigar } from '@/services/catalogue/cigarDescription';

import { buildFormatter } from '../../support/builders';
import { buildCatalogueCigar } from '../../support/catalogueBuilders';

const english = buildFormatter('en-GB');
const italian = buildFormatter('it-IT');

test.each([
  [
    'en-GB',
    'A hand-made cigar from the Dominican Republic, with straight sides and a rounded head. ' +
      'This Robusto is 127\u00a0mm long, with a ring gauge of 50. ' +
      'The colorado maduro wrapper is Broadleaf tobacco from the United States. ' +
      'The cigar matures for 12 months.',
  ],
  [
    'it-IT',
    'Un sigaro fatto a mano proveniente dalla Repubblica Dominicana, cilindrico e con la testa arrotondata. ' +
      'Questo Robusto è lungo 127\u00a0mm e ha cepo 50. ' +
      'La fascia, di colore colorado maduro, è una foglia di Broadleaf che viene dagli Stati Uniti. ' +
      'La stagionatura dura 12 mesi.',
  ],
])('composes every known fact in %s', (localeTag, expected) => {
  const cigar = buildCatalogueCigar({
    country: 'DO',
    manufacture: 'hand-made',
    vitola: 'Robusto',
    lengthMm: 127,
    ringGauge: 50,
    colour: 'colorado-maduro',
    wrapperVariety: 'Broadleaf',
    wrapperCountry: 'US',
    maturationMonths: 12,
  });

  expect(describeCigar(cigar, buildFormatter(localeTag))).toBe(expected);
});

test('writes one sentence when only the origin and shape are known', () => {
  const cigar = buildCatalogueCigar({ country: 'IT', format: 'tuscan' });

  expect(describeCigar(cigar, english)).toBe('A cigar from Italy, in the Tuscan style.');
});

test.each([
  [{ lengthMm: 76 }, 'This cigar is 76\u00a0mm long.', 'Questo sigaro è lungo 76\u00a0mm.'],
  [{ ringGauge: 38 }, 'This cigar has a ring gauge of 38.', 'Questo sigaro ha cepo 38.'],
  [{ colour: 'oscuro' }, 'The wrapper is oscuro in colour.', 'La fascia è di colore oscuro.'],
  [{ wrapperCountry: 'EC' }, 'The wrapper comes from Ecuador.', 'La fascia viene dall’Ecuador.'],
  [
    { wrapperVariety: 'Corojo' },
    'The wrapper is Corojo tobacco.',
    'La fascia è una foglia di Corojo.',
  ],
  [{ maturationMonths: 1 }, 'The cigar matures for 1 month.', 'La stagionatura dura 1 mese.'],
] as const)('describes %j alone', (facts, expectedEnglish, expectedItalian) => {
  const cigar = buildCatalogueCigar(facts);

  expect(describeCigar(cigar, english)).toContain(expectedEnglish);
  expect(describeCigar(cigar, italian)).toContain(expectedItalian);
});

test('omits an origin that has no translated phrase', () => {
  const cigar = buildCatalogueCigar({ country: 'NL', wrapperCountry: 'PH', format: 'perfecto' });

  expect(describeCigar(cigar, english)).toBe('A cigar tapered at both ends.');
});

test('prefers the editor’s description, with English as the fallback', () => {
  const cigar = buildCatalogueCigar({ description: { en: 'Box-pressed.' } });

  expect(describeCigar(cigar, italian)).toBe('Box-pressed.');
});

test('no bundled cigar’s description has a placeholder, key or null', () => {
  const descriptions = catalogue.cigars.flatMap((cigar) => [
    describeCigar(cigar, english),
    describeCigar(cigar, italian),
  ]);

  expect(descriptions.filter((text) => /{{|reference\.|null|undefined/.test(text))).toEqual([]);
});
