import { maxBy } from 'es-toolkit';

import { createSearchIndex } from '@/services/text/search';

import { countScoredPhases, PHASES } from './phases';
import type { Tasting } from './tasting';

export interface TastingFilter {
  query: string;
  isFavouritesOnly: boolean;
}

export const NO_TASTING_FILTER: TastingFilter = { query: '', isFavouritesOnly: false };

export const tastingSearchIndex = createSearchIndex<Tasting>((tasting) => {
  const notes = tasting.phases.map((note) => note.notes);
  return {
    name: `${tasting.brand} ${tasting.name}`,
    details: [tasting.vitola, tasting.pairing, tasting.overall, ...notes].join(' '),
  };
});

export function filterTastings(
  tastings: readonly Tasting[],
  { query, isFavouritesOnly }: TastingFilter,
): readonly Tasting[] {
  const matches = tastingSearchIndex.filterItems(tastings, query);
  return isFavouritesOnly ? matches.filter((tasting) => tasting.isFavourite) : matches;
}

/** The latest tasting of `today` that still has an unscored phase. */
export function findUnfinishedTasting(
  tastings: readonly Tasting[],
  today: string,
): Tasting | undefined {
  const unfinished = tastings.filter(
    (tasting) => tasting.tastedOn === today && countScoredPhases(tasting.phases) < PHASES.length,
  );
  return maxBy(unfinished, (tasting) => Date.parse(tasting.createdAt));
}
