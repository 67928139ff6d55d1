import { z } from 'zod';

export const syncMetaSchema = z.object({
  /** The account that this phone's records belong to. Null until the first sync. */
  userId: z.string().nullable(),
  lastSyncAt: z.iso.datetime().nullable(),
  cursor: z.string().nullable(),
  /** Null until a download has reached its last page. */
  remoteEtag: z.string().nullable(),
  /** Records before `cursor` whose server copy this phone could not store. */
  skippedIds: z.array(z.string()),
  /** Records that the last run could neither upload nor update, because they had failed to load. */
  unreadableIds: z.array(z.string()),
});

export type SyncMeta = z.infer<typeof syncMetaSchema>;

/** How far this phone has read the server's changes. */
export type DownloadPosition = Pick<SyncMeta, 'cursor' | 'remoteEtag' | 'skippedIds'>;

export const START_POSITION: DownloadPosition = { cursor: null, remoteEtag: null, skippedIds: [] };

export const INITIAL_SYNC_META: SyncMeta = {
  ...START_POSITION,
  userId: null,
  lastSyncAt: null,
  unreadableIds: [],
};

export function needsConsent(meta: SyncMeta, signedInUserId: string): boolean {
  return meta.userId !== null && meta.userId !== signedInUserId;
}
