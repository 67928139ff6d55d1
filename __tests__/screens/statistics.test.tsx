import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhases, buildTasting } from '../support/builders';
import { deleteOpenTasting, getListedScores } from '../support/journalSteps';
import { advanceTime, pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

const SERIE_D = { catalogueCigarId: 'cu-partagas-serie-d-no-4', country: 'CU', finalScore: 92 };

function renderMyTaste(tastings, state = {}) {
  return renderApp({ url: '/my-taste', tastings: tastings.map(buildTasting), ...state });
}

async function pressFirstButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advanceTime();
}

describe('My taste', () => {
  test('an empty journal offers the first tasting', async () => {
    await renderApp();

    await pressButton('My taste');
    await pressButton('New tasting');

    expect(screen.getByRole('heading', { name: 'New tasting' })).toBeVisible();
  });

  test('one tasting gives its facts and what more would add, instead of one-bar charts', async () => {
    await renderMyTaste([SERIE_D]);

    expect(screen.getByRole('button', { name: 'Cuba, 1 tasting, average 92' })).toBeVisible();
    expect(screen.queryByText('Average score by origin')).toBeNull();
    expect(screen.getByText('Origin · Wrapper · Vitola · Brand')).toBeVisible();
  });

  test('an unscored tasting is counted and has no average', async () => {
    await renderMyTaste([{}]);

    expect(screen.getByLabelText('1 tasting')).toBeVisible();
    expect(screen.getByLabelText('— average')).toBeVisible();
  });

  test('a row opens its entries, best first', async () => {
    await renderMyTaste([
      { country: 'NI', finalScore: 80 },
      { country: 'CU', finalScore: 95 },
      { country: 'NI', finalScore: 90 },
    ]);

    await pressButton('Nicaragua, 2 tastings, average 85');

    expect(getListedScores()).toEqual(['90', '80']);
  });

  test.each(['Rum & 70% cacao / #1?', 'Tea+milk, 50%25'])(
    'the pairing "%s" opens its entry',
    async (pairing) => {
      await renderMyTaste([{ pairing, finalScore: 60 }]);

      await pressButton(pairing);

      expect(screen.getByRole('heading', { name: pairing })).toBeVisible();
    },
  );

  test('deleting the last matching entry leaves an explanation', async () => {
    await renderApp({ url: '/my-taste/country?value=CU', tastings: [buildTasting(SERIE_D)] });

    await pressButton(/Serie D No\. 4/);
    await deleteOpenTasting();

    expect(screen.getByRole('heading', { name: 'No matching tastings' })).toBeVisible();
  });

  const sevenBrands = [...'ABCDEFG'].map((brand) => ({ brand, finalScore: 60 }));

  test('a long chart starts with five rows', async () => {
    await renderMyTaste(sevenBrands);

    expect(screen.getAllByRole('button', { name: /average 60/ })).toHaveLength(5);
  });

  test('a long chart expands to all its rows', async () => {
    await renderMyTaste(sevenBrands);

    await pressButton('Show all 7');

    expect(screen.getAllByRole('button', { name: /average 60/ })).toHaveLength(7);
  });
});

describe('Try next', () => {
  test('a suggestion can be added to To Try', async () => {
    const services = await renderMyTaste([{ brand: 'padron', finalScore: 92 }], {
      isPremium: true,
    });

    await pressButton('Add to To Try');
    await restartApp(services, '/to-try');

    expect(screen.getByRole('button', { name: /Padrón/ })).toBeVisible();
  });

  test('a second press takes it off the list again', async () => {
    await renderMyTaste([{ brand: 'padron', finalScore: 92 }], { isPremium: true });
    await pressButton('Add to To Try');

    await pressButton('In To Try');

    expect(screen.getByRole('button', { name: 'Add to To Try' })).toBeVisible();
  });

  test('a free user is not told the wrapper of a Cuban suggestion', async () => {
    await renderMyTaste([{ ...SERIE_D, colour: 'colorado' }]);

    expect(screen.getAllByText('Cuban details are part of Premium')[0]).toBeVisible();
    expect(screen.queryByText(/medium wrapper/)).toBeNull();
  });

  test.each([
    [/Cuban details are part of Premium/, 'The details of Cuban cigars are part of Premium.'],
    ['Add to To Try', 'The To Try list is part of Premium.'],
  ])('for a free user, %s opens the Paywall', async (buttonName, expected) => {
    await renderMyTaste([SERIE_D]);

    await pressFirstButton(buttonName);

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('the same cigar over time', () => {
  const earlier = buildTasting({
    brand: 'partagas',
    tastedOn: '2026-03-01',
    phases: buildPhases(7, 8),
  });
  const later = buildTasting({
    catalogueCigarId: SERIE_D.catalogueCigarId,
    phases: buildPhases(9),
  });

  test('Entry detail overlays the phase scores of both tastings', async () => {
    await renderApp({ url: `/tasting/${later.id}`, tastings: [earlier, later] });

    const expected = '6 Jan 2027: Appearance 9. 1 Mar 2026: Appearance 7, Touch and cold draw 8';
    expect(screen.getByRole('img', { name: expected })).toBeVisible();
  });

  test('a row of the history opens that tasting', async () => {
    await renderApp({ url: `/tasting/${later.id}`, tastings: [earlier, later] });

    await pressButton(/1 Mar 2026/);

    expect(screen.getByRole('button', { name: /6 Jan 2027/ })).toBeVisible();
  });

  test('a double tap on a row opens that tasting once', async () => {
    await renderApp({ url: `/tasting/${later.id}`, tastings: [earlier, later] });
    const row = screen.getByRole('button', { name: /1 Mar 2026/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /1 Mar 2026/ })).toBeVisible();
  });

  test('a cigar’s only tasting has no history', async () => {
    await renderApp({ url: `/tasting/${later.id}`, tastings: [later] });

    expect(screen.queryByText('This cigar over time')).toBeNull();
  });

  test('Cigar detail sums up the user’s tastings', async () => {
    const url = `/cigar/${SERIE_D.catalogueCigarId}`;
    await renderApp({ url, isPremium: true, tastings: [earlier, later] });

    expect(screen.getByText('2 tastings · average 83')).toBeVisible();
  });

  test('the picker shows the latest score', async () => {
    await renderApp({ url: '/picker', tastings: [earlier, later] });

    await typeText('Search by name or brand', 'partagas serie d no 4');

    expect(screen.getByRole('button', { name: /You: 90/ })).toBeVisible();
  });
});
