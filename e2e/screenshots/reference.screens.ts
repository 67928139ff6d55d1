import { expect } from '@playwright/test';

import { buildPhases, buildTasting } from '@/__tests__/support/builders';

import { test } from '../support/appPreview';

test('guide and article reader', async ({ app }) => {
  await app.openApp('/guide');
  await app.captureScreen('reference/guide');
  await app.pressButton(/Preparation/);
  await app.captureScreen('reference/article');
  await app.scrollToText('Guillotine');
  await app.captureScreen('reference/article-figure');
  await app.scrollToText('Next lesson');
  await app.captureScreen('reference/article-end');
});

test('cigar list on the free tier', async ({ app, page }) => {
  await app.openApp('/cigar-list');
  await app.captureScreen('reference/cigar-list');
  await app.scrollToText('Other producers');
  await app.captureScreen('reference/cigar-list-producers');
  await app.pressButton(/Brazil/);
  await app.captureScreen('reference/country-without-brands');
  await app.pressButton('Back');
  await app.pressButton(/Cuba/);
  await app.captureScreen('reference/country');
  await app.pressButton(/Cohiba/);
  await app.captureScreen('reference/brand-locked');
  await app.pressButton('Back');
  await page.getByRole('tab', { name: 'History and production' }).click();
  await app.captureScreen('reference/country-article');
});

test('brand and cigar detail', async ({ app }) => {
  const tasting = buildTasting({
    catalogueCigarId: 'ni-cao-flathead-v660-carb',
    name: 'Flathead V660 Carb',
    brand: 'CAO',
    phases: buildPhases(9, 9, 8, 9, 9),
  });
  await app.openApp('/brand/ni-cao', { tastings: [tasting] });
  await app.captureScreen('reference/brand');
  await app.scrollToText('Flathead V450 Sparkplug');
  await app.scrollToText('You: 88');
  await app.captureScreen('reference/brand-latest-score');
  await app.pressButton(/V660 Carb/);
  await app.captureScreen('reference/cigar');
  await app.openApp('/cigar/ni-padron-2000');
  await app.scrollToText('Price in Italy');
  await app.captureScreen('reference/cigar-locked-price');
  await app.openApp('/cigar/it-ambasciator-italico-amanuense');
  await app.captureScreen('reference/cigar-unknown-size');
  await app.pressButton(/History and all its cigars/);
  await app.captureScreen('reference/brand-unknown-size');
});

test('free material of the Other tab', async ({ app }) => {
  await app.openApp('/other');
  await app.captureScreen('reference/other');
  await app.pressButton('Best cigars 2015');
  await app.captureScreen('reference/best-2015');
  await app.scrollToText(/^A selection from/);
  await app.captureScreen('reference/best-2015-ranks');
  await app.pressButton('Back');
  await app.pressButton('Tuscan prices in Italy');
  await app.captureScreen('reference/tuscan-prices');
  await app.pressButton('Back');
  await app.pressButton('Tuscan list');
  await app.captureScreen('reference/tuscan-list');
  await app.typeText('Search by name or brand', 'toscano antico');
  await app.pressButton(/Antico/);
  await app.scrollToText('Price in Italy');
  await app.captureScreen('reference/cigar-tuscan');
});

test('paid material of the Other tab', async ({ app, page }) => {
  await app.openApp('/other', { isPremium: true });
  await app.pressButton('Complete list');
  await app.captureScreen('reference/complete-list');
  await app.pressButton('Back');
  await app.pressButton('Italian prices');
  await app.typeText('Search by name or brand', 'cohiba');
  await app.captureScreen('reference/italian-prices');
  await app.typeText('Search by name or brand', 'cohibba');
  await app.captureScreen('reference/no-results');
  await app.pressButton('Back');
  await app.pressButton('Classification');
  for (const tab of ['Basics', 'Vitolas', 'Shapes', 'Colours']) {
    await page.getByRole('tab', { name: tab }).click();
    await app.captureScreen(`reference/classification-${tab.toLowerCase()}`);
  }
  await page.getByRole('tab', { name: 'Vitolas' }).click();
  await page.getByText('Toro', { exact: true }).hover();
  // The list renders further rows only as it scrolls.
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(page.getByText('Cuban factory names')).toBeAttached({ timeout: 1000 });
  }).toPass();
  await app.scrollToText('Cuban factory names');
  await app.captureScreen('reference/classification-factory-names');
});
