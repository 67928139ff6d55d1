import type { Services } from '@/services/services';
import { createPhotoFields } from '@/services/tastings/tasting';

import type { Stores } from './stores';

/** Attaches the photo that the camera took while Android had terminated the app. */
export async function recoverPendingPhoto(
  { drafts, tastings }: Stores,
  { photoPicker, photos }: Services,
): Promise<void> {
  const { photoTarget } = drafts.getState();
  if (!photoTarget) return;

  const result = await photoPicker.getPendingResult();
  if (result.status === 'picked') {
    const photoFields = createPhotoFields(await photos.importPhoto(result.uri));
    if (photoTarget.kind === 'tasting') {
      await tastings.updateRecord(photoTarget.tastingId, () => photoFields);
    } else {
      const draft = drafts.findDraft(photoTarget.draft.tastingId) ?? photoTarget.draft;
      await drafts.saveDraft({ ...draft, values: { ...draft.values, ...photoFields } });
    }
  }
  await drafts.update(() => ({ photoTarget: null }));
}

/**
 * Clears each `photoUri` whose file is gone, as after restoring an Android backup, so that a sync
 * downloads it again. Then removes the files that nothing refers to. Runs before the first screen,
 * when no photo can be between its import and its save.
 */
export async function reconcilePhotos(
  { drafts, tastings }: Stores,
  { photos }: Services,
): Promise<void> {
  const storedNames = new Set(await photos.listPhotoNames());
  await tastings.writeRecords(() =>
    tastings
      .getAllRecords()
      .filter(
        ({ photoUri, deleted }) => photoUri !== null && (deleted || !storedNames.has(photoUri)),
      )
      .map((tasting) => ({ ...tasting, photoUri: null })),
  );

  const referencedNames = new Set([
    ...tastings.getLiveRecords().map((tasting) => tasting.photoRemoteKey),
    ...drafts.getState().drafts.map((draft) => draft.values.photoRemoteKey),
  ]);
  for (const photoName of storedNames) {
    if (!referencedNames.has(photoName)) await photos.removePhoto(photoName);
  }
}
