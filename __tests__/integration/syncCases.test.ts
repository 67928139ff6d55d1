import { runQuery } from '@/dev/scripts/database';
import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';

import {
  dropRequest,
  interceptRequests,
  passRequest,
  runBeforeResponse,
} from '../support/interceptRequests';
import {
  addTasting,
  addTastings,
  addTastingWithPhoto,
  advanceClock,
  attachPhoto,
  createPhones,
  createPhonesWithTasting,
  editTasting,
  fetchServerArchive,
  getClient,
  listTastingNames,
  switchAccount,
  syncPhones,
} from '../support/syncPhones';

const YEAR_MS = 365 * 24 * 3_600_000;

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

test('Download adds the cloud’s entry, and the phone’s own still awaits upload', async () => {
  const [phone, otherPhone] = await createPhones(2, backend.server.url);
  await addTasting(otherPhone, 'Lusitanias');
  await syncPhones(otherPhone);
  await addTasting(phone, 'Shorts');

  await phone.sync.download();

  expect(listTastingNames(phone)).toEqual(['Lusitanias', 'Shorts']);
  expect(phone.tastings.getPendingRecords()).toMatchObject([{ name: 'Shorts' }]);
});

test('an edit beats the version that it was made on, from a clock a year ahead', async () => {
  const { phone, otherPhone, id } = await createPhonesWithTasting(backend.server.url);
  advanceClock(phone, YEAR_MS);
  await editTasting(phone, id, { overall: 'First.' });
  await syncPhones(phone, otherPhone);

  await editTasting(otherPhone, id, { overall: 'Second.' });
  await syncPhones(otherPhone, phone);

  expect(phone.tastings.getRecord(id).overall).toBe('Second.');
  expect(otherPhone.tastings.getRecord(id).overall).toBe('Second.');
});

test('an unedited entry is not recreated after its tombstone was purged', async () => {
  const { phone, otherPhone, id } = await createPhonesWithTasting(backend.server.url);
  await otherPhone.tastings.deleteTasting(id);
  await syncPhones(otherPhone);
  await runQuery(backend.databaseUrl, 'DELETE FROM archive_records WHERE id = $1', [id]);
  await addTasting(phone, 'Shorts');

  await phone.sync.upload();

  expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ name: 'Shorts' }]);
});

test('the remaining pages arrive after an interrupted download and an Upload', async () => {
  const [phone, otherPhone] = await createPhones(2, backend.server.url);
  await addTastings(otherPhone, 520);
  await syncPhones(otherPhone);
  interceptRequests(phone, 'getArchive', passRequest, dropRequest);
  await phone.sync.download();
  expect(phone.tastings.getState().liveCount).toBe(500);
  await addTasting(phone);

  await phone.sync.upload();
  await phone.sync.syncNow();

  expect(phone.tastings.getState()).toMatchObject({ liveCount: 521, pendingCount: 0 });
});

describe.each(['getArchive', 'putArchive', 'getMissingPhotoKeys', 'putPhoto'] as const)(
  'during %s',
  (method) => {
    test('an edit survives and reaches the other phone', async () => {
      const [phone, otherPhone] = await createPhones(2, backend.server.url);
      const { id } = await addTastingWithPhoto(phone);
      const editNote = () => editTasting(phone, id, { overall: 'Cedar.' });
      interceptRequests(phone, method, runBeforeResponse(editNote));

      await syncPhones(phone, phone, otherPhone);

      expect(otherPhone.tastings.getRecord(id).overall).toBe('Cedar.');
    });

    test('a replaced photo survives and reaches the other phone', async () => {
      const [phone, otherPhone] = await createPhones(2, backend.server.url);
      const { id } = await addTastingWithPhoto(phone);
      let newKey;
      const replacePhoto = async () => (newKey = await attachPhoto(phone, id));
      interceptRequests(phone, method, runBeforeResponse(replacePhoto));

      await syncPhones(phone, phone, otherPhone);

      expect(otherPhone.tastings.getRecord(id).photoUri).toBe(newKey);
    });
  },
);

describe('after signing in as another user', () => {
  async function syncAndSwitchAccount() {
    const [phone] = await createPhones(1, backend.server.url);
    await addTastingWithPhoto(phone, 'Lusitanias');
    await syncPhones(phone);
    await switchAccount(phone);
    return phone;
  }

  test('nothing is uploaded or removed without consent', async () => {
    const phone = await syncAndSwitchAccount();
    await addTasting(phone, 'Shorts');

    await phone.sync.syncNow();

    expect((await fetchServerArchive(phone)).tastings).toEqual([]);
    expect(listTastingNames(phone)).toEqual(['Lusitanias', 'Shorts']);
  });

  test('consent uploads the entries and their photos', async () => {
    const phone = await syncAndSwitchAccount();

    await phone.sync.syncWithConsent();

    expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ name: 'Lusitanias' }]);
    expect(await getClient(phone).getMissingPhotoKeys()).toEqual([]);
  });
});
