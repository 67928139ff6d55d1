import { buildListItem } from '@/__tests__/support/builders';
import {
  dropResponse,
  interceptRequests,
  runBeforeResponse,
} from '@/__tests__/support/interceptRequests';
import {
  addTasting,
  addTastings,
  createPhones,
  createPhonesWithTasting,
  fetchServerArchive,
  getLocalArchive,
  listTastingNames,
  restartPhone,
  switchAccount,
  syncPhones,
} from '@/__tests__/support/syncPhones';

test('signing out discards the response of a running download and keeps the archive', async () => {
  const { phone, otherPhone } = await createPhonesWithTasting();
  await addTasting(otherPhone, 'Shorts');
  await syncPhones(otherPhone);
  interceptRequests(phone, 'getArchive', runBeforeResponse(phone.session.signOut));

  const result = await phone.sync.syncNow();

  expect(result.status).toBe('signedOut');
  expect(listTastingNames(phone)).toEqual(['Lusitanias']);
  expect(phone.services.crashReporter.errors).toEqual([]);
});

test('switching accounts during an upload sends no further batch to either', async () => {
  const [phone, otherPhone] = await createPhones(2);
  await addTastings(phone, 130);
  interceptRequests(
    phone,
    'putArchive',
    runBeforeResponse(() => switchAccount(phone)),
  );

  await phone.sync.syncNow();

  expect((await fetchServerArchive(otherPhone)).tastings).toHaveLength(100);
  expect((await fetchServerArchive(phone)).tastings).toEqual([]);
});

test('consent that is queued for one account does not apply to the next', async () => {
  const { phone } = await createPhonesWithTasting();
  interceptRequests(
    phone,
    'getArchive',
    runBeforeResponse(() => switchAccount(phone)),
  );

  await Promise.all([phone.sync.syncNow(), phone.sync.syncWithConsent()]);

  expect((await fetchServerArchive(phone)).tastings).toEqual([]);
});

test.each(['syncNow', 'upload', 'download'] as const)(
  '%s needs consent for another account, also after a restart',
  async (operation) => {
    const { phone } = await createPhonesWithTasting();
    await switchAccount(phone);
    const { sync } = await restartPhone(phone);

    expect(await sync[operation]()).toMatchObject({ status: 'needsConsent' });
  },
);

test('an entry deleted before the first sync is not uploaded', async () => {
  const [phone] = await createPhones(1);
  await phone.tastings.deleteTasting(await addTasting(phone));

  await syncPhones(phone);

  expect((await fetchServerArchive(phone)).tastings).toEqual([]);
});

test('Undo of a delete that preceded the first sync uploads the entry', async () => {
  const [phone] = await createPhones(1);
  const id = await addTasting(phone);
  await phone.tastings.deleteTasting(id);
  await syncPhones(phone);
  await phone.tastings.restoreTasting(id);

  await syncPhones(phone);

  expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ id, deleted: false }]);
});

test('consent sends no deleted entry to the new account', async () => {
  const { phone, id } = await createPhonesWithTasting();
  await phone.tastings.deleteTasting(id);
  await switchAccount(phone);

  await phone.sync.syncWithConsent();

  expect((await fetchServerArchive(phone)).tastings).toEqual([]);
});

test('what was deleted under a second account stays in the first', async () => {
  const { phone, otherPhone, id } = await createPhonesWithTasting();
  const item = buildListItem();
  await phone.listItems.writeRecords(() => [item]);
  await syncPhones(phone);
  await switchAccount(phone);
  await phone.sync.syncWithConsent();
  await phone.tastings.deleteTasting(id);
  await phone.listItems.deleteItem(item.id);
  await phone.session.signOut();
  await phone.session.signIn(phone.account);

  await phone.sync.syncWithConsent();

  const expected = { tastings: [{ deleted: false }], listItems: [{ deleted: false }] };
  expect(await fetchServerArchive(otherPhone)).toMatchObject(expected);
  expect(getLocalArchive(phone)).toMatchObject(expected);
});

test('a first sync that fails still ties the records to its account', async () => {
  const [phone] = await createPhones(1);
  await addTasting(phone);
  interceptRequests(phone, 'putArchive', dropResponse);
  await phone.sync.syncNow();
  await switchAccount(phone);

  expect(await phone.sync.syncNow()).toMatchObject({ status: 'needsConsent' });
});

test('needs consent if the stored account is unreadable', async () => {
  const { phone } = await createPhonesWithTasting();
  phone.services.storage.values.set('syncMeta', '{truncated');
  const { sync } = await restartPhone(phone);

  expect(await sync.syncNow()).toMatchObject({ status: 'needsConsent' });
});

test('a change that met a 401 is uploaded after signing in again, without consent', async () => {
  const { phone } = await createPhonesWithTasting();
  await addTasting(phone, 'Shorts');
  phone.services.server.accountsByToken.clear();
  expect(await phone.sync.syncNow()).toMatchObject({ status: 'signedOut' });
  await phone.session.signIn(phone.account);

  const result = await phone.sync.syncNow();

  expect(result).toMatchObject({ status: 'completed', uploadedRecordCount: 1 });
});
