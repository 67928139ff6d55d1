import { chunk, invariant, omit, partition } from 'es-toolkit';

import { hasErrorCode } from '@/services/api/errors';
import type { ArchiveChanges, RejectedRecord } from '@/services/api/schema.gen';
import type { ListItem } from '@/services/lists/listItem';
import type { Refusal } from '@/services/sync/syncResult';
import type { Tasting } from '@/services/tastings/tasting';

import { downloadRecords } from './downloadRecords';
import type { SyncRun } from './syncRun';
import { markDirty, markSynced } from './syncStates';

// The server's limit for one `PUT /archive`.
const UPLOAD_BATCH_SIZE = 100;

interface Batch {
  tastings: Tasting[];
  listItems: ListItem[];
}

function splitIntoBatches({ tastings, listItems }: Batch): Batch[] {
  return [
    ...chunk(tastings, UPLOAD_BATCH_SIZE).map((items) => ({ tastings: items, listItems: [] })),
    ...chunk(listItems, UPLOAD_BATCH_SIZE).map((items) => ({ tastings: [], listItems: items })),
  ];
}

function toArchiveChanges({ tastings, listItems }: Batch): ArchiveChanges {
  return {
    tastings: tastings.map((tasting) => omit(tasting, ['photoUri', 'syncState'])),
    listItems: listItems.map((item) => omit(item, ['syncState'])),
  };
}

function toRefusal({ id, code }: RejectedRecord): Refusal {
  return {
    recordId: id,
    reason: code === 'record_quota_exceeded' ? 'recordQuota' : 'invalidRecord',
  };
}

async function uploadBatch(run: SyncRun, batch: Batch): Promise<Tasting[]> {
  const { remoteEtag } = run.meta.getState();
  invariant(remoteEtag !== null, 'uploadBatch requires the remoteEtag of a complete download');
  const result = await run.client.putArchive(toArchiveChanges(batch), remoteEtag);

  const rejectedIds = new Set(result.rejected.map(({ id }) => id));
  const acceptedItems = batch.listItems.filter(({ id }) => !rejectedIds.has(id));
  const [tastingsWithPhoto, tastingsWithoutPhoto] = partition(
    batch.tastings.filter(({ id }) => !rejectedIds.has(id)),
    ({ deleted, photoUri }) => !deleted && photoUri !== null,
  );
  run.summary.refusals.push(...result.rejected.map(toRefusal));
  await markDirty(run.tastings, tastingsWithPhoto);
  await markSynced(run, run.tastings, tastingsWithoutPhoto);
  await markSynced(run, run.listItems, acceptedItems);

  // `remoteEtag` was current, so the new cursor passes no change but this batch.
  await run.meta.update(() => ({ cursor: result.cursor, remoteEtag: result.etag }));
  return tastingsWithPhoto;
}

async function uploadPendingRecords(run: SyncRun): Promise<Tasting[]> {
  const tastings = run.tastings.getPendingRecords();
  const listItems = run.listItems.getPendingRecords();
  const totalCount = tastings.length + listItems.length;
  const tastingsWithPhoto: Tasting[] = [];
  let completedCount = 0;
  // A retry sends the refused records again.
  run.summary.refusals = [];

  for (const batch of splitIntoBatches({ tastings, listItems })) {
    run.reportProgress({ step: 'uploadRecords', completedCount, totalCount });
    tastingsWithPhoto.push(...(await uploadBatch(run, batch)));
    completedCount += batch.tastings.length + batch.listItems.length;
  }
  return tastingsWithPhoto;
}

/** Returns the uploaded tastings that have a photo. They stay dirty until `uploadPhotos`. */
export async function uploadRecords(run: SyncRun): Promise<Tasting[]> {
  if (run.meta.getState().remoteEtag === null) await downloadRecords(run);
  try {
    return await uploadPendingRecords(run);
  } catch (error) {
    if (!hasErrorCode(error, 'etag_stale')) throw error;
    await downloadRecords(run);
    return uploadPendingRecords(run);
  }
}
