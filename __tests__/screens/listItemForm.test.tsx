import { screen } from '@testing-library/react-native';

import { chooseDate, pickCigar } from '../support/journalSteps';
import { getListedQuantities, renderHumidor, renderToTry } from '../support/listSteps';
import { pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

describe('adding', () => {
  test('a catalogue cigar enters the humidor with its quantity, date, price and notes', async () => {
    await renderHumidor();

    await pressButton('Add a cigar');
    await pickCigar('partagas serie d no 4', /Serie D No\. 4/);
    await typeText('Quantity', '10');
    await chooseDate(/Date added/, new Date(2025, 10, 2));
    await typeText('Paid per cigar', '19,50');
    await typeText('Notes', 'Box 12');
    await pressButton('Add to humidor');

    expect(getListedQuantities()).toEqual(['Quantity 10, Serie D No. 4']);
    expect(screen.getByText('Added 2 Nov 2025 · 14 months')).toBeVisible();
    expect(screen.getByText('€19.50 each · Box 12')).toBeVisible();
  });

  test('a name is enough for To Try', async () => {
    await renderToTry();

    await pressButton('Add a cigar');
    await typeText('Name', 'The lancero Luca had');
    await pressButton('Add to To Try');

    expect(screen.getByRole('button', { name: /The lancero Luca had/ })).toBeVisible();
  });

  test('Cigar detail adds to To Try in one press', async () => {
    const services = await renderApp({ url: '/cigar/it-toscano-originale', isPremium: true });

    await pressButton('Add to To Try');
    await restartApp(services, '/to-try');

    expect(screen.getByText('Originale')).toBeVisible();
  });

  test('Cigar detail opens the humidor form on its cigar', async () => {
    await renderApp({ url: '/cigar/it-toscano-originale', isPremium: true });

    await pressButton('Add to humidor');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Originale');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
  });

  test('a failed save is shown and keeps the input', async () => {
    const { storage } = await renderApp({ url: '/list-item?list=humidor', isPremium: true });
    await typeText('Name', 'Shorts');
    storage.isFull = true;

    await pressButton('Add to humidor');

    expect(screen.getByText(/That couldn’t be saved/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shorts');
  });

  test('leaving a changed form asks first', async () => {
    await renderToTry();
    await pressButton('Add a cigar');
    await typeText('Name', 'Shorts');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });
});

test('a To Try row dated tomorrow by another phone can be edited', async () => {
  await renderToTry({ label: 'Shorts', addedOn: '2027-01-09' });
  await pressButton(/Shorts/);

  await typeText('Notes', 'From Luca');
  await pressButton('Save');

  expect(screen.getByText('From Luca')).toBeVisible();
});
