import { screen } from '@testing-library/react-native';

import { buildPhases, buildTasting } from '../support/builders';
import {
  createServicesWithCatalogue,
  createServicesWithPackPrice,
} from '../support/catalogueServices';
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

  test.each([
    ['cu-partagas-serie-d-no-4', true, ['€49.00', '€9.80']],
    ['it-ambasciator-italico-amanuense', false, ['€49.00', '€9.80']],
    ['ni-padron-2000', false, []],
  ])('%s with isPremium=%s shows the prices %j', async (cigarId, isPremium, expected) => {
    const services = createServicesWithPackPrice(5, 4900);

    await renderApp({ url: `/cigar/${cigarId}`, isPremium, services });

    expect(screen.queryAllByText(/€/).map((text) => text.props.children)).toEqual(expected);
  });

  test('a locked Italian price opens the Paywall', async () => {
    await renderApp({
      url: '/cigar/ni-padron-2000',
      services: createServicesWithPackPrice(5, 4900),
    });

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
  const row = { category: 'cigar', packSize: 5, packPriceCents: 900, isTuscan: false } as const;
  const rows = [
    { ...row, admCode: '1', name: 'Alfa', packSize: 10, packPriceCents: 158000 },
    { ...row, admCode: '2', name: 'Beta', category: 'cigarillo' as const },
    { ...row, admCode: '3', name: 'Gamma', isTuscan: true },
  ];

  function renderPrices(url: string) {
    const services = createServicesWithCatalogue({ italyPrices: { validOn: '2026-10-14', rows } });
    return renderApp({ url, isPremium: true, services });
  }

  function getRowNames() {
    return screen.getAllByText(/Alfa|Beta|Gamma/).map((text) => text.props.children);
  }

  test.each([
    ['/italian-prices', ['Alfa', 'Beta', 'Gamma']],
    ['/tuscan-prices', ['Gamma']],
  ])('%s lists %j', async (url, expected) => {
    await renderPrices(url);

    expect(getRowNames()).toEqual(expected);
  });

  test('the list names its source and date', async () => {
    await renderPrices('/italian-prices');

    expect(screen.getByText(/\(ADM\), official list of 14 October 2026/)).toBeVisible();
  });

  test('a row has the pack size, pack price and unit price', async () => {
    await renderPrices('/italian-prices');

    expect(screen.getByLabelText('Alfa, 10 cigars for €1,580.00, €158.00 each')).toBeVisible();
  });

  test('a search keeps the matching rows only', async () => {
    await renderPrices('/italian-prices');

    await typeText(SEARCH_LABEL, 'gamma');

    expect(getRowNames()).toEqual(['Gamma']);
  });

  test('the type filter keeps cigarillos only', async () => {
    await renderPrices('/italian-prices');

    await pressButton('Type, Cigars and cigarillos');
    await pressControl('radio', 'Cigarillos');

    expect(getRowNames()).toEqual(['Beta']);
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
