import { buildTasting } from '@/__tests__/support/builders';
import {
  dropRequest,
  interceptRequests,
  runBeforeResponse,
  type Interceptor,
} from '@/__tests__/support/interceptRequests';
import {
  addTasting,
  advanceClock,
  createPhones,
  createPhonesWithTasting,
  editTasting,
  listTastingNames,
  restartPhone,
  syncPhones,
} from '@/__tests__/support/syncPhones';

test('merges against an edit made during the request', async () => {
  const { phone, otherPhone, id } = await createPhonesWithTasting();
  await editTasting(otherPhone, id, { overall: 'Earlier.' });
  await syncPhones(otherPhone);
  advanceClock(phone, 1000);
  const editNote = () => editTasting(phone, id, { overall: 'Later.' });
  interceptRequests(phone, 'getArchive', runBeforeResponse(editNote));

  await phone.sync.download();

  expect(phone.tastings.getRecord(id)).toMatchObject({ overall: 'Later.', syncState: 'dirty' });
});

test('two edits with the same updatedAt end as the one that reached the server first', async () => {
  const { phone, otherPhone, id } = await createPhonesWithTasting();
  await editTasting(phone, id, { overall: 'Second.' });
  await editTasting(otherPhone, id, { overall: 'First.' });

  await syncPhones(otherPhone, phone, otherPhone);

  expect(phone.tastings.getRecord(id)).toMatchObject({ overall: 'First.', syncState: 'synced' });
  expect(otherPhone.tastings.getRecord(id)).toEqual(phone.tastings.getRecord(id));
});

test('a tombstone removes the local entry', async () => {
  const { phone, otherPhone, id } = await createPhonesWithTasting();
  await otherPhone.tastings.deleteTasting(id);

  await syncPhones(otherPhone, phone);

  expect(listTastingNames(phone)).toEqual([]);
});

test('Undo of a synced delete restores the entry on the other phone', async () => {
  const { phone, otherPhone, id } = await createPhonesWithTasting();
  await otherPhone.tastings.deleteTasting(id);
  await syncPhones(otherPhone, phone);
  await otherPhone.tastings.restoreTasting(id);

  await syncPhones(otherPhone, phone);

  expect(listTastingNames(phone)).toEqual(['Lusitanias']);
});

test('repeats a page whose records could not be written', async () => {
  const { phone, otherPhone } = await createPhonesWithTasting();
  await addTasting(otherPhone, 'Shorts');
  await syncPhones(otherPhone);
  jest.spyOn(phone.services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

  const results = [await phone.sync.download(), await phone.sync.download()];

  expect(results.map((result) => result.status)).toEqual(['storageError', 'completed']);
  expect(listTastingNames(phone)).toEqual(['Lusitanias', 'Shorts']);
});

test('stores the time of the last sync, not of a failed attempt', async () => {
  const [phone] = await createPhones(1);
  phone.services.clock.time = new Date('2027-01-08T12:00:00.000Z');
  await syncPhones(phone);
  advanceClock(phone, 60_000);
  interceptRequests(phone, 'getArchive', dropRequest);

  await phone.sync.syncNow();

  const { sync } = await restartPhone(phone);
  expect(sync.meta.getState().lastSyncAt).toBe('2027-01-08T12:00:00.000Z');
});

describe('a downloaded record that fails validation', () => {
  const invalidTasting = buildTasting({ name: 'Lusitanias' });

  const addUnknownColour: Interceptor = async (sendRequest) => {
    const page = await sendRequest();
    return { ...page, tastings: page.tastings.with(0, { ...page.tastings[0], colour: 'candela' }) };
  };

  async function downloadInvalidTasting() {
    const [phone, otherPhone] = await createPhones(2);
    await otherPhone.tastings.writeRecords(() => [
      invalidTasting,
      buildTasting({ name: 'Shorts' }),
    ]);
    interceptRequests(phone, 'getArchive', addUnknownColour);
    await syncPhones(otherPhone, phone);
    return phone;
  }

  test('is skipped without blocking the rest', async () => {
    const phone = await downloadInvalidTasting();

    expect(listTastingNames(phone)).toEqual(['Shorts']);
    expect(phone.sync.meta.getState().skippedIds).toEqual([invalidTasting.id]);
  });

  test('is reported without its content', async () => {
    const phone = await downloadInvalidTasting();

    const expected = `invalid fields [colour] in downloaded record id=${invalidTasting.id}`;
    expect(phone.services.crashReporter.errors).toEqual([new Error(expected)]);
  });

  test('arrives with Download once the app can read it', async () => {
    const phone = await restartPhone(await downloadInvalidTasting());

    await phone.sync.download();

    expect(listTastingNames(phone)).toEqual(['Lusitanias', 'Shorts']);
    expect(phone.sync.meta.getState().skippedIds).toEqual([]);
  });
});
