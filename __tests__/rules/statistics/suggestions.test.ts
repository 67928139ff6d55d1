import { range } from 'es-toolkit';

import { describeReason } from '@/services/statistics/statisticsText';
import { suggestCigars } from '@/services/statistics/suggestions';

import { buildFormatter, buildTasting } from '../../support/builders';
import { buildCatalogueCigar } from '../../support/catalogueBuilders';

const DARK_NICARAGUAN = { country: 'NI', colour: 'maduro' };
const LIGHT_DOMINICAN = { country: 'DO', colour: 'claro' };
const PREMIUM_USER = { isPremium: true };

function buildTastings(count, overrides) {
  return range(count).map(() => buildTasting(overrides));
}

/** Each cigar is of its own brand unless `overrides` sets one. */
function buildCigars(ids, overrides) {
  return ids.map((id) => buildCatalogueCigar({ id, brand: id, name: id, ...overrides }));
}

function listSuggestedIds(tastings, cigars) {
  return suggestCigars(tastings, cigars, PREMIUM_USER).map(({ cigar }) => cigar.id);
}

describe('ranking', () => {
  const cigars = [
    ...buildCigars(['light'], LIGHT_DOMINICAN),
    ...buildCigars(['dark'], DARK_NICARAGUAN),
    ...buildCigars(['unrelated'], { country: 'HN' }),
  ];

  test.each([
    { count: 1, score: 100, expected: ['dark', 'light'] },
    { count: 10, score: 79, expected: ['dark', 'light'] },
    { count: 3, score: 92, expected: ['light', 'dark'] },
    { count: 1, score: 70, expected: ['dark', 'light'] },
    { count: 20, score: 69, expected: ['dark'] },
    { count: 20, score: null, expected: ['dark'] },
  ])('ten dark at 80 and $count light at $score give $expected', ({ count, score, expected }) => {
    const tastings = [
      ...buildTastings(10, { ...DARK_NICARAGUAN, finalScore: 80 }),
      ...buildTastings(count, { ...LIGHT_DOMINICAN, finalScore: score }),
    ];

    expect(listSuggestedIds(tastings, cigars)).toEqual(expected);
  });

  test('a single 100 ranks below ten tastings at the lowest liked score', () => {
    const tastings = [
      ...buildTastings(10, { ...DARK_NICARAGUAN, finalScore: 70 }),
      buildTasting({ ...LIGHT_DOMINICAN, finalScore: 100 }),
    ];

    expect(listSuggestedIds(tastings, cigars)).toEqual(['dark', 'light']);
  });

  test('an empty journal gives no suggestions', () => {
    expect(listSuggestedIds([], cigars)).toEqual([]);
  });
});

describe('selection', () => {
  const likedTasting = buildTasting({
    ...DARK_NICARAGUAN,
    brand: 'Padrón',
    vitola: 'Toro',
    finalScore: 92,
  });

  test('stops at five, with at most two for each reason', () => {
    const cigars = buildCigars([...'abcdefg'], { ...DARK_NICARAGUAN, vitola: 'Toro' });

    const actual = suggestCigars([likedTasting], cigars, PREMIUM_USER).map(
      ({ reason }) => reason.trait,
    );

    expect(actual).toEqual(['style', 'style', 'country', 'country', 'vitola']);
  });

  test('takes one cigar of a brand: the one that shares the most liked traits', () => {
    const cigars = [
      ...buildCigars(['corona'], { ...DARK_NICARAGUAN, brand: 'Oliva', vitola: 'Corona' }),
      ...buildCigars(['toro'], { ...DARK_NICARAGUAN, brand: 'Oliva', vitola: 'Toro' }),
    ];

    expect(listSuggestedIds([likedTasting], cigars)).toEqual(['toro']);
  });

  test('does not take a brand for its namesake in another country', () => {
    const tastings = [buildTasting({ brand: 'Partagás', country: 'CU', finalScore: 95 })];
    const cigars = buildCigars(['namesake'], { brand: 'Partagás', country: 'DO' });

    expect(listSuggestedIds(tastings, cigars)).toEqual([]);
  });

  test('puts a disliked brand after an unknown one', () => {
    const tastings = [likedTasting, buildTasting({ brand: 'disliked', finalScore: 40 })];
    const cigars = buildCigars(['disliked', 'unknown'], DARK_NICARAGUAN);

    expect(listSuggestedIds(tastings, cigars)).toEqual(['unknown', 'disliked']);
  });

  test.each([
    ['its catalogue id', { catalogueCigarId: 'Añejo' }],
    ['its brand and name as free text', { brand: 'ANEJO', name: 'anejo' }],
  ])('omits a cigar that an unscored tasting names by %s', (_, overrides) => {
    const cigars = buildCigars(['Añejo', 'untasted'], DARK_NICARAGUAN);

    expect(listSuggestedIds([likedTasting, buildTasting(overrides)], cigars)).toEqual(['untasted']);
  });
});

test.each([
  { country: 'CU', isPremium: false, expected: ['country', 'country'] },
  { country: 'CU', isPremium: true, expected: ['style', 'style', 'country', 'country', 'vitola'] },
  { country: 'NI', isPremium: false, expected: ['style', 'style', 'country', 'country', 'vitola'] },
])(
  'reasons name no locked detail for country=$country, isPremium=$isPremium',
  ({ country, isPremium, expected }) => {
    const traits = { country, colour: 'maduro', vitola: 'Toro' };
    const tastings = [buildTasting({ ...traits, finalScore: 92 })];

    const suggestions = suggestCigars(tastings, buildCigars([...'abcde'], traits), { isPremium });

    expect(suggestions.map(({ reason }) => reason.trait)).toEqual(expected);
  },
);

test.each([
  ['en-GB', 1, { brand: 'padron' }, 'You gave 91 to a cigar by Padrón.'],
  [
    'en-GB',
    6,
    { country: 'NI', colour: 'oscuro' },
    'You gave cigars of this origin with a dark wrapper an average of 91 in 6 tastings.',
  ],
  ['en-GB', 2, { country: 'NI' }, 'You gave this origin an average of 91 in 2 tastings.'],
  ['en-GB', 3, { vitola: 'toro' }, 'You gave the Toro vitola an average of 91 in 3 tastings.'],
  [
    'it-IT',
    6,
    DARK_NICARAGUAN,
    'Ai sigari di questa origine con fascia scura hai dato in media 91, su 6 degustazioni.',
  ],
])(
  'in %s, the reason for %i tastings of %j is one sentence',
  (localeTag, count, traits, expected) => {
    const cigar = buildCatalogueCigar({
      ...DARK_NICARAGUAN,
      brand: 'Padrón',
      name: '4000',
      vitola: 'Toro',
    });
    const tastings = buildTastings(count, { ...traits, finalScore: 91 });

    const [suggestion] = suggestCigars(tastings, [cigar], PREMIUM_USER);

    expect(describeReason(suggestion, buildFormatter(localeTag))).toBe(expected);
  },
);
