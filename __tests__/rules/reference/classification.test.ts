import { range, uniq } from 'es-toolkit';

import catalogue from '@/assets/catalogue.json';
import {
  calculateSizeRanges,
  formatSizeRanges,
  listCommonVitolas,
} from '@/services/catalogue/classification';
import { listVitolaEntries } from '@/services/catalogue/classificationEntries';

import { buildFormatter } from '../../support/builders';
import { buildCatalogueCigar } from '../../support/catalogueBuilders';

function buildCigars(count, overrides) {
  return range(count).map(() =>
    buildCatalogueCigar({ ringGauge: 50, lengthMm: 127, ...overrides }),
  );
}

test('size ranges ignore unknown dimensions', () => {
  const cigars = [
    buildCatalogueCigar({ ringGauge: 48, lengthMm: 120 }),
    buildCatalogueCigar({ ringGauge: 56, lengthMm: 140 }),
    buildCatalogueCigar({ ringGauge: 50, lengthMm: null }),
  ];

  expect(calculateSizeRanges(cigars)).toEqual({
    ringGauge: { min: 48, median: 50, max: 56 },
    lengthMm: { min: 120, median: 130, max: 140 },
  });
});

test('cigars without a known length have no size ranges', () => {
  expect(calculateSizeRanges(buildCigars(2, { lengthMm: null }))).toBeNull();
});

test.each([
  ['mm', '50 × 127–254\u00a0mm'],
  ['in', '50 × 5–10\u00a0in'],
] as const)('formats size ranges in %s', (lengthUnit, expected) => {
  const sizes = {
    ringGauge: { min: 50, median: 50, max: 50 },
    lengthMm: { min: 127, median: 150, max: 254 },
  };

  expect(formatSizeRanges(sizes, buildFormatter('en-GB', lengthUnit))).toBe(expected);
});

test('lists the vitolas of at least ten cigars, the most frequent first', () => {
  const cigars = [
    ...buildCigars(9, { vitola: 'Lancero' }),
    ...buildCigars(10, { vitola: 'Toro' }),
    ...buildCigars(11, { vitola: 'Robusto' }),
    ...buildCigars(12, { vitola: null }),
  ];

  expect(listCommonVitolas(cigars).map(({ name }) => name)).toEqual(['Robusto', 'Toro']);
});

test('a common vitola has the shape of most of its cigars', () => {
  const cigars = [
    ...buildCigars(2, { vitola: 'Belicoso', format: 'parejo' }),
    ...buildCigars(8, { vitola: 'Belicoso', format: 'torpedo' }),
  ];

  expect(listCommonVitolas(cigars)).toMatchObject([{ format: 'torpedo' }]);
});

test('the common sizes precede the Cuban factory names', () => {
  const entries = listVitolaEntries(catalogue, buildFormatter());

  expect(uniq(entries.map((entry) => entry.sectionLabel))).toEqual([
    'Common sizes · ring gauge × length',
    'Cuban factory names',
  ]);
});
