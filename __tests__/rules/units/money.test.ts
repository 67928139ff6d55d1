import { calculateUnitPriceCents, parsePriceCents } from '@/services/units/money';

// The cases that the server shares are in sharedCases.test.ts.
test.each([
  [' 12,50 € ', 1250],
  [',5', 50],
  ['12.', 1200],
  ['1 234,50', 123450],
  ['€', null],
  ['.', null],
  ['1e3', null],
])('parses the price %j as %j cents', (text, expected) => {
  expect(parsePriceCents(text)).toBe(expected);
});

test.each([
  [55000, 25, 2200],
  [1000, 3, 333],
  [1001, 2, 501],
])(
  'a pack price of %i cents for %i cigars is %i cents each',
  (packPriceCents, packSize, expected) => {
    expect(calculateUnitPriceCents(packPriceCents, packSize)).toBe(expected);
  },
);
