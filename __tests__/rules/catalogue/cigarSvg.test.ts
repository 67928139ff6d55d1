import catalogue from '@/assets/catalogue.json';
import { createCigarSvg } from '@/services/illustration/cigarSvg';

import { buildTasting } from '../../support/builders';

test.each([
  { lengthMm: 124, rulerUnit: 'mm', expected: ['0', '20', '40', '60', '80', '100', '120'] },
  { lengthMm: 152, rulerUnit: 'in', expected: ['0', '1', '2', '3', '4', '5', '6'] },
  { lengthMm: null, rulerUnit: 'mm', expected: [] },
] as const)(
  'a length of $lengthMm has the ruler $expected in $rulerUnit',
  ({ lengthMm, rulerUnit, expected }) => {
    const { markup } = createCigarSvg(buildTasting({ lengthMm }), 'id', { rulerUnit });

    expect(markup.match(/\d+(?=<\/text>)/g) ?? []).toEqual(expected);
  },
);

test('every catalogue cigar is drawn with finite coordinates', () => {
  const brokenCigars = catalogue.cigars.filter((cigar) =>
    /NaN|Infinity|undefined/.test(createCigarSvg(cigar, 'id', {}).markup),
  );

  expect(brokenCigars).toEqual([]);
});

test('the user’s text never reaches the markup', () => {
  const { markup } = createCigarSvg(
    buildTasting({ brand: '<script>', format: '<script>' }),
    'id',
    {},
  );

  expect(markup).not.toContain('script');
});
