import { groupBy } from 'es-toolkit';

import { hasErrorCode } from '@/services/api/errors';
import type { Tasting } from '@/services/tastings/tasting';

import type { SyncRun } from './syncRun';
import { markDirty, markSynced } from './syncStates';
import { transferPhotos } from './transferPhotos';

async function uploadPhoto(run: SyncRun, key: string): Promise<'uploaded' | 'absent' | 'refused'> {
  const content = await run.services.photos.readPhoto(key);
  if (!content) return 'absent';
  try {
    await run.client.putPhoto(key, content);
  } catch (error) {
    const isRefused = hasErrorCode(error, 'invalid_photo') || hasErrorCode(error, 'body_too_large');
    if (isRefused) return 'refused';
    throw error;
  }
  run.summary.uploadedPhotoCount += 1;
  return 'uploaded';
}

function hasPhotoIn(keys: ReadonlySet<string>, { photoUri }: Tasting): boolean {
  return photoUri !== null && keys.has(photoUri);
}

/**
 * Sends the photos that the server lacks, and marks each of `uploadedTastings` synced once its
 * photo is there. Returns the keys of the photos that this phone lacks too.
 */
export async function uploadPhotos(
  run: SyncRun,
  uploadedTastings: Tasting[],
): Promise<ReadonlySet<string>> {
  const unsentKeys = new Set(await run.client.getMissingPhotoKeys());
  const completeTastings = uploadedTastings.filter((tasting) => !hasPhotoIn(unsentKeys, tasting));
  await markSynced(run, run.tastings, completeTastings);

  const tastingsByKey = groupBy(uploadedTastings, ({ photoUri }) => photoUri ?? '');
  const unavailableKeys = new Set<string>();
  await transferPhotos(run, 'uploadPhotos', [...unsentKeys], async (key) => {
    const tastings = tastingsByKey[key] ?? [];
    const outcome = await uploadPhoto(run, key);
    if (outcome === 'refused') {
      for (const { id } of tastings) {
        run.summary.refusals.push({ recordId: id, reason: 'invalidPhoto' });
      }
      return;
    }
    if (outcome === 'absent') unavailableKeys.add(key);
    unsentKeys.delete(key);
    await markSynced(run, run.tastings, tastings);
  });

  // A synced tasting can lack its photo too, after a lost response or a lost file on the server.
  if ([...unsentKeys].some((key) => !(key in tastingsByKey))) {
    const tastings = run.tastings.getLiveRecords().filter((item) => hasPhotoIn(unsentKeys, item));
    await markDirty(run.tastings, tastings);
  }
  return unavailableKeys;
}
