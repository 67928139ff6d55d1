import { ApiError, hasErrorCode, NetworkError } from '@/services/api/errors';

export type SyncOperation = 'syncNow' | 'upload' | 'download';

export interface SyncProgress {
  step: 'checkChanges' | 'downloadRecords' | 'uploadRecords' | 'uploadPhotos' | 'downloadPhotos';
  completedCount: number;
  /** Null while records download: the server does not say how many pages remain. */
  totalCount: number | null;
}

export type SyncFailure = 'offline' | 'conflict' | 'photoQuota' | 'serverError' | 'storageError';

export interface Refusal {
  recordId: string;
  reason: 'invalidRecord' | 'recordQuota' | 'invalidPhoto';
}

/** What a run has done so far. A failed run keeps the work that it completed. */
export interface SyncSummary {
  uploadedRecordCount: number;
  downloadedRecordCount: number;
  uploadedPhotoCount: number;
  downloadedPhotoCount: number;
  /** Photos that neither this phone nor the server has. */
  unavailablePhotoCount: number;
  refusals: Refusal[];
}

export interface SyncResult extends SyncSummary {
  status: 'completed' | 'signedOut' | 'needsConsent' | SyncFailure;
}

export function createEmptySummary(): SyncSummary {
  return {
    uploadedRecordCount: 0,
    downloadedRecordCount: 0,
    uploadedPhotoCount: 0,
    downloadedPhotoCount: 0,
    unavailablePhotoCount: 0,
    refusals: [],
  };
}

/** Besides its requests, a run only reads and writes the phone's storage. */
export function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) return 'offline';
  if (hasErrorCode(error, 'etag_stale')) return 'conflict';
  if (hasErrorCode(error, 'photo_quota_exceeded')) return 'photoQuota';
  return error instanceof ApiError ? 'serverError' : 'storageError';
}
