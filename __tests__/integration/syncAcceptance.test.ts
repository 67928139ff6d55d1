import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';

import { buildListItem } from '../support/builders';
import {
  addTasting,
  addTastingWithPhoto,
  advanceClock,
  createPhones,
  editTasting,
  fetchServerArchive,
  getLocalArchive,
  listTastingNames,
  syncPhones,
} from '../support/syncPhones';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

test('check 9: Download on a fresh install brings the entries with their photos', async () => {
  const [oldPhone, newPhone] = await createPhones(2, backend.server.url);
  const { id, key } = await addTastingWithPhoto(oldPhone, 'Lusitanias');
  await addTasting(oldPhone, 'Shorts');
  await oldPhone.listItems.writeRecords(() => [buildListItem()]);
  await syncPhones(oldPhone);

  await newPhone.sync.download();

  expect(listTastingNames(newPhone)).toEqual(['Lusitanias', 'Shorts']);
  expect(getLocalArchive(newPhone)).toEqual(getLocalArchive(oldPhone));
  expect(newPhone.tastings.getRecord(id).photoUri).toBe(key);
  const expected = Buffer.from(oldPhone.services.photos.files.get(key));
  expect(Buffer.from(newPhone.services.photos.files.get(key))).toEqual(expected);
});

test('check 10: an offline edit goes from dirty to synced, and the server has its updatedAt', async () => {
  const [phone] = await createPhones(1, backend.server.url);
  phone.services.clock.time = new Date('2027-01-08T12:00:00.000Z');
  const id = await addTasting(phone);
  await syncPhones(phone);
  phone.services.network.setOnline(false);
  advanceClock(phone, 60_000);
  await editTasting(phone, id, { overall: 'Cedar and cocoa.' });
  expect(await phone.sync.syncNow()).toMatchObject({ status: 'offline' });
  expect(phone.tastings.getRecord(id).syncState).toBe('dirty');

  phone.services.network.setOnline(true);
  await phone.sync.syncNow();

  expect(phone.tastings.getRecord(id).syncState).toBe('synced');
  expect((await fetchServerArchive(phone)).tastings).toMatchObject([
    { overall: 'Cedar and cocoa.', updatedAt: '2027-01-08T12:01:00.000Z' },
  ]);
});
