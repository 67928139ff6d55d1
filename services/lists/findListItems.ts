import { orderBy } from 'es-toolkit';

import type { SortOrder } from '@/services/records/sortOrder';
import { createSearchIndex } from '@/services/text/search';
import { sortByText } from '@/services/text/sortKey';

import { isOutOfStock, type ListItem } from './listItem';

export const LIST_SORT_FIELDS = ['date', 'name', 'brand'] as const;

export type ListSortOrder = SortOrder<(typeof LIST_SORT_FIELDS)[number]>;

const PROPERTIES_BY_SORT_FIELD = { date: 'addedOn', name: 'label', brand: 'brand' } as const;

export const listItemSearchIndex = createSearchIndex<ListItem>((item) => ({
  name: `${item.brand} ${item.label}`,
  details: item.notes,
}));

/** Ties go by name. Rows with none left come last in both directions. */
export function sortListItems(
  items: readonly ListItem[],
  { field, direction }: ListSortOrder,
): ListItem[] {
  const byName = sortByText(items, (item) => item.label);
  const sorted = sortByText(byName, (item) => item[PROPERTIES_BY_SORT_FIELD[field]]);
  if (direction === 'descending') sorted.reverse();
  return orderBy(sorted, [isOutOfStock], ['asc']);
}
