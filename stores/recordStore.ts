import { Mutex } from 'async-mutex';
import { partition } from 'es-toolkit';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  isExpiredTombstone,
  markChanged,
  type SyncedRecord,
} from '@/services/records/syncedRecord';
import type { Services } from '@/services/services';
import { createRecordStorage } from '@/services/storage/recordStorage';

import type { ReadonlyStore } from './readonlyStore';

interface RecordCounts {
  liveCount: number;
  pendingCount: number;
  unreadableCount: number;
}

type ChangeListener<Item> = (record: Item, previous: Item | undefined) => void;

/** A live record is one that is not deleted; a pending one awaits upload. */
export interface RecordStore<Item> extends ReadonlyStore<RecordCounts> {
  load: () => Promise<void>;
  /** Returns a tombstone too. */
  getRecord: (id: string) => Item | undefined;
  getLiveRecord: (id: string) => Item | undefined;
  getAllRecords: () => Item[];
  /** Returns the same array until a record changes. */
  getLiveRecords: () => readonly Item[];
  getPendingRecords: () => Item[];
  /** Whether a stored value with this id failed to load. `writeRecords` skips such a record. */
  isUnreadable: (id: string) => boolean;
  getUnreadableIds: () => string[];
  /** Calls `listener` for each record loaded or written. Returns the function that unsubscribes. */
  subscribeToChanges: (listener: ChangeListener<Item>) => () => void;
  /**
   * Writes the returned records as they are. `resolveRecords` runs after all earlier writes, so
   * what it reads is current. Subscribers see the records once the write has succeeded.
   */
  writeRecords: (resolveRecords: () => Item[]) => Promise<void>;
  /** Applies a user's change: advances `updatedAt` and marks the record for upload. */
  updateRecord: (id: string, getChanges: (current: Item) => Partial<Item>) => Promise<void>;
}

export function createRecordStore<Item extends SyncedRecord>(
  { storage, clock, crashReporter }: Services,
  keyPrefix: string,
  schema: z.ZodType<Item>,
): RecordStore<Item> {
  const store = createStore<RecordCounts>(() => ({
    liveCount: 0,
    pendingCount: 0,
    unreadableCount: 0,
  }));
  const recordStorage = createRecordStorage(storage, keyPrefix, schema);
  const writeMutex = new Mutex();
  const changeListeners = new Set<ChangeListener<Item>>();

  // Mutated in place, not copied, so that a save costs the same at any archive size.
  const allRecords = new Map<string, Item>();
  const liveRecords = new Map<string, Item>();
  const pendingRecords = new Map<string, Item>();
  let liveRecordsSnapshot: Item[] | null = null;
  let unreadableIds = new Set<string>();

  function publishRecords(records: Item[]): void {
    for (const record of records) {
      const previous = allRecords.get(record.id);
      allRecords.set(record.id, record);
      if (record.deleted) liveRecords.delete(record.id);
      else liveRecords.set(record.id, record);
      if (record.syncState === 'synced') pendingRecords.delete(record.id);
      else pendingRecords.set(record.id, record);
      changeListeners.forEach((listener) => listener(record, previous));
    }
    liveRecordsSnapshot = null;
    store.setState({
      liveCount: liveRecords.size,
      pendingCount: pendingRecords.size,
      unreadableCount: unreadableIds.size,
    });
  }

  async function loadRecords(): Promise<void> {
    const { records, failures } = await recordStorage.readRecords();
    unreadableIds = new Set(failures.map((failure) => failure.id));
    failures.forEach((failure) => crashReporter.reportError(failure.error));

    const now = clock.now();
    const [expired, retained] = partition(records, (record) => isExpiredTombstone(record, now));
    publishRecords(retained);
    if (expired.length > 0) {
      await recordStorage
        .removeRecords(expired.map(({ id }) => id))
        .catch(crashReporter.reportError);
    }
  }

  function writeRecords(resolveRecords: () => Item[]): Promise<void> {
    return writeMutex.runExclusive(async () => {
      // An unreadable value may hold the only copy of a note, so it is never overwritten.
      const records = resolveRecords().filter((record) => !unreadableIds.has(record.id));
      if (records.length === 0) return;
      await recordStorage.writeRecords(records);
      publishRecords(records);
    });
  }

  return {
    ...store,
    load: loadRecords,
    getRecord: (id) => allRecords.get(id),
    getLiveRecord: (id) => liveRecords.get(id),
    getAllRecords: () => [...allRecords.values()],
    getLiveRecords: () => (liveRecordsSnapshot ??= [...liveRecords.values()]),
    getPendingRecords: () => [...pendingRecords.values()],
    isUnreadable: (id) => unreadableIds.has(id),
    getUnreadableIds: () => [...unreadableIds],
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    writeRecords,
    updateRecord: (id, getChanges) =>
      writeRecords(() => {
        const current = allRecords.get(id);
        if (!current) throw new Error(`no record for key ${keyPrefix}${id}`);
        return [markChanged({ ...current, ...getChanges(current) }, clock.now())];
      }),
  };
}
