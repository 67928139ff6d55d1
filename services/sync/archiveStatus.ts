import type { SyncFailure, SyncResult } from './syncResult';

export type ArchiveStatus = 'syncing' | SyncFailure | 'waiting' | 'neverSynced' | 'upToDate';

interface ArchiveState {
  isSyncing: boolean;
  isOnline: boolean;
  lastStatus: SyncResult['status'] | undefined;
  pendingCount: number;
  lastSyncAt: string | null;
}

function isFailure(status: SyncResult['status']): status is SyncFailure {
  return status !== 'completed' && status !== 'signedOut' && status !== 'needsConsent';
}

/** The one fact about the archive that the user most needs to know. */
export function getArchiveStatus(state: ArchiveState): ArchiveStatus {
  if (!state.isOnline) return 'offline';
  if (state.isSyncing) return 'syncing';
  if (state.lastStatus && isFailure(state.lastStatus)) return state.lastStatus;
  if (state.pendingCount > 0) return 'waiting';
  return state.lastSyncAt === null ? 'neverSynced' : 'upToDate';
}
