import { router } from 'expo-router';

import type { ListName } from '@/services/lists/listItem';

/** Either `itemId` to edit a row, or `list` to add one. */
export type ListItemFormParams = {
  itemId?: string;
  list?: ListName;
  /** The catalogue cigar that a new row starts with. */
  cigarId?: string;
  focusedField?: 'quantity';
};

export function openListItemForm(params: ListItemFormParams): void {
  router.navigate({ pathname: '/list-item', params });
}
