import type { Page } from '@playwright/test';

import { buildTasting } from '@/__tests__/support/builders';
import { createSampleTastings } from '@/dev/sampleTastings';
import { createPhotoFields } from '@/services/tastings/tasting';

import { test } from '../support/appPreview';
import { renderSamplePhoto } from '../support/samplePhoto';

const PHOTO_NAME = '00000000-0000-4000-8000-000000000001.jpg';
const samples = createSampleTastings(12, new Date());
const photographed = { ...samples[2], ...createPhotoFields(PHOTO_NAME) };

/** Call before `openApp`: the app drops a reference to a photo that it does not find at launch. */
async function storeSamplePhoto(page: Page) {
  const base64 = (await renderSamplePhoto(page)).toString('base64');
  await page.goto(`${process.env.PREVIEW_URL}/status`);
  await page.evaluate(
    async ([photoName, content]) => {
      const cache = await caches.open('photos');
      await cache.put(`/${photoName}`, new Response(Uint8Array.fromBase64(content)));
    },
    [PHOTO_NAME, base64],
  );
}

test('share card', async ({ app, page }) => {
  const cards = {
    photo: photographed,
    unscored: buildTasting(),
    'long-texts': {
      ...samples[1],
      brand: 'Manifatture Sigaro Toscano di Lucca e Cava de’ Tirreni, selezione della casa',
      name: 'Originale Selected, scatola del duecentesimo anniversario regalata da Gianfranco',
      overall: 'Parte piano, con cuoio e pepe nero, poi si apre su cacao e frutta secca. '.repeat(
        5,
      ),
    },
  };
  await storeSamplePhoto(page);
  await app.openApp(`/tasting/${samples[0].id}`, {
    tastings: [samples[0], ...Object.values(cards)],
  });
  await app.pressButton('Share');
  await app.captureScreen('sharing/menu');
  await app.pressButton(/Image/);
  await app.captureScreen('sharing/card');

  for (const [name, { id }] of Object.entries(cards)) {
    await app.openApp(`/share/${id}`);
    await app.captureScreen(`sharing/card-${name}`);
  }
});

test('PDF export', async ({ app, page }) => {
  await storeSamplePhoto(page);
  await app.openApp(`/share/pdf?tastingId=${samples[0].id}`, {
    tastings: samples.with(2, photographed),
  });
  await app.captureScreen('sharing/pdf-ready');

  const stubsByState = {
    'unreadable-photo': 'photos.readDownscaledBase64 = () => Promise.reject(new Error())',
    printing: 'pdf.printToFile = () => new Promise(() => {})',
    failed: 'pdf.printToFile = () => Promise.reject(new Error())',
    progress: 'photos.readDownscaledBase64 = () => new Promise(() => {})',
  };
  for (const [state, stub] of Object.entries(stubsByState)) {
    await page.evaluate(`devServices.${stub}; undefined`);
    await app.pressButton('Back');
    await app.pressButton('Export PDF');
    await app.captureScreen(`sharing/pdf-${state}`);
  }
});
