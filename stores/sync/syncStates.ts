import { chunk, difference, isEqual } from 'es-toolkit';

import type { SyncedRecord } from '@/services/records/syncedRecord';
import { START_POSITION } from '@/services/sync/syncMeta';
import type { RecordStore } from '@/stores/recordStore';

import type { LocalArchive, RecordStores, SyncRun } from './syncRun';

// Bounds the size of one native write, and the time for which it blocks a user's save.
const WRITE_BATCH_SIZE = 500;
const EARLIEST_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export function countPendingRecords({ tastings, listItems }: RecordStores): number {
  return tastings.getState().pendingCount + listItems.getState().pendingCount;
}

/** A record that was edited since its version in `uploadedRecords` stays dirty. */
export async function markSynced<Item extends SyncedRecord>(
  { summary }: SyncRun,
  store: RecordStore<Item>,
  uploadedRecords: Item[],
): Promise<void> {
  await store.writeRecords(() =>
    uploadedRecords.map((uploaded) => {
      const current = store.getRecord(uploaded.id) ?? uploaded;
      const syncState = current.updatedAt === uploaded.updatedAt ? 'synced' : 'dirty';
      return { ...current, syncState };
    }),
  );
  summary.uploadedRecordCount += uploadedRecords.length;
}

/** Keeps `updatedAt`, so that a record uploaded again never beats a later edit. */
export async function markDirty<Item extends SyncedRecord>(
  store: RecordStore<Item>,
  records: Item[],
): Promise<void> {
  const unmarkedRecords = records.filter((record) => record.syncState !== 'dirty');
  for (const batch of chunk(unmarkedRecords, WRITE_BATCH_SIZE)) {
    await store.writeRecords(() =>
      batch.map((record) => ({ ...(store.getRecord(record.id) ?? record), syncState: 'dirty' })),
    );
  }
}

/** Backdates them: they are not uploaded, lose every merge and expire at the next launch. */
export function discardTombstones<Item extends SyncedRecord>(
  store: RecordStore<Item>,
): Promise<void> {
  return store.writeRecords(() =>
    store
      .getAllRecords()
      .filter((record) => record.deleted)
      .map((record) => ({ ...record, updatedAt: EARLIEST_TIMESTAMP, syncState: 'synced' })),
  );
}

function isSynced(record: SyncedRecord): boolean {
  return record.syncState === 'synced';
}

/** Makes the next sync exchange every record. The cursor is cleared last, in case of a crash. */
export async function resetSyncState({ tastings, listItems, meta }: LocalArchive): Promise<void> {
  await markDirty(tastings, tastings.getAllRecords().filter(isSynced));
  await markDirty(listItems, listItems.getAllRecords().filter(isSynced));
  await meta.update(() => START_POSITION);
}

/** A record that loads again may have missed a download, a server restore or a change of account. */
export async function resetIfRecordsRecovered(archive: LocalArchive): Promise<void> {
  const { tastings, listItems, meta } = archive;
  const previousIds = meta.getState().unreadableIds;
  const unreadableIds = [...tastings.getUnreadableIds(), ...listItems.getUnreadableIds()];
  if (isEqual(previousIds, unreadableIds)) return;
  const recoveredIds = difference(previousIds, unreadableIds);
  if (recoveredIds.length > 0) await resetSyncState(archive);
  await meta.update(() => ({ unreadableIds }));
}
