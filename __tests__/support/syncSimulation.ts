import { groupBy, maxBy, omit, range } from 'es-toolkit';
import fc from 'fast-check';

import type { SyncedRecord } from '@/services/records/syncedRecord';

import { buildListItem } from './builders';
import {
  dropRequest,
  dropResponse,
  interceptRequests,
  passRequest,
  runBeforeResponse,
} from './interceptRequests';
import {
  addTasting,
  advanceClock,
  attachPhoto,
  editTasting,
  fetchServerArchive,
  getLocalArchive,
  restartPhone,
  syncPhones,
  type Phone,
} from './syncPhones';

export const PHONE_COUNT = 3;
const HOUR_MS = 3_600_000;

interface Simulation {
  phones: Phone[];
  /** Every version of a record that a user saved. */
  writes: SyncedRecord[];
}

const phoneIndexArbitrary = fc.nat(PHONE_COUNT - 1);

const editArbitrary = fc.record({
  type: fc.constantFrom(
    'addTasting',
    'editNote',
    'replacePhoto',
    'deleteTasting',
    'addItem',
    'consumeItem',
  ),
  phoneIndex: phoneIndexArbitrary,
  // A small range makes the phones edit the same records.
  recordIndex: fc.nat(2),
});

const clockArbitrary = fc.record({
  type: fc.constant('shiftClock'),
  phoneIndex: phoneIndexArbitrary,
  offsetMs: fc.constantFrom(-HOUR_MS, -1, 1, HOUR_MS),
});

const restartArbitrary = fc.record({
  type: fc.constant('restart'),
  phoneIndex: phoneIndexArbitrary,
});

const syncFields = {
  phoneIndex: phoneIndexArbitrary,
  operation: fc.constantFrom('syncNow', 'upload', 'download'),
};

const syncArbitrary = fc.record({ type: fc.constant('sync'), ...syncFields });

const faultySyncArbitrary = fc.record({
  type: fc.constant('faultySync'),
  ...syncFields,
  method: fc.constantFrom(
    'getArchive',
    'putArchive',
    'getMissingPhotoKeys',
    'getPhoto',
    'putPhoto',
  ),
  callIndex: fc.constantFrom(0, 0, 1),
  fault: fc.constantFrom('dropRequest', 'dropResponse', 'fillStorage', 'edit', 'otherPhoneSyncs'),
  edit: editArbitrary,
});

export const stepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: editArbitrary, weight: 8 },
    { arbitrary: syncArbitrary, weight: 3 },
    { arbitrary: faultySyncArbitrary, weight: 6 },
    { arbitrary: clockArbitrary, weight: 2 },
    { arbitrary: restartArbitrary, weight: 1 },
  ),
  { maxLength: 80, size: 'max' },
);

/** Returns the id of the changed record, or undefined if the phone has none at `recordIndex`. */
async function changeRecord(phone: Phone, { type, recordIndex }, note: string) {
  if (type === 'addTasting') return addTasting(phone);
  if (type === 'addItem') {
    const item = buildListItem({ quantity: 50 });
    await phone.listItems.writeRecords(() => [item]);
    return item.id;
  }

  const store = type === 'consumeItem' ? phone.listItems : phone.tastings;
  const id = store.getLiveRecords()[recordIndex]?.id;
  if (id === undefined) return undefined;
  if (type === 'consumeItem') await phone.listItems.consumeItem(id);
  if (type === 'editNote') await editTasting(phone, id, { overall: note });
  if (type === 'replacePhoto') await attachPhoto(phone, id);
  if (type === 'deleteTasting') await phone.tastings.deleteTasting(id);
  return id;
}

async function runEdit({ writes }: Simulation, phone: Phone, edit) {
  const id = await changeRecord(phone, edit, `note ${writes.length}`);
  if (id !== undefined) writes.push(phone.tastings.getRecord(id) ?? phone.listItems.getRecord(id));
}

async function runFaultySync(simulation: Simulation, phone: Phone, step) {
  const otherPhone = simulation.phones[(step.phoneIndex + 1) % PHONE_COUNT];
  const interceptors = {
    dropRequest,
    dropResponse,
    fillStorage: runBeforeResponse(() => (phone.services.storage.isFull = true)),
    edit: runBeforeResponse(() => runEdit(simulation, phone, step.edit)),
    otherPhoneSyncs: runBeforeResponse(otherPhone.sync.syncNow),
  };
  const earlierCalls = range(step.callIndex).map(() => passRequest);
  const spy = interceptRequests(phone, step.method, ...earlierCalls, interceptors[step.fault]);
  await phone.sync[step.operation]();
  spy.mockRestore();
  phone.services.storage.isFull = false;
}

async function runStep(simulation: Simulation, step) {
  const phone = simulation.phones[step.phoneIndex];
  switch (step.type) {
    case 'shiftClock':
      return advanceClock(phone, step.offsetMs);
    case 'restart':
      simulation.phones[step.phoneIndex] = await restartPhone(phone);
      return;
    case 'sync':
      return phone.sync[step.operation]();
    case 'faultySync':
      return runFaultySync(simulation, phone, step);
    default:
      return runEdit(simulation, phone, step);
  }
}

/** Of writes with the same `updatedAt`, any one may survive. */
function expectLatestWrites(records: { id: string }[], writes: SyncedRecord[]) {
  const writesById = groupBy(writes, (write) => write.id);
  expect(records.map(({ id }) => id).sort()).toEqual(Object.keys(writesById).sort());
  for (const record of records) {
    const latest = maxBy(writesById[record.id], (write) => Date.parse(write.updatedAt));
    const expected = writesById[record.id]
      .filter((write) => write.updatedAt === latest.updatedAt)
      .map((write) => omit(write, ['photoUri', 'syncState']));
    expect(expected).toContainEqual(record);
  }
}

/** A photo is gone only if its phone discarded it before the upload and another edit then won. */
function expectSharedPhotos(phone: Phone, phones: Phone[]) {
  const existingKeys = new Set(phones.flatMap(({ services }) => [...services.photos.files.keys()]));
  for (const { photoUri, photoRemoteKey } of phone.tastings.getLiveRecords()) {
    const photoExists = existingKeys.has(photoRemoteKey);
    expect(photoUri).toBe(photoExists ? photoRemoteKey : null);
    expect(phone.services.photos.files.has(photoRemoteKey)).toBe(photoExists);
  }
}

/** Runs `steps`, then syncs every phone twice: once to upload, once to see the others' uploads. */
export async function expectConvergence(phones: Phone[], steps: unknown[]) {
  const simulation: Simulation = { phones, writes: [] };
  // A first sync discards tombstones, which `expectLatestWrites` would take for lost writes.
  await syncPhones(...phones);
  for (const step of steps) await runStep(simulation, step);
  await syncPhones(...phones, ...phones);

  const serverArchive = await fetchServerArchive(phones[0]);
  expectLatestWrites([...serverArchive.tastings, ...serverArchive.listItems], simulation.writes);
  for (const phone of phones) {
    expect(getLocalArchive(phone)).toEqual(serverArchive);
    expect(phone.tastings.getPendingRecords()).toEqual([]);
    expect(phone.listItems.getPendingRecords()).toEqual([]);
    expectSharedPhotos(phone, phones);
  }
}
