import { clamp } from 'es-toolkit';

import {
  createListItem,
  listItemSchema,
  MAX_QUANTITY,
  type ListItem,
  type ListItemFields,
} from '@/services/lists/listItem';
import { mergeIntoList } from '@/services/lists/mergeListItems';
import { markChanged } from '@/services/records/syncedRecord';
import type { Services } from '@/services/services';

import { createRecordStore, type RecordStore } from './recordStore';

export interface ListItemStore extends RecordStore<ListItem> {
  /** Adds a row, unless `mergeIntoList` finds one that can take `fields`. */
  addItem: (fields: ListItemFields) => Promise<void>;
  /** Also restores a row that a sync deleted while its form was open. */
  editItem: (id: string, changes: Partial<ListItemFields>) => Promise<void>;
  changeQuantity: (id: string, delta: number) => Promise<void>;
  deleteItem: (id: string) => Promise<void>;
  restoreItem: (id: string) => Promise<void>;
  /** Takes one cigar from a humidor row, or removes a To Try row. */
  consumeItem: (id: string) => Promise<void>;
}

export function createListItemStore(services: Services): ListItemStore {
  const { clock, createId } = services;
  const store = createRecordStore(services, 'listItem:', listItemSchema);

  function changeQuantity(id: string, delta: number): Promise<void> {
    return store.updateRecord(id, ({ quantity }) => ({
      quantity: clamp(quantity + delta, 0, MAX_QUANTITY),
    }));
  }

  function deleteItem(id: string): Promise<void> {
    return store.updateRecord(id, () => ({ deleted: true }));
  }

  return {
    ...store,
    changeQuantity,
    deleteItem,
    restoreItem: (id) => store.updateRecord(id, () => ({ deleted: false })),
    editItem: (id, changes) => store.updateRecord(id, () => ({ ...changes, deleted: false })),

    addItem: (fields) =>
      store.writeRecords(() => {
        const now = clock.now();
        const merged = mergeIntoList(store.getLiveRecords(), fields);
        return [merged ? markChanged(merged, now) : createListItem(createId(), fields, now)];
      }),

    async consumeItem(id) {
      const item = store.getLiveRecord(id);
      if (item?.list === 'humidor') await changeQuantity(id, -1);
      if (item?.list === 'toTry') await deleteItem(id);
    },
  };
}
