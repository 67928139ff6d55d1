import { screen } from '@testing-library/react-native';

import { buildTasting } from '../support/builders';
import { createServicesWithPackPrice } from '../support/catalogueServices';
import {
  addTasting,
  chooseDate,
  deleteOpenTasting,
  getListedScores,
  moveSlider,
  pickCigar,
} from '../support/journalSteps';
import { pressButton, renderApp, typeText } from '../support/renderApp';

test('check 1: a fourth tasting on the free tier opens the Paywall', async () => {
  await renderApp();
  await addTasting('Lusitanias');
  await addTasting('Shorts');
  await addTasting('Presidentes');

  await pressButton('Add tasting');

  expect(screen.getByRole('heading', { name: 'Tercio Premium' })).toBeVisible();
  await pressButton('Close');
  expect(getListedScores()).toHaveLength(3);
});

test('check 2: deleting an entry frees a slot', async () => {
  await renderApp({ tastings: [buildTasting({ name: 'Shorts' }), buildTasting(), buildTasting()] });

  await pressButton(/Shorts/);
  await deleteOpenTasting();
  await pressButton('Add tasting');

  expect(screen.getByRole('heading', { name: 'New tasting' })).toBeVisible();
});

test('check 3: a catalogue cigar fills in the entry, which stays editable', async () => {
  await renderApp({ url: '/editor', services: createServicesWithPackPrice(25, 55000) });

  await pickCigar('partagas serie d no 4', /Serie D No\. 4/);

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Partagás');
  expect(screen.getByRole('button', { name: 'Country, Cuba' })).toBeEnabled();
  expect(screen.getByLabelText('Vitola')).toHaveDisplayValue('Robusto');
  expect(screen.getByRole('button', { name: 'Format, Parejo' })).toBeEnabled();
  expect(screen.getByRole('radio', { name: 'Colorado' })).toBeChecked();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('22.00');
  await typeText('Price', '19,50');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('19,50');
});

test('check 4: phases of 8, 9 and 7 give a final score of 80', async () => {
  const tasting = buildTasting();
  await renderApp({ tastings: [tasting], url: `/sheet/${tasting.id}` });

  await moveSlider('Appearance', 8);
  await moveSlider('First third', 9);
  await moveSlider('Overall', 7);

  expect(screen.getByLabelText('Final score 80')).toHaveTextContent('80');
});

test('check 5: sorting by score, descending, puts the unscored entry last', async () => {
  await renderApp({ tastings: [80, null, 92].map((finalScore) => buildTasting({ finalScore })) });

  await pressButton('Sort by Score');

  expect(screen.getByRole('button', { name: 'Sorted by Score, descending' })).toBeSelected();
  expect(getListedScores()).toEqual(['92', '80', '—']);
});

test('check 6: a date in the future is rejected and nothing is saved', async () => {
  const tasting = buildTasting({ tastedOn: '2027-01-06' });
  const { storage } = await renderApp({
    tastings: [tasting],
    url: `/editor?tastingId=${tasting.id}`,
  });
  const expected = storage.values.get(`tasting:${tasting.id}`);

  await chooseDate(/Tasted on/, new Date(2027, 0, 9));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('The date can’t be in the future.');
  expect(storage.values.get(`tasting:${tasting.id}`)).toBe(expected);
});

test('check 12: a denied camera permission is explained, and the entry can still be saved', async () => {
  const { photoPicker } = await renderApp({ url: '/editor?cigarId=cu-partagas-serie-d-no-4' });
  photoPicker.nextResult = { status: 'denied' };

  await pressButton('Add photo');
  await pressButton('Camera');

  expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await pressButton('Open Settings');
  expect(photoPicker.hasOpenedSettings).toBe(true);
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Tasting sheet' })).toBeVisible();
});
