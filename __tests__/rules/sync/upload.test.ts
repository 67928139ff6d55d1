import { buildListItem } from '@/__tests__/support/builders';
import {
  dropRequest,
  dropResponse,
  interceptRequests,
  passRequest,
  runBeforeRequest,
  runBeforeResponse,
} from '@/__tests__/support/interceptRequests';
import {
  addTasting,
  addTastings,
  advanceClock,
  attachPhoto,
  createPhones,
  createPhonesWithTasting,
  editTasting,
  fetchServerArchive,
  listTastingNames,
  syncPhones,
  type Phone,
} from '@/__tests__/support/syncPhones';

function uploadFirstFrom(otherPhone: Phone) {
  return runBeforeRequest(async () => {
    await addTasting(otherPhone, 'Shorts');
    await syncPhones(otherPhone);
  });
}

test('sends at most 100 records a request', async () => {
  const [phone] = await createPhones(1);
  await addTastings(phone, 250);
  const putArchive = interceptRequests(phone, 'putArchive');

  const result = await phone.sync.upload();

  expect(putArchive.mock.calls.map(([changes]) => changes.tastings.length)).toEqual([100, 100, 50]);
  expect(result).toMatchObject({ status: 'completed', uploadedRecordCount: 250 });
});

test.each(['photoUri', 'syncState'])('does not send %s', async (fieldName) => {
  const { phone } = await createPhonesWithTasting();

  const { tastings } = await fetchServerArchive(phone);

  expect(tastings[0]).not.toHaveProperty(fieldName);
});

test('a changed humidor quantity reaches the other phone', async () => {
  const [phone, otherPhone] = await createPhones(2);
  const item = buildListItem({ quantity: 3 });
  await phone.listItems.writeRecords(() => [item]);
  await syncPhones(phone, otherPhone);
  await phone.listItems.consumeItem(item.id);

  await syncPhones(phone, otherPhone);

  expect(otherPhone.listItems.getLiveRecords()).toMatchObject([{ quantity: 2 }]);
});

test('a record edited during its upload stays dirty', async () => {
  const [phone] = await createPhones(1);
  const id = await addTasting(phone);
  const editNote = () => editTasting(phone, id, { overall: 'Cedar.' });
  interceptRequests(phone, 'putArchive', runBeforeResponse(editNote));

  await phone.sync.upload();

  expect(phone.tastings.getRecord(id)).toMatchObject({ overall: 'Cedar.', syncState: 'dirty' });
});

test('an edit made after a lost response survives the echo of the first upload', async () => {
  const [phone] = await createPhones(1);
  const id = await addTasting(phone);
  interceptRequests(phone, 'putArchive', dropResponse);
  await phone.sync.upload();
  await editTasting(phone, id, { overall: 'Cedar.' });

  await syncPhones(phone);

  expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ overall: 'Cedar.' }]);
});

test('keeps the batches that preceded a failure synced', async () => {
  const [phone] = await createPhones(1);
  await addTastings(phone, 130);
  interceptRequests(phone, 'putArchive', passRequest, dropRequest);

  const result = await phone.sync.upload();

  expect(result).toMatchObject({ status: 'offline', uploadedRecordCount: 100 });
  expect(phone.tastings.getState().pendingCount).toBe(30);
});

test('downloads, merges and retries after a 412', async () => {
  const [phone, otherPhone] = await createPhones(2);
  await addTasting(phone, 'Lusitanias');
  interceptRequests(phone, 'putArchive', uploadFirstFrom(otherPhone));

  const result = await phone.sync.upload();

  expect(result).toMatchObject({ status: 'completed', uploadedRecordCount: 1 });
  expect(listTastingNames(phone)).toEqual(['Lusitanias', 'Shorts']);
});

test('stops at a second 412 with the record still pending', async () => {
  const [phone, otherPhone] = await createPhones(2);
  const id = await addTasting(phone);
  interceptRequests(phone, 'putArchive', uploadFirstFrom(otherPhone), uploadFirstFrom(otherPhone));

  const result = await phone.sync.upload();

  expect(result.status).toBe('conflict');
  expect(phone.tastings.getRecord(id).syncState).toBe('local');
});

test('does not move the cursor past a change stored between two batches', async () => {
  const [phone, otherPhone] = await createPhones(2);
  await addTastings(phone, 101);
  interceptRequests(phone, 'putArchive', passRequest, uploadFirstFrom(otherPhone));

  await phone.sync.upload();

  expect(listTastingNames(phone)).toContain('Shorts');
});

test('takes the later server copy instead of marking an outdated edit synced', async () => {
  const { phone, otherPhone, id } = await createPhonesWithTasting();
  await editTasting(phone, id, { overall: 'Earlier.' });
  advanceClock(otherPhone, 1000);
  await editTasting(otherPhone, id, { overall: 'Later.' });
  await syncPhones(otherPhone);

  await phone.sync.upload();

  expect(phone.tastings.getRecord(id)).toMatchObject({ overall: 'Later.', syncState: 'synced' });
});

test('a sync without changes makes two requests', async () => {
  const { phone } = await createPhonesWithTasting();
  const methods = [
    'getArchive',
    'getMissingPhotoKeys',
    'putArchive',
    'getPhoto',
    'putPhoto',
  ] as const;
  const spies = methods.map((method) => interceptRequests(phone, method));

  await syncPhones(phone);

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1, 0, 0, 0]);
});

test('a sync of one edit with a photo does not scan the archive', async () => {
  const { phone, id } = await createPhonesWithTasting();
  await attachPhoto(phone, id);
  const getAllRecords = jest.spyOn(phone.tastings, 'getAllRecords');
  const getLiveRecords = jest.spyOn(phone.tastings, 'getLiveRecords');

  await syncPhones(phone);

  expect(getAllRecords).not.toHaveBeenCalled();
  expect(getLiveRecords).not.toHaveBeenCalled();
});

test('concurrent calls run one after the other', async () => {
  const [phone] = await createPhones(1);
  await addTasting(phone);

  const results = await Promise.all([phone.sync.upload(), phone.sync.upload()]);

  expect(results.map((result) => result.uploadedRecordCount)).toEqual([1, 0]);
});
