import type { ListItem } from '@/services/lists/listItem';
import type { Services } from '@/services/services';
import type { ArchiveClient } from '@/services/sync/archiveClient';
import type { SyncMeta } from '@/services/sync/syncMeta';
import type { SyncProgress, SyncSummary } from '@/services/sync/syncResult';
import type { Tasting } from '@/services/tastings/tasting';
import type { PersistedStore } from '@/stores/persistedStore';
import type { RecordStore } from '@/stores/recordStore';

export interface RecordStores {
  tastings: RecordStore<Tasting>;
  listItems: RecordStore<ListItem>;
}

/** The phone's side of a sync. */
export interface LocalArchive extends RecordStores {
  meta: PersistedStore<SyncMeta>;
  /** By tasting id, the key of each photo that this phone has yet to download. */
  absentPhotoKeys: ReadonlyMap<string, string>;
}

/** What the steps of one run share. */
export interface SyncRun extends LocalArchive {
  services: Services;
  client: ArchiveClient;
  summary: SyncSummary;
  /** Failed photo transfers, which do not stop the run's remaining steps. */
  photoErrors: unknown[];
  reportProgress: (progress: SyncProgress) => void;
}
