import { findMatchingTastings } from '@/services/statistics/facets';
import { formatFacetValue } from '@/services/statistics/statisticsText';
import { calculateTasteProfile } from '@/services/statistics/tasteProfile';
import { createEmptyPhaseNote, THIRDS } from '@/services/tastings/phases';

import { buildFormatter, buildPhases, buildTasting } from '../../support/builders';

function calculateProfile(...overrides) {
  return calculateTasteProfile(overrides.map(buildTasting));
}

/** One list of flavours for each third. */
function buildFlavourPhases(...flavourLists) {
  return flavourLists.map((flavours, index) => ({
    ...createEmptyPhaseNote(THIRDS[index]),
    flavours,
  }));
}

describe('totals', () => {
  test.each([
    { scores: [], tastingCount: 0, averageScore: null },
    { scores: [null], tastingCount: 1, averageScore: null },
    { scores: [92, null, 80], tastingCount: 3, averageScore: 86 },
    { scores: [90, 0], tastingCount: 2, averageScore: 45 },
    { scores: [90, 85], tastingCount: 2, averageScore: 88 },
  ])('scores $scores average $averageScore', ({ scores, ...expected }) => {
    const actual = calculateProfile(...scores.map((finalScore) => ({ finalScore })));

    expect(actual).toMatchObject(expected);
  });

  test('brands are counted whatever their spelling, scored or not', () => {
    const actual = calculateProfile({ brand: 'Padrón' }, { brand: 'PADRON' }, { brand: 'Oliva' });

    expect(actual.brandCount).toBe(2);
  });
});

describe('averages', () => {
  test.each([
    ['country', 'CU', 'NI'],
    ['colour', 'claro', 'maduro'],
    ['vitola', 'Robusto', 'Toro'],
    ['brand', 'constructor', '__proto__'],
  ])('by %s, the highest comes first, each with its count', (facet, lower, higher) => {
    const { rows } = calculateProfile(
      { [facet]: lower, finalScore: 80 },
      { [facet]: higher, finalScore: 90 },
      { [facet]: lower, finalScore: 87 },
    );

    expect(rows[facet]).toEqual([
      { value: higher, figure: 90, tastingCount: 1 },
      { value: lower, figure: 84, tastingCount: 2 },
    ]);
  });

  test('an unscored tasting is in its row’s count but not its average', () => {
    const { rows } = calculateProfile({ country: 'CU', finalScore: 90 }, { country: 'CU' });

    expect(rows.country).toEqual([{ value: 'CU', figure: 90, tastingCount: 2 }]);
  });

  test('unknown values and values without a score have no row', () => {
    const { rows } = calculateProfile({ finalScore: 90 }, { country: 'CU', vitola: 'Toro' });

    expect(rows).toMatchObject({ country: [], colour: [], vitola: [], pairing: [] });
  });

  test('spellings of one brand share a row, named as in the catalogue', () => {
    const { rows } = calculateProfile(
      { brand: 'padron', finalScore: 90 },
      { brand: 'Padrón', finalScore: 92, catalogueCigarId: 'ni-padron-2000' },
      { brand: 'PADRON', finalScore: 94 },
    );

    expect(rows.brand).toEqual([{ value: 'Padrón', figure: 92, tastingCount: 3 }]);
  });

  test('of two equal averages, the one with more tastings comes first', () => {
    const { rows } = calculateProfile(
      ...['CU', 'NI', 'NI'].map((country) => ({ country, finalScore: 90 })),
    );

    expect(rows.country.map((row) => row.value)).toEqual(['NI', 'CU']);
  });

  test('each third averages its own scores to one decimal', () => {
    const { rows } = calculateProfile(
      { phases: buildPhases(10, 10, 7, 9) },
      { phases: buildPhases(10, 10, 8, 0) },
      { phases: buildPhases(10, 10, 8) },
    );

    expect(rows.third).toEqual([
      { value: 'first', figure: 7.7, tastingCount: 3 },
      { value: 'second', figure: 4.5, tastingCount: 2 },
    ]);
  });
});

describe('the best-scored cigars', () => {
  test.each([
    { scores: [60], count: 1, minScore: 60 },
    { scores: [80, 100, 9, null], count: 1, minScore: 100 },
    { scores: [70, 95, 80, 90], count: 2, minScore: 90 },
    { scores: [90, 90, 80], count: 2, minScore: 90 },
  ])('of $scores are the top third with ties: $count', ({ scores, ...expected }) => {
    const actual = calculateProfile(...scores.map((finalScore) => ({ finalScore })));

    expect(actual.bestScored).toEqual(expected);
  });

  test('count each known flavour once per tasting', () => {
    const { rows } = calculateProfile(
      { finalScore: 90, phases: buildFlavourPhases(['cedar', 'cocoa'], ['cocoa', 'futureId']) },
      { finalScore: 90, phases: buildFlavourPhases(['cocoa']) },
      { finalScore: 60, phases: buildFlavourPhases(['hay', 'cedar']) },
    );

    expect(rows.flavour).toMatchObject([
      { value: 'cocoa', figure: 2 },
      { value: 'cedar', figure: 1 },
    ]);
  });

  test('count pairings whatever their spelling', () => {
    const { rows } = calculateProfile(
      { finalScore: 90, pairing: 'Caffè' },
      { finalScore: 90, pairing: 'caffe ' },
      { finalScore: 90, pairing: ' ' },
      { finalScore: 60, pairing: 'Cola' },
    );

    expect(rows.pairing).toMatchObject([{ value: 'Caffè', figure: 2 }]);
  });
});

test('the best tastings are the three highest, the newer first in a tie', () => {
  const { topTastings } = calculateProfile(
    { name: 'Older 88', finalScore: 88, tastedOn: '2026-01-01' },
    { name: 'Unscored' },
    { name: '100', finalScore: 100 },
    { name: 'Newer 88', finalScore: 88, tastedOn: '2026-02-01' },
    { name: '92', finalScore: 92 },
  );

  expect(topTastings.map((tasting) => tasting.name)).toEqual(['100', '92', 'Newer 88']);
});

describe('the entries behind a row', () => {
  const tastings = [
    buildTasting({ name: 'A', brand: 'Padrón' }),
    buildTasting({ name: 'B', brand: 'padron', pairing: 'rum', phases: buildPhases(5, 5, 9) }),
    buildTasting({ name: 'C', brand: 'Padrón', pairing: 'Rum', phases: buildPhases(10, 10, 7) }),
    buildTasting({ name: 'D', brand: 'Oliva', phases: buildPhases(8) }),
  ];

  test.each([
    ['brand', 'Padrón', ['C', 'B', 'A']],
    ['pairing', 'Rum', ['C']],
    ['third', 'first', ['B', 'C']],
    ['third', 'fourth', []],
    ['country', '', []],
  ])('%s "%s" are %j', (facet, value, expected) => {
    const actual = findMatchingTastings(tastings, facet, value).map((tasting) => tasting.name);

    expect(actual).toEqual(expected);
  });
});

test.each([
  ['country', 'IT', 'Italia'],
  ['colour', 'colorado-maduro', 'Colorado maduro'],
  ['third', 'final', 'Ultimo terzo'],
  ['flavour', 'leather', 'Cuoio'],
  ['pairing', ' rum XO', 'Rum XO'],
  ['colour', 'green', ''],
])('in Italian, %s "%s" is shown as "%s"', (facet, value, expected) => {
  expect(formatFacetValue(facet, value, buildFormatter('it-IT'))).toBe(expected);
});
