import type { Page } from '@playwright/test';

import { buildTasting } from '@/__tests__/support/builders';
import { createCigarSvg } from '@/services/illustration/cigarSvg';

/** A JPEG of the app's own drawing on a table, in place of a photograph. */
export async function renderSamplePhoto(page: Page) {
  const { markup } = createCigarSvg(buildTasting(), 'sample', { smokedThirds: 0.6 });
  const photoPage = await page.context().newPage();
  await photoPage.setViewportSize({ width: 800, height: 600 });
  await photoPage.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; overflow: hidden;
      background: radial-gradient(circle at 40% 35%, #7d8471, #272b24)">
      <div style="width: 720px; rotate: -18deg; filter: drop-shadow(0 22px 14px #0009)">${markup}</div>
    </body>`);
  const buffer = await photoPage.screenshot({ type: 'jpeg' });
  await photoPage.close();
  return buffer;
}

/** With the photo menu open, picks the sample photo from the library. */
export async function pickSamplePhoto(page: Page) {
  const buffer = await renderSamplePhoto(page);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photo library' }).click();
  await (await fileChooser).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
}
