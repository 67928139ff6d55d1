import { isSameCigar } from '@/services/catalogue/cigarIdentity';
import {
  indexLatestScores,
  listCigarTastings,
  selectChartedTastings,
} from '@/services/statistics/cigarHistory';

import { buildTasting } from '../../support/builders';
import { buildCatalogueCigar } from '../../support/catalogueBuilders';

test.each([
  [{ catalogueCigarId: 'd4' }, { catalogueCigarId: 'd4', name: 'D4 from the 2019 box' }, true],
  [{ catalogueCigarId: 'cu-d4' }, { catalogueCigarId: 'do-d4' }, false],
  [{ catalogueCigarId: 'd4' }, { brand: 'partagas' }, true],
  [{}, { brand: 'PARTAGAS', name: 'serie d  no. 4' }, true],
  [{}, { name: 'Serie D No. 5' }, false],
  [{ brand: 'La Flor', name: 'Fina' }, { brand: 'La', name: 'Flor Fina' }, false],
])('whether %j and %j are the same cigar is %s', (left, right, expected) => {
  expect(isSameCigar(buildTasting(left), buildTasting(right))).toBe(expected);
});

test('a cigar’s history has its own tastings, newest first', () => {
  const tastings = [
    buildTasting({ tastedOn: '2026-03-01' }),
    buildTasting({ tastedOn: '2026-12-01', name: 'Shorts' }),
    buildTasting({ tastedOn: '2026-09-01' }),
  ];

  const actual = listCigarTastings(tastings, tastings[0]).map((tasting) => tasting.tastedOn);

  expect(actual).toEqual(['2026-09-01', '2026-03-01']);
});

test.each([
  [undefined, ['newest', 'older']],
  ['oldest', ['oldest', 'newest']],
  ['unscored', ['newest', 'older']],
])('with tasting %s open, a chart of two series shows %j', (currentTastingId, expected) => {
  const history = [
    buildTasting({ id: 'newest', finalScore: 90 }),
    buildTasting({ id: 'unscored' }),
    buildTasting({ id: 'older', finalScore: 0 }),
    buildTasting({ id: 'oldest', finalScore: 80 }),
  ];

  const actual = selectChartedTastings(history, currentTastingId, 2).map((tasting) => tasting.id);

  expect(actual).toEqual(expected);
});

describe('the latest score', () => {
  const cigars = [buildCatalogueCigar({ id: 'd4' })];
  const tasting = { catalogueCigarId: 'd4', tastedOn: '2026-06-01', finalScore: 88 };

  test.each([
    ['ignores an earlier tasting', { tastedOn: '2026-05-01', finalScore: 95 }, 88],
    ['follows a later tasting, even one of 0', { tastedOn: '2026-07-01', finalScore: 0 }, 0],
    ['ignores a later unscored tasting', { tastedOn: '2026-07-01', finalScore: null }, 88],
    [
      'follows the later entry of one day',
      { createdAt: '2028-01-01T00:00:00.000Z', finalScore: 70 },
      70,
    ],
    [
      'follows a free-text tasting of the cigar',
      { catalogueCigarId: null, brand: 'partagas', tastedOn: '2026-07-01', finalScore: 75 },
      75,
    ],
  ])('%s', (_, other, expected) => {
    const tastings = [buildTasting({ ...tasting, ...other }), buildTasting(tasting)];

    expect([...indexLatestScores(tastings, cigars)]).toEqual([['d4', expected]]);
  });
});
