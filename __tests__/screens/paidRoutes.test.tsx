import { screen } from '@testing-library/react-native';

import { buildTasting } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

const PAID_ROUTES = [
  ['/complete-list', 'Complete list'],
  ['/italian-prices', 'Italian prices'],
  ['/classification', 'Classification'],
  ['/article/classification', 'Classification'],
  ['/lesson/classification', 'Classification'],
  ['/cigar/cu-partagas-serie-d-no-4', 'Serie D No. 4'],
  ['/editor', 'New tasting'],
  ['/to-try', 'To Try'],
  ['/humidor', 'My Humidor'],
  ['/list-item', 'Add a cigar'],
  ['/cloud', 'Cloud archive'],
  ['/chat', 'Chat'],
];

const fullFreeTier = { tastings: [buildTasting(), buildTasting(), buildTasting()] };

describe.each(PAID_ROUTES)('a deep link to %s', (url, heading) => {
  test('meets the Paywall, and stays locked once that is closed', async () => {
    await renderApp({ ...fullFreeTier, url });
    expect(screen.getByRole('heading', { name: 'Tercio Premium' })).toBeVisible();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'This is part of Premium' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: heading })).toBeNull();
  });

  test('opens after a purchase', async () => {
    await renderApp({ ...fullFreeTier, url });

    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: heading })).toBeVisible();
  });
});
