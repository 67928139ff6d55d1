import { NetworkError } from '@/services/api/errors';
import type { SyncOperation } from '@/services/sync/syncResult';

import { downloadPhotos } from './downloadPhotos';
import { downloadRecords } from './downloadRecords';
import type { SyncRun } from './syncRun';
import { resetSyncState } from './syncStates';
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
  const uploadedTastings = await uploadRecords(run);
  await uploadPhotos(run, uploadedTastings);
}

async function runDownload(run: SyncRun): Promise<void> {
  // Skipped records lie before the cursor, so only a download from the start meets them again.
  if (run.meta.getState().skippedIds.length > 0) await resetSyncState(run);
  const { wasServerRestored } = await downloadRecords(run);
  if (wasServerRestored) await runSync(run);
  else await downloadPhotos(run);
}

const OPERATIONS = { syncNow: runSync, upload: runUpload, download: runDownload };

/** Assigns this phone's records to `userId` if they are not yet theirs, then runs `operation`. */
export async function runOperation(
  run: SyncRun,
  operation: SyncOperation,
  userId: string,
): Promise<void> {
  const { network, clock } = run.services;
  if (run.meta.getState().userId !== userId) {
    await resetSyncState(run);
    await run.meta.update(() => ({ userId, lastSyncAt: null }));
  }
  if (!(await network.isOnline())) throw new NetworkError('network monitor reports no connection');

  await OPERATIONS[operation](run);
  await run.meta.update(() => ({ lastSyncAt: clock.now().toISOString() }));
  if (run.photoErrors.length > 0) throw run.photoErrors[0];
}
