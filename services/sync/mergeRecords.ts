import { isAfter } from 'date-fns';

import type { SyncedRecord } from '@/services/records/syncedRecord';
import type { Tasting } from '@/services/tastings/tasting';

/** Last writer wins. A tie takes `remote`, because the server also keeps its copy on a tie. */
export function mergeRecord<Item extends SyncedRecord>(
  local: Item | undefined,
  remote: Item,
): Item {
  const isLocalLater = local !== undefined && isAfter(local.updatedAt, remote.updatedAt);
  return isLocalLater ? { ...local, syncState: 'dirty' } : remote;
}

/** The server's copy keeps this phone's file only if it names the same photo. */
export function mergeTasting(local: Tasting | undefined, remote: Tasting): Tasting {
  const photoUri = local?.photoRemoteKey === remote.photoRemoteKey ? local.photoUri : null;
  return mergeRecord(local, { ...remote, photoUri });
}

/** False for the echo of this phone's own upload, and for the tombstone of an unknown record. */
export function isVisibleChange(local: SyncedRecord | undefined, merged: SyncedRecord): boolean {
  return local ? isAfter(merged.updatedAt, local.updatedAt) : !merged.deleted;
}

/** A sync's own writes either keep `updatedAt` or leave the record synced. */
export function isUserEdit(record: SyncedRecord, previous: SyncedRecord | undefined): boolean {
  return record.syncState !== 'synced' && record.updatedAt !== previous?.updatedAt;
}
