import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { reportUnexpectedError } from '@/services/api/errors';
import type { Services } from '@/services/services';
import { createArchiveClient } from '@/services/sync/archiveClient';
import {
  INITIAL_SYNC_META,
  needsConsent,
  syncMetaSchema,
  type SyncMeta,
} from '@/services/sync/syncMeta';
import {
  classifyFailure,
  createEmptySummary,
  type SyncOperation,
  type SyncProgress,
  type SyncResult,
} from '@/services/sync/syncResult';
import { createPersistedStore } from '@/stores/persistedStore';
import type { ReadonlyStore } from '@/stores/readonlyStore';
import type { Session, SessionStore } from '@/stores/sessionStore';

import { trackAbsentPhotos } from './downloadPhotos';
import { runOperation } from './operations';
import type { RecordStores, SyncRun } from './syncRun';

// Matches no account, so that the next sync asks for consent.
const UNKNOWN_USER_ID = 'unknown';

interface SyncState {
  activeOperation: SyncOperation | null;
  progress: SyncProgress | null;
  /** The result of the signed-in user's latest run since the app started. */
  lastResult: SyncResult | null;
}

/** Runs execute one at a time, in the order of the calls. A failure is a result, not a rejection. */
export interface SyncStore extends ReadonlyStore<SyncState> {
  meta: ReadonlyStore<SyncMeta>;
  load: () => Promise<void>;
  syncNow: () => Promise<SyncResult>;
  upload: () => Promise<SyncResult>;
  download: () => Promise<SyncResult>;
  /** Adds this phone's records to the signed-in account, although they came from another. */
  syncWithConsent: () => Promise<SyncResult>;
}

export function createSyncStore(
  services: Services,
  sessionStore: SessionStore,
  records: RecordStores,
): SyncStore {
  const { crashReporter } = services;
  const store = createStore<SyncState>(() => ({
    activeOperation: null,
    progress: null,
    lastResult: null,
  }));
  const meta = createPersistedStore(services, {
    key: 'syncMeta',
    schema: syncMetaSchema,
    defaultState: INITIAL_SYNC_META,
  });
  const archive = { ...records, meta, absentPhotoKeys: trackAbsentPhotos(records.tastings) };
  const runMutex = new Mutex();

  // A change of session aborts the active run and the queued ones.
  let sessionAbortController = new AbortController();
  sessionStore.subscribe(() => {
    sessionAbortController.abort();
    sessionAbortController = new AbortController();
    store.setState({ lastResult: null });
  });

  async function executeRun(
    operation: SyncOperation,
    { user, client }: Session,
    signal: AbortSignal,
  ): Promise<SyncResult> {
    const run: SyncRun = {
      ...archive,
      services,
      client: createArchiveClient(client, signal),
      summary: createEmptySummary(),
      photoErrors: [],
      reportProgress: (progress) => store.setState({ progress }),
    };
    try {
      await runOperation(run, operation, user.id);
      return { ...run.summary, status: 'completed' };
    } catch (error) {
      if (signal.aborted) return { ...run.summary, status: 'signedOut' };
      reportUnexpectedError(crashReporter, error);
      return { ...run.summary, status: classifyFailure(error) };
    }
  }

  function queueRun(operation: SyncOperation, { hasConsent = false } = {}): Promise<SyncResult> {
    const { session } = sessionStore.getState();
    const { signal } = sessionAbortController;

    return runMutex.runExclusive<SyncResult>(async () => {
      if (!session || signal.aborted) return { ...createEmptySummary(), status: 'signedOut' };
      if (!hasConsent && needsConsent(meta.getState(), session.user.id)) {
        return { ...createEmptySummary(), status: 'needsConsent' };
      }
      store.setState({ activeOperation: operation });
      const result = await executeRun(operation, session, signal);
      const lastResult = signal.aborted ? null : result;
      store.setState({ activeOperation: null, progress: null, lastResult });
      return result;
    });
  }

  return {
    ...store,
    meta,
    syncNow: () => queueRun('syncNow'),
    upload: () => queueRun('upload'),
    download: () => queueRun('download'),
    syncWithConsent: () => queueRun('syncNow', { hasConsent: true }),

    async load() {
      const isReadable = await meta.load();
      if (isReadable) return;
      await meta.update(() => ({ userId: UNKNOWN_USER_ID })).catch(crashReporter.reportError);
    },
  };
}
