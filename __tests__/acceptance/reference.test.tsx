import { screen, within } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';

test('check 7: a Cuban brand’s cigar shows a lock and opens the Paywall', async () => {
  await renderApp({ url: '/cigar-list' });
  await pressButton(/Cuba/);
  await pressButton(/Bolívar/);
  const row = screen.getByRole('button', { name: /Belicosos Finos/ });
  expect(within(row).getByLabelText('Premium only')).toBeVisible();

  await pressButton(/Belicosos Finos/);

  expect(screen.getByRole('heading', { name: 'Tercio Premium' })).toBeVisible();
});

test('check 7: a Nicaraguan brand’s cigar opens its details', async () => {
  await renderApp({ url: '/cigar-list' });
  await pressButton(/Nicaragua/);
  await pressButton(/CAO/);

  await pressButton(/Flathead V660 Carb/);

  expect(screen.getByRole('heading', { name: 'Flathead V660 Carb' })).toBeVisible();
  expect(screen.getByText('152 mm · 6 in')).toBeVisible();
});
