import { minBy, orderBy, sum } from 'es-toolkit';

import { getPhaseNote, THIRDS } from '@/services/tastings/phases';
import { sortTastings } from '@/services/tastings/sortTastings';
import type { Tasting } from '@/services/tastings/tasting';
import { createGroupKey } from '@/services/text/groupKey';

import { groupByFacet, isCountFacet, type CountFacet, type Facet, type ScoreFacet } from './facets';
import { calculateJournalTotals, type JournalTotals } from './journalTotals';
import { calculateAverageScore, isScored, selectBestScored, selectHighestScored } from './scores';

const TOP_TASTING_COUNT = 3;

export interface FacetRow {
  value: string;
  /** An average final score, an average phase score or, for a `CountFacet`, `tastingCount`. */
  figure: number;
  /** Unscored tastings included. */
  tastingCount: number;
}

export interface TasteProfile extends JournalTotals {
  rows: Record<Facet, FacetRow[]>;
  /** Describes the tastings that the rows of a `CountFacet` are counted among. */
  bestScored: { count: number; minScore: number | null };
  topTastings: Tasting[];
}

function sortRows(rows: readonly FacetRow[]): FacetRow[] {
  return orderBy(
    rows,
    ['figure', 'tastingCount', (row) => createGroupKey(row.value)],
    ['desc', 'desc', 'asc'],
  );
}

function listScoreRows(tastings: readonly Tasting[], facet: ScoreFacet): FacetRow[] {
  const rows = [...groupByFacet(tastings, facet).values()]
    .filter((group) => group.tastings.some(isScored))
    .map((group) => ({
      value: group.value,
      figure: calculateAverageScore(group.tastings.filter(isScored)),
      tastingCount: group.tastings.length,
    }));
  return sortRows(rows);
}

function listCountRows(tastings: readonly Tasting[], facet: CountFacet): FacetRow[] {
  const rows = [...groupByFacet(tastings, facet).values()].map((group) => ({
    value: group.value,
    figure: group.tastings.length,
    tastingCount: group.tastings.length,
  }));
  return sortRows(rows);
}

/** In smoking order, with one decimal. */
function listThirdRows(tastings: readonly Tasting[]): FacetRow[] {
  return THIRDS.flatMap((third) => {
    const scores = tastings
      .map(({ phases }) => getPhaseNote(phases, third).score)
      .filter((score) => score !== null);
    if (scores.length === 0) return [];
    const figure = Math.round((10 * sum(scores)) / scores.length) / 10;
    return [{ value: third, figure, tastingCount: scores.length }];
  });
}

/** Unscored tastings count in totals and never in averages. */
export function calculateTasteProfile(tastings: readonly Tasting[]): TasteProfile {
  const scored = tastings.filter(isScored);
  const bestScored = selectBestScored(scored);
  const topTastings = sortTastings(selectHighestScored(scored, TOP_TASTING_COUNT), {
    field: 'score',
    direction: 'descending',
  });

  return {
    ...calculateJournalTotals(tastings),
    rows: {
      country: listScoreRows(tastings, 'country'),
      colour: listScoreRows(tastings, 'colour'),
      vitola: listScoreRows(tastings, 'vitola'),
      brand: listScoreRows(tastings, 'brand'),
      third: listThirdRows(scored),
      flavour: listCountRows(bestScored, 'flavour'),
      pairing: listCountRows(bestScored, 'pairing'),
    },
    bestScored: {
      count: bestScored.length,
      minScore: minBy(bestScored, (tasting) => tasting.finalScore)?.finalScore ?? null,
    },
    topTastings: topTastings.slice(0, TOP_TASTING_COUNT),
  };
}

/** An average says something only beside another, whereas a single count stands on its own. */
export function canChartFacet(profile: TasteProfile, facet: Facet): boolean {
  return profile.rows[facet].length >= (isCountFacet(facet) ? 1 : 2);
}
