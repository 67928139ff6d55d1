import { createFakeServices } from '@/dev/fakes/fakeServices';

import fixture from '../../fixtures/storage-version-1.json';
import { launchStores } from '../../support/seedStores';

// The fixture is what version 1.0.0 writes. Never edit it: add one for each new schemaVersion.
async function launchFromFixture() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(fixture.storage))
    services.storage.values.set(key, JSON.stringify(value));
  for (const photoName of fixture.photoNames)
    services.photos.files.set(photoName, new ArrayBuffer(1));
  await services.tokenStorage.writeToken('token');
  return { services, stores: await launchStores(services) };
}

function readLoadedValue(stores, key: string) {
  const [kind, id] = key.split(':');
  if (kind === 'tasting') return stores.tastings.getRecord(id);
  if (kind === 'listItem') return stores.listItems.getRecord(id);
  if (kind === 'user') return stores.session.getState().session;
  if (kind === 'syncMeta') return stores.sync.meta.getState();
  if (kind === 'chatPreferences') {
    const userId = fixture.storage.user.data.user.id;
    return { accounts: { [userId]: stores.chatPreferences.getAccountStore(userId).getState() } };
  }
  return stores[kind].getState();
}

test.each(Object.entries(fixture.storage))(
  'schema version 1 opens %s whole',
  async (key, { data }) => {
    const { stores } = await launchFromFixture();

    expect(readLoadedValue(stores, key)).toMatchObject(data);
  },
);

test('schema version 1 keeps all of its photos', async () => {
  const { services } = await launchFromFixture();

  expect(await services.photos.listPhotoNames()).toEqual(fixture.photoNames);
});
