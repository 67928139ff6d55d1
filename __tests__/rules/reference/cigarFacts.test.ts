import { listCigarFacts, listItalianPriceFacts } from '@/services/catalogue/cigarFacts';

import { buildFormatter } from '../../support/builders';
import { buildCatalogueCigar } from '../../support/catalogueBuilders';

const formatter = buildFormatter();

test('omits unknown facts', () => {
  const expected = [{ label: 'Format', value: 'Parejo' }];

  expect(listCigarFacts(buildCatalogueCigar(), formatter)).toEqual(expected);
});

test.each([
  [{ ringGauge: 52 }, 'Ring gauge', '52 · 20.6\u00a0mm'],
  [{ lengthMm: 152 }, 'Length', '152\u00a0mm · 6\u00a0in'],
  [{ wrapperVariety: 'Habano', wrapperCountry: 'EC' }, 'Wrapper', 'Habano · Ecuador'],
  [{ wrapperCountry: 'CU' }, 'Wrapper', 'Cuba'],
  [{ factoryVitola: 'Marevas' }, 'Factory vitola', 'Marevas'],
  [{ maturationMonths: 12 }, 'Maturation', '12 months'],
])('lists %j as %s: %s', (facts, label, value) => {
  expect(listCigarFacts(buildCatalogueCigar(facts), formatter)).toContainEqual({ label, value });
});

test('gives the length in the user’s unit first', () => {
  const actual = listCigarFacts(
    buildCatalogueCigar({ lengthMm: 127 }),
    buildFormatter('en-US', 'in'),
  );

  expect(actual).toContainEqual({ label: 'Length', value: '5\u00a0in · 127\u00a0mm' });
});

test.each([
  [
    3,
    2000,
    [
      { label: 'Pack of 3', value: '€20.00' },
      { label: 'Per cigar', value: '€6.67' },
    ],
  ],
  [1, 750, [{ label: 'Single cigar', value: '€7.50' }]],
  [null, null, []],
])(
  'lists the prices of italyPackSize=%s at %s cents',
  (italyPackSize, italyPackPriceCents, expected) => {
    const cigar = buildCatalogueCigar({ italyPackSize, italyPackPriceCents });

    expect(listItalianPriceFacts(cigar, formatter)).toEqual(expected);
  },
);
