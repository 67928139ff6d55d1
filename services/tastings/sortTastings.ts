import { partition } from 'es-toolkit';
import { z } from 'zod';

import type { SortField } from '@/services/records/sortOrder';
import { compareKeys, createSortKey } from '@/services/text/sortKey';

import type { Tasting } from './tasting';

export const SORT_FIELDS = ['date', 'name', 'brand', 'score'] as const;

export const tastingSortSchema = z.object({
  field: z.enum(SORT_FIELDS),
  direction: z.enum(['ascending', 'descending']),
});

export type TastingSort = z.infer<typeof tastingSortSchema>;

// Sorts before every character of a name, so that a shorter name comes first.
const KEY_SEPARATOR = '\0';

function getPrimaryKey(tasting: Tasting, field: SortField): string {
  switch (field) {
    case 'date':
      return tasting.tastedOn;
    case 'name':
      return createSortKey(tasting.name);
    case 'brand':
      return createSortKey(tasting.brand + KEY_SEPARATOR + tasting.name);
    case 'score':
      return String(tasting.finalScore ?? 0).padStart(3, '0');
  }
}

/** Ties go by date. By score, unscored tastings come last in both directions. */
export function sortTastings(
  tastings: readonly Tasting[],
  { field, direction }: TastingSort,
): Tasting[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const sorted = tastings
    .map((tasting) => ({
      tasting,
      key: [getPrimaryKey(tasting, field), tasting.tastedOn, tasting.createdAt].join(KEY_SEPARATOR),
    }))
    .sort((left, right) => sign * compareKeys(left.key, right.key))
    .map(({ tasting }) => tasting);
  if (field !== 'score') return sorted;

  const [scored, unscored] = partition(sorted, (tasting) => tasting.finalScore !== null);
  return [...scored, ...unscored];
}
