import { buildTasting } from '@/__tests__/support/builders';
import { mergeRecord, mergeTasting } from '@/services/sync/mergeRecords';
import { createPhotoFields } from '@/services/tastings/tasting';

const NOON = '2027-01-08T12:00:00.000Z';
const OLD_KEY = '00000000-0000-4000-8000-000000000001.jpg';
const NEW_KEY = '00000000-0000-4000-8000-000000000002.jpg';

test.each([
  ['earlier', '2027-01-08T11:59:59.999Z', { name: 'remote', syncState: 'synced' }],
  ['equal', NOON, { name: 'remote', syncState: 'synced' }],
  ['equal in another notation', '2027-01-08T12:00:00Z', { name: 'remote', syncState: 'synced' }],
  ['later', '2027-01-08T12:00:00.001Z', { name: 'local', syncState: 'dirty' }],
])('merges a local record whose updatedAt is %s', (_, updatedAt, expected) => {
  const local = buildTasting({ name: 'local', updatedAt, syncState: 'synced' });
  const remote = buildTasting({ name: 'remote', updatedAt: NOON, syncState: 'synced' });

  expect(mergeRecord(local, remote)).toMatchObject(expected);
});

test.each([
  ['the same photo', OLD_KEY, OLD_KEY],
  ['another photo', NEW_KEY, null],
  ['no photo', null, null],
])('sets photoUri for a winning server copy that names %s', (_, photoRemoteKey, expected) => {
  const local = buildTasting(createPhotoFields(OLD_KEY));

  const actual = mergeTasting(local, buildTasting({ photoRemoteKey }));

  expect(actual.photoUri).toBe(expected);
});
