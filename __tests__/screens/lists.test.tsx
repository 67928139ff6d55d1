import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/fakeServices';

import { buildListItem } from '../support/builders';
import { getListedQuantities, renderHumidor, renderToTry } from '../support/listSteps';
import { advanceTime, pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

describe('quantities', () => {
  test('the stepper changes the total', async () => {
    await renderHumidor({ label: 'Shorts', quantity: 3 }, { quantity: 10 });

    await pressButton('One more, Shorts');

    expect(screen.getByLabelText('14 cigars')).toBeVisible();
  });

  test('pressing the number lets it be typed', async () => {
    await renderHumidor({ label: 'Shorts', quantity: 3 });

    await pressButton('Quantity 3, Shorts');
    await typeText('Quantity', '50');
    await pressButton('Save');

    expect(getListedQuantities()).toEqual(['Quantity 50, Shorts']);
  });

  test('at zero the row moves to the end, marked as none left', async () => {
    await renderHumidor({ label: 'Lusitanias' }, { label: 'Shorts' });

    await pressButton('One fewer, Lusitanias');

    expect(getListedQuantities()).toEqual(['Quantity 1, Shorts', 'Quantity 0, Lusitanias']);
    expect(screen.getByText('None left')).toBeVisible();
  });

  test('Undo restores the last cigar of a row', async () => {
    await renderHumidor({ label: 'Shorts' });
    await pressButton('One fewer, Shorts');

    await pressButton('Undo');

    expect(getListedQuantities()).toEqual(['Quantity 1, Shorts']);
  });

  test('the total paid keeps currencies apart', async () => {
    await renderHumidor(
      { quantity: 3, priceCents: 2200 },
      { priceCents: 1450, currency: 'GBP' },
      {},
    );

    expect(screen.getByText('€66.00 + £14.50 paid for the 4 with a price')).toBeVisible();
  });
});

describe('deleting', () => {
  test('the button behind a swiped row deletes it', async () => {
    await renderHumidor({});

    fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Your humidor is empty' })).toBeVisible();
  });

  test('a screen reader has a delete action', async () => {
    await renderToTry({ label: 'Shorts' });

    fireEvent(screen.getByRole('button', { name: /Shorts/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Nothing to try yet' })).toBeVisible();
  });

  test('Undo restores a row removed in its form', async () => {
    await renderHumidor({ label: 'Shorts', quantity: 7 });
    await pressButton(/Partagás/);
    await pressButton('Remove from humidor');

    await pressButton('Undo');

    expect(getListedQuantities()).toEqual(['Quantity 7, Shorts']);
  });
});

describe('Mark tasted', () => {
  test('saving removes the To Try row', async () => {
    await renderToTry({});

    await pressButton('Mark tasted');
    await pressButton('Save');
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Nothing to try yet' })).toBeVisible();
  });

  test('cancelling takes nothing', async () => {
    await renderHumidor({ label: 'Shorts', quantity: 3 });

    await pressButton('Mark tasted');
    await pressButton('Close');

    expect(getListedQuantities()).toEqual(['Quantity 3, Shorts']);
  });

  test('saving the same entry again takes no second cigar', async () => {
    const services = await renderHumidor({ label: 'Shorts', quantity: 3 });
    await pressButton('Mark tasted');
    await pressButton('Save');
    await restartApp(services, '/');

    await pressButton(/Partagás/);
    await pressButton('Edit details');
    await pressButton('Save');

    await restartApp(services, '/humidor');
    expect(getListedQuantities()).toEqual(['Quantity 2, Shorts']);
  });
});

test('a double tap on Details opens the cigar once', async () => {
  await renderToTry({ catalogueCigarId: 'it-toscano-originale' });
  const detailsButton = screen.getByRole('button', { name: 'Details' });

  fireEvent.press(detailsButton);
  fireEvent.press(detailsButton);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'To Try' })).toBeVisible();
});

test('search and sort apply together', async () => {
  await renderHumidor(
    { label: 'Shorts', addedOn: '2025-01-01' },
    { label: 'Lusitanias' },
    { label: 'Originale', brand: 'Toscano' },
  );

  await typeText('Search cigars and notes', 'partagas');
  await pressButton('Sort by Name');

  expect(getListedQuantities()).toEqual(['Quantity 1, Lusitanias', 'Quantity 1, Shorts']);
});

test('an unreadable row is reported, and the others are listed', async () => {
  const services = createFakeServices();
  services.storage.values.set('listItem:corrupt', '{');

  await renderApp({ services, url: '/humidor', isPremium: true, listItems: [buildListItem()] });

  expect(screen.getByText('1 cigar in your lists couldn’t be opened')).toBeVisible();
  expect(getListedQuantities()).toEqual(['Quantity 1, Serie D No. 4']);
});

describe('after Premium lapses', () => {
  async function renderLapsedHumidor() {
    const services = await renderHumidor({ label: 'Shorts', quantity: 3 });
    await services.billing.expirePremium();
    await restartApp(services, '/humidor');
    return services;
  }

  test('no row is rendered, even behind the Paywall', async () => {
    await renderLapsedHumidor();

    expect(screen.queryByText('Shorts', { includeHiddenElements: true })).toBeNull();
  });

  test('the rows return with a new purchase', async () => {
    const services = await renderLapsedHumidor();

    await services.billing.purchase('lifetime');
    await restartApp(services, '/humidor');

    expect(getListedQuantities()).toEqual(['Quantity 3, Shorts']);
  });
});
