import { NetworkError } from '@/services/api/errors';
import { START_POSITION } from '@/services/sync/syncMeta';
import type { SyncOperation } from '@/services/sync/syncResult';

import { downloadPhotos } from './downloadPhotos';
import { downloadPages, downloadRecords } from './downloadRecords';
import type { SyncRun } from './syncRun';
import {
  countPendingRecords,
  discardTombstones,
  resetIfRecordsRecovered,
  resetSyncState,
} from './syncStates';
import { uploadPhotos } from './uploadPhotos';
import { uploadRecords } from './uploadRecords';

/** Photos download last: what exists only on this phone must not wait behind them. */
async function runSync(run: SyncRun): Promise<void> {
  await downloadRecords(run);
  const uploadedTastings = await uploadRecords(run);
  const unavailableKeys = await uploadPhotos(run, uploadedTastings);
  await downloadPhotos(run, unavailableKeys);
}

async function runUpload(run: SyncRun): Promise<void> {
  // Without a PUT there is no 412, so only a download can find that the server has lost records.
  if (countPendingRecords(run) === 0) await downloadRecords(run);
  const uploadedTastings = await uploadRecords(run);
  await uploadPhotos(run, uploadedTastings);
}

async function runDownload(run: SyncRun): Promise<void> {
  const { wasServerRestored } = await downloadRecords(run);
  // Skipped records precede the cursor, so only a download from the start lists them again.
  if (run.meta.getState().skippedIds.length > 0) await downloadPages(run, START_POSITION);
  if (wasServerRestored) await runSync(run);
  else await downloadPhotos(run);
}

const OPERATIONS = { syncNow: runSync, upload: runUpload, download: runDownload };

async function assignRecords(run: SyncRun, userId: string): Promise<void> {
  await resetSyncState(run);
  // A tombstone holds its record's content, and would delete a record of `userId` with the same id.
  await discardTombstones(run.tastings);
  await discardTombstones(run.listItems);
  await run.meta.update(() => ({ userId, lastSyncAt: null }));
}

/** Assigns this phone's records to `userId` if they are not yet theirs, then runs `operation`. */
export async function runOperation(
  run: SyncRun,
  operation: SyncOperation,
  userId: string,
): Promise<void> {
  const { network, clock } = run.services;
  await resetIfRecordsRecovered(run);
  if (run.meta.getState().userId !== userId) await assignRecords(run, userId);
  if (!(await network.isOnline())) throw new NetworkError('network monitor reports no connection');

  await OPERATIONS[operation](run);
  await run.meta.update(() => ({ lastSyncAt: clock.now().toISOString() }));
  if (run.photoErrors.length > 0) throw run.photoErrors[0];
}
