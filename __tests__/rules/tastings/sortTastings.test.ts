import { selectSortField } from '@/services/records/sortOrder';
import { sortTastings } from '@/services/tastings/sortTastings';

import { buildTasting } from '../../support/builders';

test.each([
  {
    rule: 'ignores case and accents',
    field: 'name',
    key: 'name',
    direction: 'ascending',
    values: ['Zino', 'cohiba', 'Épicure', 'Ashton'],
    expected: ['Ashton', 'cohiba', 'Épicure', 'Zino'],
  },
  {
    rule: 'compares numbers by value',
    field: 'name',
    key: 'name',
    direction: 'ascending',
    values: ['No. 10', 'No. 2'],
    expected: ['No. 2', 'No. 10'],
  },
  {
    rule: 'can be reversed',
    field: 'brand',
    key: 'brand',
    direction: 'descending',
    values: ['Oliva', 'Padrón', 'AVO'],
    expected: ['Padrón', 'Oliva', 'AVO'],
  },
  {
    rule: 'puts the latest first',
    field: 'date',
    key: 'tastedOn',
    direction: 'descending',
    values: ['2026-12-31', '2027-01-02'],
    expected: ['2027-01-02', '2026-12-31'],
  },
  {
    rule: 'puts the unscored last when descending',
    field: 'score',
    key: 'finalScore',
    direction: 'descending',
    values: [80, null, 100, 0],
    expected: [100, 80, 0, null],
  },
  {
    rule: 'puts the unscored last when ascending',
    field: 'score',
    key: 'finalScore',
    direction: 'ascending',
    values: [80, null, 100, 0],
    expected: [0, 80, 100, null],
  },
] as const)('sorting by $field $rule', ({ field, key, direction, values, expected }) => {
  const tastings = values.map((value) => buildTasting({ [key]: value }));

  const actual = sortTastings(tastings, { field, direction }).map((tasting) => tasting[key]);

  expect(actual).toEqual(expected);
});

test.each([
  ['date', 'ascending'],
  ['name', 'ascending'],
  ['score', 'descending'],
] as const)('selecting %s after the newest-first sort gives %s order', (field, direction) => {
  const actual = selectSortField({ field: 'date', direction: 'descending' }, field);

  expect(actual).toEqual({ field, direction });
});
