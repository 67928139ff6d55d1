import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { unavailableBilling } from '@/services/billing/unavailableBilling';

import { buildTasting } from '../support/builders';
import { addTasting, deleteOpenTasting, getListedScores } from '../support/journalSteps';
import { pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

function buildTastings(count: number) {
  return range(count).map((index) => buildTasting({ name: `No. ${index + 1}` }));
}

async function openPaywallAtLimit(services = createFakeServices()) {
  await renderApp({ services, tastings: buildTastings(3) });
  await pressButton('Add tasting');
  return services;
}

test('says why it opened', async () => {
  await openPaywallAtLimit();

  expect(screen.getByText(/Your three free tastings are in the journal/)).toBeVisible();
});

test('a purchase continues to where the user was going', async () => {
  await openPaywallAtLimit();

  await pressButton('Continue');

  expect(screen).toHavePathname('/editor');
});

test('a restored purchase continues to where the user was going', async () => {
  const { billing } = await openPaywallAtLimit();
  await billing.purchase('lifetime');

  await pressButton('Restore purchases');

  expect(screen).toHavePathname('/editor');
});

test('a refused purchase is explained and unlocks nothing', async () => {
  const { billing } = await openPaywallAtLimit();
  billing.refuseNextPurchase();

  await pressButton('Continue');

  expect(screen.getByText('The purchase didn’t go through')).toBeVisible();
  expect(screen).toHavePathname('/paywall');
});

test('says when there is nothing to restore', async () => {
  await openPaywallAtLimit();

  await pressButton('Restore purchases');

  expect(screen.getByText('No purchases to restore')).toBeVisible();
});

test('says that purchases are not available without a store vendor', async () => {
  await openPaywallAtLimit({ ...createFakeServices(), billing: unavailableBilling });

  expect(screen.getByText('Purchases are not available yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('packages that failed to load can be retried', async () => {
  const services = createFakeServices();
  jest.spyOn(services.billing, 'getPackages').mockRejectedValueOnce(new Error('offline'));
  await openPaywallAtLimit(services);

  await pressButton('Try again');

  expect(screen.getByRole('radio', { name: '€14.99' })).toBeChecked();
});

test('Undo meets the Paywall once the freed slot is taken', async () => {
  await renderApp({ tastings: buildTastings(3) });
  await pressButton(/No\. 1/);
  await deleteOpenTasting();
  await addTasting('Shorts');

  await pressButton('Undo');

  expect(screen).toHavePathname('/paywall');
});

describe('after premium lapses', () => {
  beforeEach(async () => {
    const services = await renderApp({ isPremium: true, tastings: buildTastings(5) });
    await services.billing.expirePremium();
    await restartApp(services);
  });

  test('every entry stays in the list', () => {
    expect(getListedScores()).toHaveLength(5);
  });

  test('an entry can be edited', async () => {
    await pressButton(/No\. 5/);
    await pressButton('Edit details');
    await typeText('Name', 'Shorts');
    await pressButton('Save');
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Shorts' })).toBeVisible();
  });

  test('a new entry meets the Paywall', async () => {
    await pressButton('Add tasting');

    expect(screen).toHavePathname('/paywall');
  });
});
