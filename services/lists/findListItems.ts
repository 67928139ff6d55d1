import { orderBy } from 'es-toolkit';

import { createSearchIndex } from '@/services/text/search';
import { sortByText } from '@/services/text/sortKey';

import { isOutOfStock, type ListItem } from './listItem';

export const LIST_SORT_ORDERS = ['oldest', 'newest', 'name'] as const;

export type ListSortOrder = (typeof LIST_SORT_ORDERS)[number];

export const listItemSearchIndex = createSearchIndex<ListItem>((item) => ({
  name: `${item.brand} ${item.label}`,
  details: item.notes,
}));

/** Rows of one date go by name. Rows with none left come last in every order. */
export function sortListItems(items: readonly ListItem[], order: ListSortOrder): ListItem[] {
  const byName = sortByText(items, (item) => item.label);
  const sorted =
    order === 'name' ? byName : orderBy(byName, ['addedOn'], [order === 'oldest' ? 'asc' : 'desc']);
  return orderBy(sorted, [isOutOfStock], ['asc']);
}
