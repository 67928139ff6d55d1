import { buildListItem } from '@/__tests__/support/builders';
import {
  dropRequest,
  interceptRequests,
  runBeforeResponse,
} from '@/__tests__/support/interceptRequests';
import {
  addTasting,
  attachPhoto,
  createPhonesWithTasting,
  editTasting,
  fetchServerArchive,
  listTastingNames,
  syncPhones,
  type Phone,
} from '@/__tests__/support/syncPhones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startAutoSync() {
  const phones = await createPhonesWithTasting();
  phones.phone.autoSync.start();
  const getArchive = interceptRequests(phones.phone, 'getArchive');
  return { ...phones, getRunCount: () => getArchive.mock.calls.length };
}

async function expirePremium(phone: Phone) {
  await phone.services.billing.expirePremium();
  await phone.entitlement.refreshEntitlement();
}

test('a burst of edits is one sync', async () => {
  const { phone, id, getRunCount } = await startAutoSync();

  for (const overall of ['C', 'Ce', 'Cedar']) {
    await editTasting(phone, id, { overall });
    await jest.advanceTimersByTimeAsync(1000);
  }
  await jest.runAllTimersAsync();

  expect(getRunCount()).toBe(1);
  expect(phone.tastings.getRecord(id).syncState).toBe('synced');
});

test('a new list item syncs', async () => {
  const { phone } = await startAutoSync();

  await phone.listItems.writeRecords(() => [buildListItem()]);
  await jest.runAllTimersAsync();

  expect((await fetchServerArchive(phone)).listItems).toHaveLength(1);
});

test('deferred edits sync only when the deferral ends', async () => {
  const { phone, id, getRunCount } = await startAutoSync();
  const endDeferral = phone.autoSync.deferEdits();
  await editTasting(phone, id, { overall: 'Cedar.' });
  await jest.runAllTimersAsync();
  expect(getRunCount()).toBe(0);

  endDeferral();
  await jest.advanceTimersByTimeAsync(0);

  expect(getRunCount()).toBe(1);
});

test('an edit made during a run gets a run of its own', async () => {
  const { phone, id } = await startAutoSync();
  const editAgain = () => editTasting(phone, id, { overall: 'Second.' });
  interceptRequests(phone, 'putArchive', runBeforeResponse(editAgain));

  await editTasting(phone, id, { overall: 'First.' });
  await jest.runAllTimersAsync();

  expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ overall: 'Second.' }]);
});

test('an entry that a run leaves dirty does not start another run', async () => {
  const { phone, id, getRunCount } = await startAutoSync();
  interceptRequests(phone, 'putPhoto', dropRequest);

  await attachPhoto(phone, id);
  await jest.runAllTimersAsync();

  expect(getRunCount()).toBe(1);
});

test('requests made during a run share one further run', async () => {
  const { phone } = await createPhonesWithTasting();
  const { requestSync } = phone.autoSync;
  const requestThreeSyncs = () => void Promise.all([requestSync(), requestSync(), requestSync()]);
  const getArchive = interceptRequests(phone, 'getArchive', runBeforeResponse(requestThreeSyncs));

  await requestSync();
  await jest.runAllTimersAsync();

  expect(getArchive).toHaveBeenCalledTimes(2);
});

test('syncs after sign-in', async () => {
  const { phone, otherPhone } = await startAutoSync();
  await phone.session.signOut();
  await addTasting(otherPhone, 'Shorts');
  await syncPhones(otherPhone);

  await phone.session.signIn(phone.account);
  await jest.runAllTimersAsync();

  expect(listTastingNames(phone)).toEqual(['Lusitanias', 'Shorts']);
});

test('does not sync without premium', async () => {
  const { phone, id, getRunCount } = await startAutoSync();
  await expirePremium(phone);

  await editTasting(phone, id, { overall: 'Cedar.' });
  await jest.runAllTimersAsync();

  expect(getRunCount()).toBe(0);
});

test('syncs after a purchase', async () => {
  const { phone, getRunCount } = await startAutoSync();
  await expirePremium(phone);

  await phone.entitlement.purchasePackage('yearly');
  await jest.runAllTimersAsync();

  expect(getRunCount()).toBe(1);
});
