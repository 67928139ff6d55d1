import { screen } from '@testing-library/react-native';

import { buildListItem } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

test('check 11: marking a humidor cigar tasted prefills the editor, and saving takes one', async () => {
  const item = buildListItem({
    catalogueCigarId: 'cu-partagas-serie-d-no-4',
    quantity: 3,
    priceCents: 1950,
  });
  await renderApp({ url: '/humidor', isPremium: true, listItems: [item] });

  await pressButton('Mark tasted');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Serie D No. 4');
  expect(screen.getByLabelText('Vitola')).toHaveDisplayValue('Robusto');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('19.50');
  await pressButton('Save');
  await pressButton('Done');
  expect(screen.getByRole('button', { name: 'Quantity 2, Serie D No. 4' })).toBeVisible();
});
