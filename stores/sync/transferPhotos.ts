import { forEachAsync } from 'es-toolkit';

import type { SyncRun } from './syncRun';

const PHOTO_CONCURRENCY = 3;
// Past this, the cause is the connection, the quota or the storage, and the rest would fail too.
const MAX_CONSECUTIVE_FAILURES = 3;

/** Calls `transferPhoto` for a few items at a time. One failure does not stop the others. */
export async function transferPhotos<Item>(
  run: SyncRun,
  step: 'uploadPhotos' | 'downloadPhotos',
  items: Item[],
  transferPhoto: (item: Item) => Promise<void>,
): Promise<void> {
  let completedCount = 0;
  let consecutiveFailureCount = 0;

  function reportProgress(): void {
    run.reportProgress({ step, completedCount, totalCount: items.length });
  }

  async function attemptTransfer(item: Item): Promise<void> {
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) return;
    try {
      await transferPhoto(item);
      consecutiveFailureCount = 0;
    } catch (error) {
      run.photoErrors.push(error);
      consecutiveFailureCount += 1;
    }
    completedCount += 1;
    reportProgress();
  }

  if (items.length > 0) reportProgress();
  await forEachAsync(items, attemptTransfer, { concurrency: PHOTO_CONCURRENCY });
}
