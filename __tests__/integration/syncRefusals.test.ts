import { runQuery } from '@/dev/scripts/database';
import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';

import {
  addTasting,
  addTastingWithPhoto,
  createPhones,
  createPhonesWithTasting,
  editTasting,
  fetchServerArchive,
  type Phone,
} from '../support/syncPhones';

const MEBIBYTE = 2 ** 20;

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

function setUsage(phone: Phone, column: 'record_count' | 'photo_bytes', value: number) {
  const userId = phone.session.getState().session.user.id;
  const sql = `UPDATE archives SET ${column} = $1 WHERE user_id = $2`;
  return runQuery(backend.databaseUrl, sql, [value, userId]);
}

test('a record that the server finds invalid stays pending and does not block the rest', async () => {
  const [phone] = await createPhones(1, backend.server.url);
  const id = await addTasting(phone, 'Lusitanias');
  await addTasting(phone, 'Shorts');
  const [first, second] = phone.tastings.getPendingRecords();
  // The app cannot store an invalid record, so the upload is handed one.
  jest
    .spyOn(phone.tastings, 'getPendingRecords')
    .mockReturnValueOnce([{ ...first, name: '' }, second]);

  const result = await phone.sync.syncNow();

  expect(result.refusals).toEqual([{ recordId: id, reason: 'invalidRecord' }]);
  expect(phone.tastings.getPendingRecords()).toMatchObject([{ name: 'Lusitanias' }]);
  expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ name: 'Shorts' }]);
});

test('a full archive refuses a new record and still takes an edit', async () => {
  const { phone, id } = await createPhonesWithTasting(backend.server.url);
  await setUsage(phone, 'record_count', 50_000);
  const newId = await addTasting(phone, 'Shorts');
  await editTasting(phone, id, { overall: 'Cedar.' });

  const result = await phone.sync.syncNow();

  expect(result.refusals).toEqual([{ recordId: newId, reason: 'recordQuota' }]);
  expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ overall: 'Cedar.' }]);
});

test('a full photo quota leaves the entry dirty, with its notes on the server', async () => {
  const [phone] = await createPhones(1, backend.server.url);
  await setUsage(phone, 'photo_bytes', 5 * 1024 * MEBIBYTE);
  const { id } = await addTastingWithPhoto(phone, 'Lusitanias');

  const result = await phone.sync.syncNow();

  expect(result.status).toBe('photoQuota');
  expect(phone.tastings.getRecord(id).syncState).toBe('dirty');
  expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ name: 'Lusitanias' }]);
});

test.each([
  ['is no JPEG', 16],
  ['is over 5 MiB', 5 * MEBIBYTE + 1],
])('a photo that %s is refused and does not block the rest', async (_, byteLength) => {
  const [phone] = await createPhones(1, backend.server.url);
  const { id, key } = await addTastingWithPhoto(phone);
  phone.services.photos.files.set(key, new ArrayBuffer(byteLength));
  await addTastingWithPhoto(phone);

  const result = await phone.sync.syncNow();

  expect(result.refusals).toEqual([{ recordId: id, reason: 'invalidPhoto' }]);
  expect(phone.tastings.getPendingRecords()).toMatchObject([{ id }]);
});
