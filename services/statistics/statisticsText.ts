import { joinCaption, type Formatter } from '@/services/locale/formatter';
import type { Tasting } from '@/services/tastings/tasting';

import { calculateAverageScore, isScored } from './scores';

export function formatTastingCount(count: number, { t, formatNumber }: Formatter): string {
  return t('statistics.tastingCount', { count, formattedCount: formatNumber(count) });
}

/** "3 tastings · average 88", or the count alone if none is scored. */
export function describeTastings(tastings: readonly Tasting[], formatter: Formatter): string {
  const scored = tastings.filter(isScored);
  return joinCaption(
    formatTastingCount(tastings.length, formatter),
    scored.length > 0 &&
      formatter.t('statistics.averageScore', { score: calculateAverageScore(scored) }),
  );
}
