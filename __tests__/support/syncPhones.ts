import { omit, range, sortBy } from 'es-toolkit';

import { createFakeServer } from '@/dev/fakes/fakeServer';
import { createFakeServices, type FakeServices } from '@/dev/fakes/fakeServices';
import { createApiClient } from '@/services/api/apiClient';
import { createPhotoFields, type Tasting } from '@/services/tastings/tasting';

import { buildAccount, buildEntryFields, buildTasting } from './builders';
import { launchStores, seedStores } from './seedStores';

/** A premium phone's services and stores. */
export type Phone = Awaited<ReturnType<typeof createPhone>>;

async function createPhone(services: FakeServices, account: ReturnType<typeof buildAccount>) {
  return { services, account, ...(await seedStores(services, { isPremium: true })) };
}

/** Phones signed in to one new account: on the server at `serverUrl`, or else on a fake one. */
export async function createPhones(phoneCount: number, serverUrl?: string) {
  const account = buildAccount();
  const fakeServer = createFakeServer();
  const phones: Phone[] = [];
  for (let index = 0; index < phoneCount; index++) {
    const services = createFakeServices(fakeServer);
    if (serverUrl) services.api = createApiClient(serverUrl);
    const phone = await createPhone(services, account);
    await (index === 0 ? phone.session.signUp(account) : phone.session.signIn(account));
    phones.push(phone);
  }
  return phones;
}

/** Drops everything in memory and loads the stores again. */
export async function restartPhone(phone: Phone): Promise<Phone> {
  return { ...phone, ...(await launchStores(phone.services)) };
}

export async function switchAccount(phone: Phone) {
  await phone.session.signOut();
  await phone.session.signUp(buildAccount());
}

export function getClient(phone: Phone) {
  const { session } = phone.session.getState();
  if (!session) throw new Error(`no session for email=${phone.account.email}`);
  return session.client;
}

export function getFakeArchive({ services, account }: Phone) {
  return services.server.accountsByEmail.get(account.email).archive;
}

/** Returns the new tasting's id. */
export async function addTasting(phone: Phone, name = 'Lusitanias') {
  const id = phone.services.createId();
  await phone.tastings.addTasting(id, buildEntryFields({ name }));
  return id;
}

export function addTastings(phone: Phone, tastingCount: number) {
  return phone.tastings.writeRecords(() => range(tastingCount).map(() => buildTasting()));
}

export function editTasting(phone: Phone, id: string, changes: Partial<Tasting>) {
  return phone.tastings.updateRecord(id, () => changes);
}

/** Adds or replaces the tasting's photo, and returns its key. */
export async function attachPhoto(phone: Phone, id: string) {
  const key = await phone.services.photos.importPhoto('file:///cache/image.jpg');
  await editTasting(phone, id, createPhotoFields(key));
  return key;
}

export async function addTastingWithPhoto(phone: Phone, name?: string) {
  const id = await addTasting(phone, name);
  return { id, key: await attachPhoto(phone, id) };
}

/** Syncs each phone in turn, and throws unless every run completes. */
export async function syncPhones(...phones: Phone[]) {
  for (const phone of phones) {
    const { status } = await phone.sync.syncNow();
    if (status !== 'completed') throw new Error(`sync ended with status=${status}`);
  }
}

/** Two phones that have both synced the tasting `id`. */
export async function createPhonesWithTasting(serverUrl?: string) {
  const [phone, otherPhone] = await createPhones(2, serverUrl);
  const id = await addTasting(phone);
  await syncPhones(phone, otherPhone);
  return { phone, otherPhone, id };
}

export function advanceClock({ services }: Phone, durationMs: number) {
  services.clock.time = new Date(services.clock.time.getTime() + durationMs);
}

export function listTastingNames(phone: Phone) {
  return phone.tastings
    .getLiveRecords()
    .map((tasting) => tasting.name)
    .sort();
}

/** The phone's records as the server would list them, sorted by id. */
export function getLocalArchive(phone: Phone) {
  const tastings = phone.tastings.getAllRecords();
  const listItems = phone.listItems.getAllRecords();
  return {
    tastings: sortBy(tastings, ['id']).map((tasting) => omit(tasting, ['photoUri', 'syncState'])),
    listItems: sortBy(listItems, ['id']).map((item) => omit(item, ['syncState'])),
  };
}

/** Every record of the phone's account, sorted by id. */
export async function fetchServerArchive(phone: Phone) {
  const tastings = [];
  const listItems = [];
  let page = null;
  do {
    page = await getClient(phone).getArchive(page?.cursor ?? null, null);
    tastings.push(...page.tastings);
    listItems.push(...page.listItems);
  } while (page.hasMore);
  return { tastings: sortBy(tastings, ['id']), listItems: sortBy(listItems, ['id']) };
}
