import { createFakeServices } from '@/dev/fakes/fakeServices';
import { FREE_ENTITLEMENT } from '@/services/billing/billing';

import { launchStores } from '../../support/seedStores';

const SUBSCRIPTION = { premium: true, source: 'yearly', expiresAt: '2027-02-01T00:00:00.000Z' };

async function launchAfterExpiry() {
  const services = createFakeServices();
  const getEntitlement = jest
    .spyOn(services.billing, 'getEntitlement')
    .mockResolvedValue(SUBSCRIPTION);
  await (await launchStores(services)).entitlement.refreshEntitlement();
  services.clock.time = new Date('2027-03-01');
  return { getEntitlement, entitlement: (await launchStores(services)).entitlement };
}

test('an expired subscription stays premium while the store is unreachable', async () => {
  const { entitlement, getEntitlement } = await launchAfterExpiry();
  getEntitlement.mockRejectedValue(new Error('offline'));

  await entitlement.refreshEntitlement();

  expect(entitlement.getState().premium).toBe(true);
});

test('an expired subscription ends once the store answers', async () => {
  const { entitlement } = await launchAfterExpiry();

  await entitlement.refreshEntitlement();

  expect(entitlement.getState().premium).toBe(false);
});

test('a purchase unlocks premium although the storage is full', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.billing, 'purchase')
    .mockResolvedValue({ status: 'purchased', entitlement: SUBSCRIPTION });
  const { entitlement } = await launchStores(services);
  services.storage.isFull = true;

  await entitlement.purchasePackage('yearly');

  expect(entitlement.getState().premium).toBe(true);
});

test('a refresh that began before a purchase does not revoke it', async () => {
  const services = createFakeServices();
  const { entitlement } = await launchStores(services);
  jest.spyOn(services.billing, 'getEntitlement').mockImplementationOnce(async () => {
    await entitlement.purchasePackage('lifetime');
    return FREE_ENTITLEMENT;
  });

  await entitlement.refreshEntitlement();

  expect(entitlement.getState().premium).toBe(true);
});
