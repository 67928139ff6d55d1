import type { Tasting } from '@/services/tastings/tasting';
import { createGroupKey } from '@/services/text/groupKey';

import { calculateAverageScore, isScored } from './scores';

export interface JournalTotals {
  tastingCount: number;
  brandCount: number;
  averageScore: number | null;
}

export function calculateJournalTotals(tastings: readonly Tasting[]): JournalTotals {
  const scored = tastings.filter(isScored);
  return {
    tastingCount: tastings.length,
    brandCount: new Set(tastings.map((tasting) => createGroupKey(tasting.brand))).size,
    averageScore: scored.length === 0 ? null : calculateAverageScore(scored),
  };
}
