import bundled from '@/assets/catalogue.json';
import { createFakeServices } from '@/dev/fakes/fakeServices';

import { launchStores } from '../../support/seedStores';

const CACHED_VERSION = bundled.version + 5;

function serializeCatalogue(changes: object) {
  return JSON.stringify({ ...bundled, version: CACHED_VERSION + 1, ...changes });
}

async function launchWithCache() {
  const services = createFakeServices();
  await services.files.writeDocument(
    'catalogue.json',
    serializeCatalogue({ version: CACHED_VERSION }),
  );
  return { services, catalogue: (await launchStores(services)).catalogue };
}

test('a newer download is still in use after a restart', async () => {
  const { services, catalogue } = await launchWithCache();
  services.server.catalogueText = serializeCatalogue({});

  await catalogue.refreshCatalogue();

  expect((await launchStores(services)).catalogue.getState().version).toBe(CACHED_VERSION + 1);
});

test.each([
  ['truncated', serializeCatalogue({}).slice(0, 5000)],
  ['a login page', '<html>Sign in to the Wi-Fi</html>'],
  ['without cigars', serializeCatalogue({ cigars: [] })],
  ['of an unknown format', serializeCatalogue({ formatVersion: 2 })],
  ['older', serializeCatalogue({ version: CACHED_VERSION - 1 })],
])('a download that is %s keeps the cached catalogue', async (_, catalogueText) => {
  const { services, catalogue } = await launchWithCache();
  services.server.catalogueText = catalogueText;

  await catalogue.refreshCatalogue();

  expect((await launchStores(services)).catalogue.getState().version).toBe(CACHED_VERSION);
});

test('a refresh while offline is silent', async () => {
  const { services, catalogue } = await launchWithCache();
  services.network.setOnline(false);

  await catalogue.refreshCatalogue();

  expect(services.crashReporter.errors).toEqual([]);
});

test('a damaged cache leaves the bundled catalogue in use', async () => {
  const services = createFakeServices();
  await services.files.writeDocument('catalogue.json', '{"version": 99');

  const { catalogue } = await launchStores(services);

  expect(catalogue.getState().version).toBe(bundled.version);
});
