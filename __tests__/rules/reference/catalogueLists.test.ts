import { listBrandCigars, listCountryBrands, listMainVitolas } from '@/services/catalogue/origins';
import { filterPriceRows } from '@/services/catalogue/prices';
import { groupRankings } from '@/services/catalogue/rankings';
import { calculateFrameLengthMm } from '@/services/illustration/commonScale';

import { buildCatalogueCigar } from '../../support/catalogueBuilders';

describe('brands', () => {
  test('a brand name that exists in two countries keeps its cigars apart', () => {
    const brands = [
      { id: 'cu-montecristo', name: 'Montecristo', country: 'CU', history: { en: '' } },
      { id: 'do-montecristo', name: 'Montecristo', country: 'DO', history: { en: '' } },
    ];
    const cigars = [
      buildCatalogueCigar({ brandId: 'cu-montecristo', name: 'No. 4' }),
      buildCatalogueCigar({ brandId: 'do-montecristo', name: 'White Toro' }),
    ];

    const actual = listCountryBrands({ brands, cigars }, 'DO');

    expect(actual).toMatchObject([{ id: 'do-montecristo', cigars: [{ name: 'White Toro' }] }]);
  });

  test('sorts a brand’s cigars in natural order', () => {
    const cigars = ['No. 10', 'No. 2', 'Épicure'].map((name) =>
      buildCatalogueCigar({ name, brandId: 'ni-padron' }),
    );

    const actual = listBrandCigars(cigars, 'ni-padron').map(({ name }) => name);

    expect(actual).toEqual(['Épicure', 'No. 2', 'No. 10']);
  });

  test('the main vitolas are the two most frequent', () => {
    const vitolas = [null, null, 'Lancero', 'Corona', 'Corona', 'Toro', 'Toro', 'Toro'];

    const actual = listMainVitolas(vitolas.map((vitola) => buildCatalogueCigar({ vitola })));

    expect(actual).toEqual(['Toro', 'Corona']);
  });

  test.each([
    [[127, 194, null], 194],
    [[76], 150],
    [[], 150],
  ])('lengths of %j share a frame of %i mm', (lengths, expected) => {
    const cigars = lengths.map((lengthMm) => buildCatalogueCigar({ lengthMm }));

    expect(calculateFrameLengthMm(cigars)).toBe(expected);
  });
});

describe('prices', () => {
  const pack = { packSize: 10, packPriceCents: 1000, isTuscan: false };
  const rows = [
    { ...pack, admCode: '1', category: 'cigar', name: 'Partagás Serie D N.4' },
    { ...pack, admCode: '2', category: 'cigarillo', name: 'Partagás Mini' },
    { ...pack, admCode: '3', category: 'cigar', name: 'Toscano Antico' },
  ] as const;

  test.each([
    ['', null, ['1', '2', '3']],
    ['PARTAGAS', null, ['1', '2']],
    ['no. 4 partagas', null, ['1']],
    ['partagas', 'cigarillo', ['2']],
    ['antico', 'cigarillo', []],
  ] as const)('query=%j with category=%s matches %j', (query, category, expected) => {
    const actual = filterPriceRows(rows, { query, category }).map((row) => row.admCode);

    expect(actual).toEqual(expected);
  });
});

describe('rankings', () => {
  const rankings = [
    { publication: 'First magazine', rank: 10, cigarId: 'a', score: null },
    { publication: 'First magazine', rank: 1, cigarId: 'b', score: null },
    { publication: 'First magazine', rank: 3, cigarId: 'c', score: null },
    { publication: 'Second magazine', rank: 1, cigarId: 'd', score: null },
  ];
  const findCigar = (id) => buildCatalogueCigar({ id });

  test('each publication has its winner', () => {
    const { winners } = groupRankings(rankings, findCigar);

    expect(winners.map(({ cigar }) => cigar.id)).toEqual(['b', 'd']);
  });

  test('only a publication with further ranks has a selection, in rank order', () => {
    const { selections } = groupRankings(rankings, findCigar);

    expect(selections).toMatchObject([
      { publication: 'First magazine', rankedCigars: [{ rank: 1 }, { rank: 3 }, { rank: 10 }] },
    ]);
  });
});
