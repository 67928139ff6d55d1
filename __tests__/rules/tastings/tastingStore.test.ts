import { randomUUID } from 'node:crypto';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { TastingLimitError } from '@/services/billing/premiumRules';

import { buildEntryFields, buildTasting } from '../../support/builders';
import { launchStores, seedStores } from '../../support/seedStores';

test('of two simultaneous adds, only one gets the last free slot', async () => {
  const { tastings } = await seedStores(createFakeServices(), {
    tastings: [buildTasting(), buildTasting()],
  });

  const results = await Promise.allSettled([
    tastings.addTasting(randomUUID(), buildEntryFields()),
    tastings.addTasting(randomUUID(), buildEntryFields()),
  ]);

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
});

test('undoing a delete needs a free slot', async () => {
  const deleted = buildTasting({ deleted: true });
  const { tastings } = await seedStores(createFakeServices(), {
    tastings: [deleted, buildTasting(), buildTasting(), buildTasting()],
  });

  await expect(tastings.restoreTasting(deleted.id)).rejects.toThrow(TastingLimitError);
});

test('an edit is later than the version it was made on, even if the clock is behind', async () => {
  const tasting = buildTasting({ updatedAt: '2028-01-01T00:00:00.000Z', syncState: 'synced' });
  const { tastings } = await seedStores(createFakeServices(), { tastings: [tasting] });

  await tastings.updateRecord(tasting.id, () => ({ overall: 'Edited' }));

  expect(tastings.getRecord(tasting.id)).toMatchObject({
    updatedAt: '2028-01-01T00:00:00.001Z',
    syncState: 'dirty',
  });
});

test('an edit writes only its own record', async () => {
  const services = createFakeServices();
  const tasting = buildTasting();
  const { tastings } = await seedStores(services, { tastings: [tasting, buildTasting()] });
  const multiSet = jest.spyOn(services.storage, 'multiSet');

  await tastings.updateRecord(tasting.id, () => ({ overall: 'Edited' }));

  expect(multiSet.mock.calls).toEqual([[[[`tasting:${tasting.id}`, expect.any(String)]]]]);
});

test('an edit that cannot be written changes nothing', async () => {
  const services = createFakeServices();
  const tasting = buildTasting();
  const { tastings } = await seedStores(services, { tastings: [tasting] });
  services.storage.isFull = true;

  await expect(tastings.updateRecord(tasting.id, () => ({ overall: 'Edited' }))).rejects.toThrow(
    'disk is full',
  );

  expect(tastings.getRecord(tasting.id)).toEqual(tasting);
});

test.each([
  { syncState: 'synced', updatedAt: '2026-10-20T00:00:00.000Z', isKept: true },
  { syncState: 'synced', updatedAt: '2026-10-01T00:00:00.000Z', isKept: false },
  { syncState: 'dirty', updatedAt: '2026-10-01T00:00:00.000Z', isKept: true },
] as const)(
  'a $syncState tombstone of $updatedAt is kept at launch: $isKept',
  async ({ isKept, ...fields }) => {
    const services = createFakeServices();
    const tombstone = buildTasting({ ...fields, deleted: true });
    await seedStores(services, { tastings: [tombstone] });

    await launchStores(services);

    expect(services.storage.values.has(`tasting:${tombstone.id}`)).toBe(isKept);
  },
);
