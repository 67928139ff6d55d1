import { screen, within } from '@testing-library/react-native';

import { buildTasting } from '../support/builders';
import { createServicesWithCatalogue } from '../support/catalogueServices';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

describe('Guide', () => {
  test.each(['Preparation', 'Lighting', 'Phases', 'Techniques'])('opens %s', async (title) => {
    await renderApp({ url: '/guide' });

    await pressButton(new RegExp(title));

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });
});

describe('Article reader', () => {
  test.each([
    ['heading', 'Time and place'],
    ['img', /^A cigar’s three layers/],
  ])('gives a screen reader the %s %s', async (role, name) => {
    await renderApp({ url: '/article/preparation' });

    expect(screen.getByRole(role, { name })).toBeVisible();
  });

  test('sets bold text in the semibold font', async () => {
    await renderApp({ url: '/article/preparation' });

    expect(screen.getByText('binder')).toHaveStyle({ fontFamily: 'SourceSerif4_600SemiBold' });
  });

  test('shows the article in the app’s language', async () => {
    await renderApp({ url: '/article/pairings', settings: { language: 'it' } });

    expect(screen.getByRole('heading', { name: 'Abbinamenti' })).toBeVisible();
  });

  test('Back from the next lesson returns to the Guide', async () => {
    await renderApp({ url: '/guide' });
    await pressButton(/Preparation/);
    await pressButton(/Lighting/);
    expect(screen.getByRole('heading', { name: 'Lighting' })).toBeVisible();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Guide' })).toBeVisible();
  });

  test('Back from the next lesson returns to the Tasting sheet that opened the first', async () => {
    const tasting = buildTasting();
    await renderApp({ tastings: [tasting], url: `/sheet/${tasting.id}` });
    await pressControl('link', 'Appearance: read the guide');
    await pressButton(/Lighting/);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Tasting sheet' })).toBeVisible();
  });

  test.each(['techniques', 'pairings'])('%s has no next lesson', async (articleId) => {
    await renderApp({ url: `/article/${articleId}` });

    expect(screen.getByText(/\d min( read)?$/)).toBeVisible();
    expect(screen.queryByText('Next lesson')).toBeNull();
  });
});

describe('Other', () => {
  test.each([
    ['Tuscan guide', 'Tuscan guide'],
    ['Tuscan list', 'Tuscan list'],
    ['Tuscan prices in Italy', 'Tuscan prices'],
    ['Humidor guide', 'Humidor guide'],
    ['Pairings', 'Pairings'],
    ['Best cigars 2015', 'Best cigars 2015'],
  ])('%s opens for a free user', async (label, expectedHeading) => {
    await renderApp({ url: '/other' });

    await pressButton(label);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  describe.each([
    /To Try/,
    /My Humidor/,
    /Cloud archive/,
    /Chat/,
    /Classification/,
    /Complete list/,
    /Italian prices/,
  ])('%s for a free user', (name) => {
    beforeEach(() => renderApp({ url: '/other' }));

    test('shows a lock', () => {
      const row = screen.getByRole('button', { name });

      expect(within(row).getByLabelText('Premium only')).toBeVisible();
    });

    test('opens the Paywall', async () => {
      await pressButton(name);

      expect(screen.getByRole('heading', { name: 'Tercio Premium' })).toBeVisible();
    });
  });

  test('shows a premium user no locks', async () => {
    await renderApp({ url: '/other', isPremium: true });

    expect(screen.getByRole('button', { name: 'Chat' })).toBeVisible();
    expect(screen.queryAllByLabelText('Premium only')).toEqual([]);
  });

  test('lists an article that a newer catalogue adds', async () => {
    const article = {
      id: 'tea',
      section: 'pairings',
      free: true,
      title: { en: 'Tea' },
      summary: { en: 'Black and green.' },
      body: { en: 'Let it cool first.' },
    };
    const services = createServicesWithCatalogue({ articles: [article] });
    await renderApp({ url: '/other', services });

    await pressButton('Tea');

    expect(screen.getByText('Let it cool first.')).toBeVisible();
  });
});

describe('Classification', () => {
  test.each([
    ['Basics', /^Three things describe the outside/],
    ['Vitolas', 'Robusto'],
    ['Shapes', /^Three thin cigars plaited/],
    ['Colours', 'Colorado maduro'],
  ])('the %s tab shows %s', async (tab, expectedText) => {
    await renderApp({ url: '/classification', isPremium: true });

    await pressControl('tab', tab);

    expect(screen.getByRole('tab', { name: tab })).toBeSelected();
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('Best cigars 2015', () => {
  test.each([
    [/Cigar Aficionado · 97 points/, 'Le Bijou 1922 Torpedo'],
    [/halfwheel/, 'TAA 2015'],
    [/No\. 3 · 95 points/, 'Flathead V660 Carb'],
    [/Bolívar · Cuba/, 'Tercio Premium'],
  ])('%s opens %s for a free user', async (name, expectedHeading) => {
    await renderApp({ url: '/best-2015' });

    await pressButton(name);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
});
