import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit';

import type { SyncedRecord } from '@/services/records/syncedRecord';
import { isUserEdit } from '@/services/sync/mergeRecords';
import type { Stores } from '@/stores/stores';

import { countPendingRecords } from './syncStates';

/** A burst of edits, such as taps on a humidor's "+", is one sync. */
const EDIT_DEBOUNCE_MS = 2000;

export interface AutoSync {
  /** Syncs after an edit, a sign-in and a purchase. Returns the function that stops this. */
  start: () => () => void;
  /** Syncs for a signed-in premium user. All requests made during a run share the next one. */
  requestSync: () => Promise<void>;
  /** Syncs now if an edit is waiting for its delay or for `deferEdits` to end. */
  flushEdits: () => void;
  /** Edits start no sync until the returned function is called. */
  deferEdits: () => () => void;
}

export function createAutoSync({
  sync,
  session,
  entitlement,
  tastings,
  listItems,
}: Pick<Stores, 'sync' | 'session' | 'entitlement' | 'tastings' | 'listItems'>): AutoSync {
  const requestMutex = new Mutex();
  let isSyncRequested = false;
  let hasWaitingEdits = false;
  let deferralCount = 0;

  function requestSync(): Promise<void> {
    isSyncRequested = true;
    return requestMutex.runExclusive(async () => {
      if (!isSyncRequested) return;
      isSyncRequested = false;
      hasWaitingEdits = false;
      if (entitlement.getState().premium) await sync.syncNow();
    });
  }

  function flushEdits(): void {
    // A manual sync may have uploaded the edits already.
    if (hasWaitingEdits && countPendingRecords({ tastings, listItems }) > 0) void requestSync();
  }

  function flushFinishedEdits(): void {
    if (deferralCount === 0) flushEdits();
  }

  const scheduleFlush = debounce(flushFinishedEdits, EDIT_DEBOUNCE_MS);

  function handleRecordChange(record: SyncedRecord, previous: SyncedRecord | undefined): void {
    if (!isUserEdit(record, previous)) return;
    hasWaitingEdits = true;
    scheduleFlush();
  }

  return {
    requestSync,
    flushEdits,

    start() {
      const cleanupFunctions = [
        scheduleFlush.cancel,
        tastings.subscribeToChanges(handleRecordChange),
        listItems.subscribeToChanges(handleRecordChange),
        session.subscribe((state) => {
          if (state.session) void requestSync();
        }),
        entitlement.subscribe((state, previous) => {
          if (state.premium && !previous.premium) void requestSync();
        }),
      ];
      return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
    },

    deferEdits() {
      deferralCount += 1;
      return () => {
        deferralCount -= 1;
        flushFinishedEdits();
      };
    },
  };
}
