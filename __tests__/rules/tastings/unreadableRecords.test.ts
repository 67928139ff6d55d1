import { range, sumBy } from 'es-toolkit';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import type { FakeStorage } from '@/dev/fakes/fakeStorage';
import { createPhotoFields } from '@/services/tastings/tasting';

import { buildTasting } from '../../support/builders';
import { launchStores, seedStores } from '../../support/seedStores';

function rejectReadsOver2Mb(storage: FakeStorage) {
  const { multiGet } = storage;
  storage.multiGet = async (keys) => {
    const entries = await multiGet(keys);
    if (sumBy(entries, ([, value]) => value?.length ?? 0) > 2_000_000)
      throw new Error('Row too big');
    return entries;
  };
}

describe.each([
  ['truncated JSON', '{"schemaVersion":1,"data":{"overall":"Private'],
  ['a newer schemaVersion', '{"schemaVersion":3,"data":{"overall":"Private"}}'],
  ['missing fields', '{"schemaVersion":1,"data":{"overall":"Private"}}'],
  ['more than 2 MB', 'Private'.repeat(300_000)],
])('among 1,200 tastings of 2 kB, one with %s', (_, damagedValue) => {
  const services = createFakeServices();
  const damaged = buildTasting();
  let stores;

  beforeAll(async () => {
    const photoFields = createPhotoFields(await services.photos.importPhoto('image.jpg'));
    const others = range(1199).map(() => buildTasting({ overall: 'a'.repeat(1200) }));
    await seedStores(services, { tastings: [{ ...damaged, ...photoFields }, ...others] });
    services.storage.values.set(`tasting:${damaged.id}`, damagedValue);
    rejectReadsOver2Mb(services.storage);
    stores = await launchStores(services);
  });

  test('does not stop the others from loading', () => {
    expect(stores.tastings.getState()).toMatchObject({ liveCount: 1199, unreadableCount: 1 });
  });

  test('keeps its photo', () => {
    expect(services.photos.files.size).toBe(1);
  });

  test('is reported without its content', () => {
    expect(services.crashReporter.errors.map(String)).toEqual([
      expect.not.stringContaining('Private'),
    ]);
  });

  test('is not overwritten', async () => {
    await stores.tastings.writeRecords(() => [damaged]);

    expect(services.storage.values.get(`tasting:${damaged.id}`)).toBe(damagedValue);
  });
});
