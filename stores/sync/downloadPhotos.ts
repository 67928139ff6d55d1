import { orderBy, partition } from 'es-toolkit';

import { ApiError } from '@/services/api/errors';
import type { Tasting } from '@/services/tastings/tasting';
import type { RecordStore } from '@/stores/recordStore';

import type { SyncRun } from './syncRun';
import { transferPhotos } from './transferPhotos';

/** Keeps `LocalArchive.absentPhotoKeys` current, so that a sync need not scan the archive. */
export function trackAbsentPhotos(tastings: RecordStore<Tasting>): ReadonlyMap<string, string> {
  const keysByTastingId = new Map<string, string>();
  tastings.subscribeToChanges(({ id, deleted, photoUri, photoRemoteKey }) => {
    const isAbsent = !deleted && photoRemoteKey !== null && photoUri === null;
    if (isAbsent) keysByTastingId.set(id, photoRemoteKey);
    else keysByTastingId.delete(id);
  });
  return keysByTastingId;
}

async function fetchPhoto({ client }: SyncRun, key: string): Promise<ArrayBuffer | null> {
  try {
    return await client.getPhoto(key);
  } catch (error) {
    // The response is read as bytes, so the error has a status but no code.
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

async function downloadPhoto(run: SyncRun, tastingId: string, key: string): Promise<void> {
  const content = await fetchPhoto(run, key);
  if (!content) {
    run.summary.unavailablePhotoCount += 1;
    return;
  }
  await run.services.photos.writePhoto(key, content);
  await run.tastings.writeRecords(() => {
    const current = run.tastings.getLiveRecord(tastingId);
    // The user may have replaced or removed the photo during the request.
    return current?.photoRemoteKey === key ? [{ ...current, photoUri: key }] : [];
  });
  run.summary.downloadedPhotoCount += 1;
}

/** Fetches the photos that this phone lacks, except `unavailableKeys`, which the server lacks. */
export async function downloadPhotos(
  run: SyncRun,
  unavailableKeys: ReadonlySet<string> = new Set(),
): Promise<void> {
  const [unavailable, available] = partition([...run.absentPhotoKeys], ([, key]) =>
    unavailableKeys.has(key),
  );
  run.summary.unavailablePhotoCount = unavailable.length;
  // My Cigars lists the latest tastings first.
  const latestFirst = orderBy(
    available,
    [([id]) => run.tastings.getRecord(id)?.tastedOn],
    ['desc'],
  );
  await transferPhotos(run, 'downloadPhotos', latestFirst, ([tastingId, key]) =>
    downloadPhoto(run, tastingId, key),
  );
}
