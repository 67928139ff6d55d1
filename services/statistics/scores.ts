import { meanBy } from 'es-toolkit';

import type { Tasting } from '@/services/tastings/tasting';

export type ScoredTasting = Tasting & { finalScore: number };

export function isScored(tasting: Tasting): tasting is ScoredTasting {
  return tasting.finalScore !== null;
}

/** Rounded to a whole number. `tastings` must not be empty. */
export function calculateAverageScore(tastings: readonly ScoredTasting[]): number {
  return Math.round(meanBy(tastings, (tasting) => tasting.finalScore));
}

/** The `count` highest-scored tastings and those that tie with them, in their original order. */
export function selectHighestScored(
  tastings: readonly ScoredTasting[],
  count: number,
): ScoredTasting[] {
  // A typed array sorts without calling a comparator, which is much faster without a JIT.
  const ascendingScores = new Uint8Array(tastings.map((tasting) => tasting.finalScore)).sort();
  const minScore = ascendingScores[tastings.length - count] ?? 0;
  return tastings.filter((tasting) => tasting.finalScore >= minScore);
}

/** The top third by score, rounded up, with ties. */
export function selectBestScored(tastings: readonly ScoredTasting[]): ScoredTasting[] {
  return selectHighestScored(tastings, Math.ceil(tastings.length / 3));
}
