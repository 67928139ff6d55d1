import { expect } from '@playwright/test';

import { createSampleTastings } from '@/dev/sampleTastings';

import { test } from '../support/appPreview';
import { pickSamplePhoto } from '../support/samplePhoto';

test('new entry from the catalogue', async ({ app, page }) => {
  await app.openApp('/editor');
  await app.pressButton('Save');
  await app.captureScreen('entry/editor-errors');
  await app.pressButton(/Pick from catalogue/);
  await app.typeText('Search by name or brand', 'partagas serie');
  await app.captureScreen('entry/picker');
  await app.pressButton(/Serie D No\. 4/);
  await app.captureScreen('entry/editor');
  await app.pressButton('Country, Cuba');
  await app.captureScreen('entry/country-options');
  await page.getByRole('radio', { name: 'Cuba' }).click();
  await app.pressButton('Add photo');
  await app.captureScreen('entry/photo-menu');
  await pickSamplePhoto(page);
  await app.pressButton('Close');
  await app.captureScreen('entry/discard');
  await app.pressButton('Keep editing');
  await app.scrollToText('Price');
  await app.captureScreen('entry/editor-price');
  await app.pressButton('Save');
  await app.pressButton('Done');

  await page.reload();
  await app.pressButton(/Robusto/);
  await expect(page.getByText('Hand-made')).toBeVisible();
  await app.captureScreen('entry/detail-photo');
  await app.pressButton('View photo');
  await app.captureScreen('entry/photo-viewer');
});

test('camera permission denied', async ({ app, page }) => {
  await app.openApp('/editor');
  await page.evaluate(() => {
    globalThis.devServices.photoPicker.pickPhoto = async () => ({ status: 'denied' });
  });
  await app.pressButton('Add photo');
  await app.pressButton('Camera');
  await app.captureScreen('entry/camera-denied');
});

test('cigar missing from the catalogue', async ({ app }) => {
  await app.openApp('/picker');
  await app.typeText('Search by name or brand', 'House blend');
  await app.captureScreen('entry/picker-no-results');
  await app.pressButton('Report a cigar');
  await app.captureScreen('entry/report');
});

test('tasting sheet', async ({ app, page }) => {
  const [sample] = createSampleTastings(1, new Date());
  await app.openApp(`/sheet/${sample.id}`, {
    tastings: [{ ...sample, phases: sample.phases.slice(0, 3) }],
  });
  await app.scrollToText('Which flavours come through first?');
  await app.captureScreen('entry/sheet');
  await app.pressButton('Add a flavour to First third');
  await app.captureScreen('entry/flavours');
  await app.pressButton('Close');
  await page.getByText('Herbs and flowers').waitFor({ state: 'detached' });
  await page.getByRole('slider', { name: 'Final third score' }).click();
  await app.scrollToText('Overall description');
  await app.captureScreen('entry/sheet-end');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
  await app.typeText('Overall description', 'Earthy');
  await app.captureScreen('entry/sheet-save-failed');
});
