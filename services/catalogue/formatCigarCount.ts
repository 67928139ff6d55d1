import type { Formatter } from '@/services/locale/formatter';

export function formatCigarCount(count: number, { t, formatNumber }: Formatter): string {
  return t('cigar.count', { count, formattedCount: formatNumber(count) });
}
