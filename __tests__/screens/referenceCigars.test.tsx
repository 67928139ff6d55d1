import { screen } from '@testing-library/react-native';

import { buildPhases, buildTasting } from '../support/builders';
import { pressButton, pressControl, renderApp, typeText } from '../support/renderApp';

const SEARCH_LABEL = 'Search by name or brand';

describe('Country', () => {
  test('a detailed origin has its history and production beside its brands', async () => {
    await renderApp({ url: '/country/CU' });

    await pressControl('tab', 'History and production');

    expect(screen.getByText(/^When Columbus reached Cuba/)).toBeVisible();
    expect(screen.getByText(/^Every leaf in a Habano/)).toBeVisible();
  });

  test('another producer shows its article and no brands', async () => {
    await renderApp({ url: '/cigar-list' });

    await pressButton(/Ecuador/);

    expect(screen.getByRole('heading', { name: 'Production' })).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Brands' })).toBeNull();
  });
});

describe('Brand', () => {
  test('a Cuban brand shows a free user no sizes', async () => {
    await renderApp({ url: '/brand/cu-bolivar' });

    expect(screen.getByRole('button', { name: /Belicosos Finos/ })).toHaveTextContent(
      'Belicosos Finos',
    );
  });

  test('a Cuban brand shows a premium user the sizes', async () => {
    await renderApp({ url: '/brand/cu-bolivar', isPremium: true });

    expect(screen.getByRole('button', { name: /Belicosos Finos/ })).toHaveTextContent(
      /52 × 140 mm/,
    );
  });

  test('a purchase continues to the Cuban cigar that was pressed', async () => {
    await renderApp({ url: '/brand/cu-bolivar' });
    await pressButton(/Belicosos Finos/);

    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Belicosos Finos' })).toBeVisible();
  });

  test('a tasted cigar shows the user’s latest score', async () => {
    const tasting = buildTasting({
      catalogueCigarId: 'ni-cao-flathead-v660-carb',
      phases: buildPhases(9, 8),
    });

    await renderApp({ url: '/brand/ni-cao', tastings: [tasting] });

    expect(screen.getByRole('button', { name: /V660 Carb/ })).toHaveTextContent(/You: 85/);
  });
});

describe('Cigar detail', () => {
  test('“Taste this cigar” opens a prefilled entry', async () => {
    await renderApp({ url: '/cigar/ni-padron-2000' });

    await pressButton('Taste this cigar');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Padrón');
  });

  test('a premium user sees the Italian price', async () => {
    await renderApp({ url: '/cigar/cu-partagas-serie-d-no-4', isPremium: true });

    expect(screen.getByText('€22.00')).toBeVisible();
  });

  test('a free user sees the Italian price of a Tuscan', async () => {
    await renderApp({ url: '/cigar/it-ambasciator-italico-amanuense' });

    expect(screen.getByText('€49.00')).toBeVisible();
    expect(screen.getByText('€9.80')).toBeVisible();
  });

  test('the Italian price of any other cigar is locked for a free user', async () => {
    await renderApp({ url: '/cigar/ni-padron-2000' });
    expect(screen.queryAllByText(/€/)).toEqual([]);

    await pressButton(/Pack and unit price/);

    expect(screen.getByText('Italy’s official price list is part of Premium.')).toBeVisible();
  });

  test('links to its brand', async () => {
    await renderApp({ url: '/cigar/ni-padron-2000' });

    await pressButton(/History and all its cigars/);

    expect(screen.getByRole('heading', { name: 'Padrón' })).toBeVisible();
  });
});

describe('cigar search', () => {
  test('a result of the Complete list opens its details', async () => {
    await renderApp({ url: '/cigar-list', isPremium: true });
    await pressButton(/Complete list/);

    await typeText(SEARCH_LABEL, 'd no 4 partagas');
    await pressButton(/Serie D No\. 4/);

    expect(screen.getByRole('heading', { name: 'Serie D No. 4' })).toBeVisible();
  });

  test('the Tuscan list has no other origin', async () => {
    await renderApp({ url: '/tuscan-list' });

    await typeText(SEARCH_LABEL, 'cohiba');

    expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  });
});

describe('price lists', () => {
  test.each([
    ['/italian-prices', '3,290 prices'],
    ['/tuscan-prices', '217 prices'],
  ])('%s has %s, with their source and date', async (url, expectedCount) => {
    await renderApp({ url, isPremium: true });

    expect(screen.getByText(expectedCount)).toBeVisible();
    expect(screen.getByText(/\(ADM\), official list of 30 December 2026/)).toBeVisible();
  });

  test('a row has the pack size, pack price and unit price', async () => {
    await renderApp({ url: '/italian-prices', isPremium: true });

    await typeText(SEARCH_LABEL, 'royal release salomones');

    expect(screen.getByLabelText(/10 cigars for €1,580\.00, €158\.00 each$/)).toBeVisible();
  });

  test('the type filter keeps cigarillos only', async () => {
    await renderApp({ url: '/italian-prices', isPremium: true });

    await pressButton('Type, Cigars and cigarillos');
    await pressControl('radio', 'Cigarillos');

    expect(screen.getByText('320 prices')).toBeVisible();
  });

  test('an empty search leads back to the whole list', async () => {
    await renderApp({ url: '/tuscan-prices' });
    await typeText(SEARCH_LABEL, 'cohiba');

    await pressButton('Show the whole list');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

test.each(['/article/x', '/lesson/x', '/country/x', '/brand/x', '/cigar/x'])(
  '%s is not found',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByRole('heading', { name: 'This page isn’t here' })).toBeVisible();
  },
);
