import catalogue from '@/assets/catalogue.json';
import { FAKE_NOW } from '@/dev/fakes/fakeServices';
import { createEntryFormSchema, toDetailFormValues } from '@/services/tastings/entryForm';
import { copyCatalogueDetails } from '@/services/tastings/prefill';

import { buildEntryFields, buildFormatter } from '../../support/builders';

const formatter = buildFormatter();
const schemas = {
  mm: createEntryFormSchema(formatter, 'mm', () => FAKE_NOW),
  in: createEntryFormSchema(formatter, 'in', () => FAKE_NOW),
};
const validValues = toDetailFormValues(buildEntryFields(), 'mm', formatter);

test.each([
  [{ name: '  ' }, 'Enter the cigar’s name.'],
  [{ name: 'a'.repeat(81) }, 'Use at most 80 characters.'],
  [{ brand: '' }, 'Enter the brand.'],
  [{ tastedOn: '2027-01-09' }, 'The date can’t be in the future.'],
  [{ price: '-4' }, 'The price can’t be negative.'],
  [{ price: '1,2,3' }, 'Enter a price with at most two decimals, such as 12.50.'],
  [{ price: '10000000' }, 'The price must be below 10 million.'],
  [{ ringGauge: '50,5' }, 'Enter a whole number from 10 to 120.'],
  [{ length: '5' }, 'Enter a length from 20 to 600.'],
])('rejects %j', (changes, expected) => {
  const { error } = schemas.mm.safeParse({ ...validValues, ...changes });

  expect(error?.issues.map((issue) => issue.message)).toEqual([expected]);
});

test.each([
  [{ name: ' Shorts\0 ' }, { name: 'Shorts' }],
  [{ tastedOn: '2027-01-08' }, { tastedOn: '2027-01-08' }],
  [{ price: '' }, { priceCents: null }],
  [{ price: '12,50' }, { priceCents: 1250 }],
  [{ length: '123,8' }, { lengthMm: 124 }],
])('reads %j as %j', (changes, expected) => {
  expect(schemas.mm.parse({ ...validValues, ...changes })).toMatchObject(expected);
});

test.each(['mm', 'in'] as const)(
  'every catalogue prefill is saved unchanged in %s',
  (lengthUnit) => {
    const expected = catalogue.cigars.map((cigar) => copyCatalogueDetails(cigar, 'USD'));

    const actual = expected.map((details) =>
      schemas[lengthUnit].parse({
        ...validValues,
        ...toDetailFormValues(details, lengthUnit, formatter),
      }),
    );

    expect(actual).toMatchObject(expected);
  },
);
