import { getArchiveStatus } from '@/services/sync/archiveStatus';

const SYNCED_STATE = {
  isSyncing: false,
  isOnline: true,
  lastStatus: 'completed',
  pendingCount: 0,
  lastSyncAt: '2027-01-08T12:00:00.000Z',
} as const;

test.each([
  [{}, 'upToDate'],
  [{ lastSyncAt: null, lastStatus: undefined }, 'neverSynced'],
  [{ pendingCount: 1 }, 'waiting'],
  [{ pendingCount: 1, lastStatus: 'serverError' }, 'serverError'],
  [{ lastStatus: 'serverError', isSyncing: true }, 'syncing'],
  [{ isSyncing: true, isOnline: false }, 'offline'],
] as const)('the status of an archive with %j is %s', (overrides, expected) => {
  expect(getArchiveStatus({ ...SYNCED_STATE, ...overrides })).toBe(expected);
});
