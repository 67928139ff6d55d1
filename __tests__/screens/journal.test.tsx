import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildPhases, buildTasting } from '../support/builders';
import { deleteOpenTasting, getListedScores } from '../support/journalSteps';
import { pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

describe('My Cigars', () => {
  test('search finds a word in a phase’s notes', async () => {
    const phases = buildPhases(9).map((note) => ({ ...note, notes: 'Crème brûlée' }));
    await renderApp({ tastings: [buildTasting({ phases }), buildTasting({ finalScore: 70 })] });

    await typeText('Search cigars and notes', 'BRULEE');

    expect(getListedScores()).toEqual(['90']);
  });

  test('a search without results can be cleared', async () => {
    await renderApp({ tastings: [buildTasting({ finalScore: 70 })] });
    await typeText('Search cigars and notes', 'lancero');

    await pressButton('Show all tastings');

    expect(getListedScores()).toEqual(['70']);
  });

  test('the sort is remembered after a restart', async () => {
    const services = await renderApp({ tastings: [buildTasting()] });
    await pressButton('Sort by Brand');
    await pressButton('Sorted by Brand, ascending');

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Sorted by Brand, descending' })).toBeSelected();
  });

  test('the favourites filter lists the entries marked with the heart', async () => {
    await renderApp({
      tastings: [buildTasting({ name: 'Shorts', finalScore: 90 }), buildTasting()],
    });
    await pressButton(/Shorts/);
    await pressButton('Add to favourites');
    await pressButton('Back');

    await pressButton('Favourites only');

    expect(getListedScores()).toEqual(['90']);
  });

  test('a free user sees how many tastings are used', async () => {
    await renderApp({
      tastings: [buildTasting(), buildTasting(), buildTasting({ deleted: true })],
    });

    expect(screen.getByText('2 of 3 free tastings used')).toBeVisible();
  });

  test('today’s unfinished tasting can be continued', async () => {
    await renderApp({
      tastings: [buildTasting({ tastedOn: '2027-01-08', phases: buildPhases(9) })],
    });

    await pressButton(/Continue tasting/);

    expect(screen.getByText('Serie D No. 4 · 1 of 6 scored')).toBeVisible();
  });

  test.each([
    ['finished', { tastedOn: '2027-01-08', phases: buildPhases(9, 9, 9, 9, 9, 9) }],
    ['from yesterday', { tastedOn: '2027-01-07' }],
  ])('a tasting that is %s is not offered for continuing', async (_, fields) => {
    await renderApp({ tastings: [buildTasting(fields)] });

    expect(screen.queryByText('Continue tasting')).toBeNull();
  });

  test('a double tap on a card opens the entry once', async () => {
    await renderApp({ tastings: [buildTasting()] });
    const card = screen.getByRole('button', { name: /Serie D No\. 4/ });

    await act(async () => {
      fireEvent.press(card);
      fireEvent.press(card);
    });
    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  test('an unreadable record is announced', async () => {
    const services = await renderApp();
    services.storage.values.set('tasting:damaged', '{');

    await restartApp(services);

    expect(screen.getByText('1 tasting couldn’t be opened')).toBeVisible();
  });
});

describe('Entry detail', () => {
  async function openDetail(fields) {
    const tasting = buildTasting(fields);
    return renderApp({ tastings: [tasting], url: `/tasting/${tasting.id}` });
  }

  test('shows the known facts and omits the unknown ones', async () => {
    await openDetail({ colour: 'colorado-maduro', priceCents: null });

    expect(screen.getByText('Colorado maduro')).toBeVisible();
    expect(screen.queryByText('Price')).toBeNull();
  });

  test('the chart has a text equivalent', async () => {
    await openDetail({ phases: buildPhases(9, null, 0) });

    expect(screen.getByLabelText('Appearance 9, First third 0')).toBeVisible();
  });

  test('cancelling the confirmation keeps the entry', async () => {
    await openDetail({ finalScore: 80 });
    await pressButton('Delete tasting');

    await pressButton('Cancel');
    await pressButton('Back');

    expect(getListedScores()).toEqual(['80']);
  });

  test('Undo brings a deleted entry back', async () => {
    await openDetail({ finalScore: 80 });
    await deleteOpenTasting();
    expect(getListedScores()).toEqual([]);

    await pressButton('Undo');

    expect(getListedScores()).toEqual(['80']);
  });

  test('an Undo that failed to save is offered again', async () => {
    const { storage } = await openDetail({ finalScore: 80 });
    await deleteOpenTasting();
    storage.isFull = true;
    await pressButton('Undo');
    storage.isFull = false;

    await pressButton('Undo');

    expect(getListedScores()).toEqual(['80']);
  });

  test('Taste again starts an unscored entry of today with the same technical data', async () => {
    await openDetail({ vitola: 'Robusto', phases: buildPhases(9) });

    await pressButton('Taste again');
    await pressButton('Save');
    await pressButton('Done');
    await pressButton('Back');

    expect(screen.getByText('Robusto · 8 Jan 2027')).toBeVisible();
    expect(getListedScores()).toEqual(['—', '90']);
  });
});

test('the "+" button moves above a snackbar of several lines', async () => {
  const getButtonBottom = () =>
    StyleSheet.flatten(screen.getByRole('button', { name: 'Add tasting' }).props.style).bottom;
  await renderApp({ tastings: [buildTasting({ name: 'Shorts' })] });
  const initialBottom = getButtonBottom();
  await pressButton(/Shorts/);
  await deleteOpenTasting();

  fireEvent(screen.getByText('Tasting deleted'), 'layout', {
    nativeEvent: { layout: { height: 112 } },
  });

  expect(getButtonBottom() - initialBottom).toBe(120);
});
