import { groupBy, sortBy } from 'es-toolkit';

import type { CatalogueCigar, Ranking } from '@/services/api/schema.gen';

export interface RankedCigar extends Ranking {
  cigar: CatalogueCigar;
}

interface GroupedRankings {
  winners: RankedCigar[];
  /** One for each publication with a known rank besides its winner, sorted by rank. */
  selections: { publication: string; rankedCigars: RankedCigar[] }[];
}

export function groupRankings(
  rankings: readonly Ranking[],
  findCigar: (cigarId: string) => CatalogueCigar | undefined,
): GroupedRankings {
  const rankedCigars = sortBy(rankings, ['rank']).flatMap((ranking) => {
    const cigar = findCigar(ranking.cigarId);
    return cigar ? [{ ...ranking, cigar }] : [];
  });

  return {
    winners: rankedCigars.filter(({ rank }) => rank === 1),
    selections: Object.entries(groupBy(rankedCigars, ({ publication }) => publication))
      .filter(([, group]) => group.some(({ rank }) => rank > 1))
      .map(([publication, group]) => ({ publication, rankedCigars: group })),
  };
}
