import { interceptRequests } from '@/__tests__/support/interceptRequests';
import {
  addTasting,
  createPhonesWithTasting,
  editTasting,
  fetchServerArchive,
  listTastingNames,
  restartPhone,
  switchAccount,
  syncPhones,
} from '@/__tests__/support/syncPhones';

/** `phone` failed to load the synced tasting `id`. `recoverRecord` restarts it with that intact. */
async function createPhonesWithUnreadableTasting() {
  const { phone, otherPhone, id } = await createPhonesWithTasting();
  const { values } = phone.services.storage;
  const storedValue = values.get(`tasting:${id}`);
  values.set(`tasting:${id}`, '{truncated');

  function recoverRecord() {
    values.set(`tasting:${id}`, storedValue);
    return restartPhone(phone);
  }

  return { phone: await restartPhone(phone), otherPhone, id, recoverRecord };
}

test('a download skips an unreadable record and stores the rest', async () => {
  const { phone, otherPhone, id } = await createPhonesWithUnreadableTasting();
  await editTasting(otherPhone, id, { overall: 'Cedar.' });
  await addTasting(otherPhone, 'Shorts');

  await syncPhones(otherPhone, phone);

  expect(listTastingNames(phone)).toEqual(['Shorts']);
  expect(phone.sync.meta.getState().skippedIds).toEqual([id]);
});

test('a download leaves an unreadable value untouched', async () => {
  const { phone, otherPhone, id } = await createPhonesWithUnreadableTasting();
  await editTasting(otherPhone, id, { overall: 'Cedar.' });

  await syncPhones(otherPhone, phone);

  expect(phone.services.storage.values.get(`tasting:${id}`)).toBe('{truncated');
});

test('a record that stays unreadable causes no download from the start', async () => {
  const { phone } = await createPhonesWithUnreadableTasting();
  const getArchive = interceptRequests(phone, 'getArchive');

  await syncPhones(phone, phone);

  expect(getArchive.mock.calls.map(([cursor]) => cursor)).toEqual(['1', '1']);
});

test('a recovered record is uploaded to the account that was added meanwhile', async () => {
  const { phone, recoverRecord } = await createPhonesWithUnreadableTasting();
  await switchAccount(phone);
  await phone.sync.syncWithConsent();

  await syncPhones(await recoverRecord());

  expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ name: 'Lusitanias' }]);
});

test('a recovered record receives the edit that it missed', async () => {
  const { phone, otherPhone, id, recoverRecord } = await createPhonesWithUnreadableTasting();
  await editTasting(otherPhone, id, { overall: 'Cedar.' });
  await syncPhones(otherPhone, phone);
  const recoveredPhone = await recoverRecord();

  await syncPhones(recoveredPhone);

  expect(recoveredPhone.tastings.getRecord(id).overall).toBe('Cedar.');
});
