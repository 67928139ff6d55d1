import { isFreeLimitReached, TastingLimitError } from '@/services/billing/premiumRules';
import type { Services } from '@/services/services';
import {
  createTasting,
  tastingSchema,
  type EntryFields,
  type Tasting,
} from '@/services/tastings/tasting';

import type { EntitlementStore } from './entitlementStore';
import { createRecordStore, type RecordStore } from './recordStore';

export interface TastingStore extends RecordStore<Tasting> {
  canAddTasting: () => boolean;
  /** Rejects with `TastingLimitError` when a free user has no slot left. */
  addTasting: (id: string, fields: EntryFields) => Promise<void>;
  deleteTasting: (id: string) => Promise<void>;
  /** Undoes a delete. Rejects with `TastingLimitError` like `addTasting`. */
  restoreTasting: (id: string) => Promise<void>;
  /** Called when Undo expires. Does nothing if the tasting is live again. */
  removeDeletedPhoto: (id: string) => Promise<void>;
}

export function createTastingStore(
  services: Services,
  entitlement: EntitlementStore,
): TastingStore {
  const store = createRecordStore(services, 'tasting:', tastingSchema);

  function canAddTasting(): boolean {
    return entitlement.getState().premium || !isFreeLimitReached(store.getState().liveCount);
  }

  function assertCanAddTasting(): void {
    if (canAddTasting()) return;
    throw new TastingLimitError(`free tier is full with liveCount=${store.getState().liveCount}`);
  }

  return {
    ...store,
    canAddTasting,

    addTasting: (id, fields) =>
      store.writeRecords(() => {
        // `writeRecords` would skip the record, and the caller would take it as saved.
        if (store.isUnreadable(id)) throw new Error(`id=${id} belongs to an unreadable tasting`);
        assertCanAddTasting();
        return [createTasting(id, fields, services.clock.now())];
      }),

    deleteTasting: (id) => store.updateRecord(id, () => ({ deleted: true })),

    restoreTasting: (id) =>
      store.updateRecord(id, (tasting) => {
        if (tasting.deleted) assertCanAddTasting();
        return { deleted: false };
      }),

    async removeDeletedPhoto(id) {
      const tasting = store.getRecord(id);
      if (!tasting?.deleted || tasting.photoUri === null) return;
      // Without `photoUri`, a sync that revives the tasting downloads its photo again.
      await store.writeRecords(() =>
        store.getRecord(id) === tasting ? [{ ...tasting, photoUri: null }] : [],
      );
      if (store.getRecord(id)?.photoUri === null)
        await services.photos.removePhoto(tasting.photoUri);
    },
  };
}
