import { FAKE_NOW } from '@/dev/fakes/fakeServices';
import { listItemSearchIndex, sortListItems } from '@/services/lists/findListItems';
import { calculateHumidorTotals } from '@/services/lists/humidorTotals';
import {
  createListItemFormSchema,
  pickChangedFields,
  toListItemFormValues,
} from '@/services/lists/listItemForm';
import { describeDateAdded, describePriceAndNotes } from '@/services/lists/listItemText';
import { calculateRestDuration } from '@/services/lists/restDuration';

import { buildFormatter, buildListItem } from '../../support/builders';

const formatter = buildFormatter();

test.each([
  ['2027-01-09', 0, 'days'],
  ['2027-01-08', 0, 'days'],
  ['2027-01-07', 1, 'days'],
  ['2026-12-26', 13, 'days'],
  ['2026-12-25', 2, 'weeks'],
  ['2026-11-09', 8, 'weeks'],
  ['2026-11-08', 2, 'months'],
  ['2025-11-02', 14, 'months'],
  ['2024-01-09', 35, 'months'],
  ['2024-01-08', 3, 'years'],
])('on 8 January 2027, a cigar added on %s has rested %i %s', (addedOn, count, unit) => {
  expect(calculateRestDuration(addedOn, FAKE_NOW)).toEqual({ count, unit });
});

describe('captions', () => {
  test.each([
    ['en-GB', { addedOn: '2025-11-02' }, 'Added 2 Nov 2025 · 14 months'],
    ['en-GB', { addedOn: '2027-01-08' }, 'Added today'],
    ['en-GB', { addedOn: '2025-11-02', list: 'toTry' }, 'Added 2 Nov 2025'],
    ['en-GB', { addedOn: '2025-11-02', quantity: 0 }, 'Added 2 Nov 2025'],
    ['it-IT', { addedOn: '2027-01-07' }, 'Aggiunto: 7 gen 2027 · 1 giorno'],
  ])('in %s, the date of %j reads "%s"', (localeTag, overrides, expected) => {
    const actual = describeDateAdded(buildListItem(overrides), FAKE_NOW, buildFormatter(localeTag));

    expect(actual).toBe(expected);
  });

  test.each([
    [{}, ''],
    [{ priceCents: 0 }, '€0.00 each'],
    [{ priceCents: 2200, notes: 'Rome\n\nBox 12' }, '€22.00 each · Rome · Box 12'],
  ])('the price and notes of %j read "%s"', (overrides, expected) => {
    expect(describePriceAndNotes(buildListItem(overrides), formatter)).toBe(expected);
  });
});

describe('humidor totals', () => {
  test('each currency has its own amount', () => {
    const actual = calculateHumidorTotals([
      buildListItem({ quantity: 2, priceCents: 1450, currency: 'USD' }),
      buildListItem({ quantity: 3, priceCents: 2200 }),
      buildListItem({ quantity: 1, priceCents: 370 }),
      buildListItem({ quantity: 10, currency: 'CHF' }),
    ]);

    expect(actual).toMatchObject({
      cigarCount: 16,
      pricedCigarCount: 6,
      amountsPaid: [
        { currency: 'EUR', cents: 6970 },
        { currency: 'USD', cents: 2900 },
      ],
    });
  });

  test('rows with none left count for nothing', () => {
    const actual = calculateHumidorTotals([
      buildListItem({ label: 'Shorts', quantity: 0, addedOn: '2020-01-01', priceCents: 900 }),
      buildListItem({ addedOn: '2026-12-01' }),
      buildListItem({ addedOn: '2026-06-09' }),
    ]);

    expect(actual).toMatchObject({ kindCount: 1, oldestAddedOn: '2026-06-09', amountsPaid: [] });
  });

  test.each([
    ['a linked row and its free-text twin', [{ catalogueCigarId: 'd4' }, { brand: 'partagas' }], 1],
    [
      'one name with two catalogue ids',
      [{ catalogueCigarId: 'cu' }, { catalogueCigarId: 'do' }],
      2,
    ],
    ['two free-text names', [{ label: 'Shorts' }, { label: 'Lusitanias' }], 2],
  ])('the kinds in %s', (_, rows, expected) => {
    expect(calculateHumidorTotals(rows.map(buildListItem)).kindCount).toBe(expected);
  });
});

describe('sorting and searching', () => {
  const items = [
    buildListItem({ label: 'No. 10', addedOn: '2026-06-09' }),
    buildListItem({ label: 'Añejo', addedOn: '2026-08-01', quantity: 0 }),
    buildListItem({ label: 'Shorts', addedOn: '2025-11-02', notes: 'Box TUA MAY 24' }),
    buildListItem({ label: 'No. 2', addedOn: '2026-06-09', brand: 'Montecristo' }),
    buildListItem({ label: 'épicure', addedOn: '2026-01-18' }),
  ];

  test.each([
    ['date', 'ascending', ['Shorts', 'épicure', 'No. 2', 'No. 10', 'Añejo']],
    ['date', 'descending', ['No. 10', 'No. 2', 'épicure', 'Shorts', 'Añejo']],
    ['name', 'ascending', ['épicure', 'No. 2', 'No. 10', 'Shorts', 'Añejo']],
    ['name', 'descending', ['Shorts', 'No. 10', 'No. 2', 'épicure', 'Añejo']],
    ['brand', 'ascending', ['No. 2', 'épicure', 'No. 10', 'Shorts', 'Añejo']],
  ])('by %s, %s, ends with the row that has none left', (field, direction, expected) => {
    const actual = sortListItems(items, { field, direction }).map((item) => item.label);

    expect(actual).toEqual(expected);
  });

  test.each([
    ['ANEJO partagas', ['Añejo']],
    ['tua may', ['Shorts']],
  ])('"%s" finds %j', (query, expected) => {
    const actual = listItemSearchIndex.filterItems(items, query).map((item) => item.label);

    expect(actual).toEqual(expected);
  });
});

describe('the form', () => {
  function parseValues(values) {
    const schema = createListItemFormSchema(formatter.t, 'humidor', 1, () => FAKE_NOW);
    return schema.safeParse({ ...toListItemFormValues(buildListItem(), formatter), ...values });
  }

  test.each([
    [{ quantity: ' 025 ' }, { quantity: 25 }],
    [{ price: '12,50' }, { priceCents: 1250 }],
    [
      { label: ' Shorts ', brand: '' },
      { label: 'Shorts', brand: '' },
    ],
  ])('accepts %j', (values, expected) => {
    expect(parseValues(values).data).toMatchObject(expected);
  });

  test.each([
    [{ label: ' ' }, 'Enter the cigar’s name.'],
    [{ quantity: '' }, 'Enter a whole number from 1 to 9999.'],
    [{ quantity: '0' }, 'Enter a whole number from 1 to 9999.'],
    [{ quantity: '1,5' }, 'Enter a whole number from 1 to 9999.'],
    [{ quantity: '10000' }, 'Enter a whole number from 1 to 9999.'],
    [{ addedOn: '2027-01-09' }, 'The date can’t be in the future.'],
    [{ notes: 'a'.repeat(5001) }, 'Use at most 5000 characters.'],
  ])('rejects case %# with one message', (values, expected) => {
    expect(parseValues(values).error.issues.map((issue) => issue.message)).toEqual([expected]);
  });

  test('an edit saves only the fields that changed', () => {
    const actual = pickChangedFields(buildListItem(), parseValues({ notes: 'Top shelf' }).data);

    expect(actual).toEqual({ notes: 'Top shelf' });
  });
});
