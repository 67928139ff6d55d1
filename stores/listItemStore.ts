import { listItemSchema, type ListItem } from '@/services/lists/listItem';
import type { Services } from '@/services/services';

import { createRecordStore, type RecordStore } from './recordStore';

export interface ListItemStore extends RecordStore<ListItem> {
  /** Takes one cigar from a humidor row, or removes a To Try row. */
  consumeItem: (id: string) => Promise<void>;
}

export function createListItemStore(services: Services): ListItemStore {
  const store = createRecordStore(services, 'listItem:', listItemSchema);

  return {
    ...store,

    async consumeItem(id) {
      if (!store.getLiveRecord(id)) return;
      await store.updateRecord(id, (item) =>
        item.list === 'humidor' ? { quantity: Math.max(0, item.quantity - 1) } : { deleted: true },
      );
    },
  };
}
