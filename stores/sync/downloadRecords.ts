import { difference, union } from 'es-toolkit';
import type { z } from 'zod';

import { hasErrorCode } from '@/services/api/errors';
import type { ArchivePage } from '@/services/api/schema.gen';
import { listItemSchema } from '@/services/lists/listItem';
import type { SyncedRecord } from '@/services/records/syncedRecord';
import { isVisibleChange, mergeRecord, mergeTasting } from '@/services/sync/mergeRecords';
import { START_POSITION, type DownloadPosition } from '@/services/sync/syncMeta';
import { tastingSchema } from '@/services/tastings/tasting';
import type { RecordStore } from '@/stores/recordStore';

import type { SyncRun } from './syncRun';
import { resetSyncState } from './syncStates';

/** Omits an invalid record, such as one with a value that only a newer app knows. */
function parseRecords<Item>(
  { services }: SyncRun,
  bodies: { id: string }[],
  schema: z.ZodType<Item>,
): Item[] {
  return bodies.flatMap((body) => {
    const result = schema.safeParse({ ...body, photoUri: null, syncState: 'synced' });
    if (result.success) return [result.data];
    const fieldPaths = result.error.issues.map((issue) => issue.path.join('.'));
    services.crashReporter.reportError(
      new Error(`invalid fields [${fieldPaths.join(', ')}] in downloaded record id=${body.id}`),
    );
    return [];
  });
}

async function storeRecords<Item extends SyncedRecord>(
  { summary }: SyncRun,
  store: RecordStore<Item>,
  remoteRecords: Item[],
  merge: (local: Item | undefined, remote: Item) => Item,
): Promise<string[]> {
  const writableRecords = remoteRecords.filter(({ id }) => !store.isUnreadable(id));
  let changeCount = 0;
  await store.writeRecords(() => {
    const merged = writableRecords.map((remote) => merge(store.getRecord(remote.id), remote));
    changeCount = merged.filter((item) => isVisibleChange(store.getRecord(item.id), item)).length;
    return merged;
  });
  summary.downloadedRecordCount += changeCount;
  return writableRecords.map(({ id }) => id);
}

/** Returns the ids of the records that it stored. */
async function storePage(run: SyncRun, page: ArchivePage): Promise<string[]> {
  const tastings = parseRecords(run, page.tastings, tastingSchema);
  const listItems = parseRecords(run, page.listItems, listItemSchema);
  return [
    ...(await storeRecords(run, run.tastings, tastings, mergeTasting)),
    ...(await storeRecords(run, run.listItems, listItems, mergeRecord)),
  ];
}

/** Returns whether more pages follow. */
async function downloadPage(run: SyncRun, position: DownloadPosition): Promise<boolean> {
  const page = await run.client.getArchive(position.cursor, position.remoteEtag);
  if (!page) return false;

  // The cursor advances only after the records are stored, so a failed write repeats the page.
  const storedIds = await storePage(run, page);
  const pageIds = [...page.tastings, ...page.listItems].map(({ id }) => id);
  await run.meta.update(() => ({
    cursor: page.cursor,
    remoteEtag: page.hasMore ? null : page.etag,
    skippedIds: difference(union(position.skippedIds, pageIds), storedIds),
  }));
  return page.hasMore;
}

export async function downloadPages(run: SyncRun, startPosition: DownloadPosition): Promise<void> {
  run.reportProgress({ step: 'checkChanges', completedCount: 0, totalCount: null });
  let hasMore = await downloadPage(run, startPosition);
  while (hasMore) {
    const completedCount = run.summary.downloadedRecordCount;
    run.reportProgress({ step: 'downloadRecords', completedCount, totalCount: null });
    hasMore = await downloadPage(run, run.meta.getState());
  }
}

/** `wasServerRestored` means that the records which the server lost now await upload. */
export async function downloadRecords(run: SyncRun): Promise<{ wasServerRestored: boolean }> {
  try {
    await downloadPages(run, run.meta.getState());
    return { wasServerRestored: false };
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_expired')) throw error;
    await resetSyncState(run);
    await downloadPages(run, START_POSITION);
    return { wasServerRestored: true };
  }
}
