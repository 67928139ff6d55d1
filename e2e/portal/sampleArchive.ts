import type { Page } from '@playwright/test';

import { buildListItem, buildPhases, buildTasting } from '@/__tests__/support/builders';
import { attachPhoto, syncPhones, type Phone } from '@/__tests__/support/syncPhones';
import { createSampleTastings } from '@/dev/sampleTastings';
import { createCigarSvg } from '@/services/illustration/cigarSvg';

const samples = createSampleTastings(98, new Date());

export const [drawnTasting, photographedTasting] = samples;

export const unscoredTasting = buildTasting({
  name: 'Lusitanias',
  tastedOn: samples[4].tastedOn,
  // No phone has this photo, so the server lacks it.
  photoRemoteKey: '00000000-0000-4000-8000-000000000000.jpg',
});

export const longTasting = buildTasting({
  name: 'A name of eighty characters, which is the longest that the journal lets you save',
  tastedOn: samples[6].tastedOn,
  phases: buildPhases(0, null, 4, 10).map((note) => ({
    ...note,
    notes: `${drawnTasting.overall} `.repeat(8),
  })),
});

const listItems = samples.slice(0, 12).map((sample, index) =>
  buildListItem({
    list: index < 8 ? 'humidor' : 'toTry',
    label: sample.name,
    brand: sample.brand,
    quantity: (index * 3 + 5) % 11,
    addedOn: sample.tastedOn,
    priceCents: index < 6 ? sample.priceCents : null,
    notes: index % 9 === 1 ? 'Marco says that it needs a year of rest.' : '',
  }),
);

/** The repository has no photographs, so the browser draws one. */
async function drawPhoto(page: Page) {
  const { markup } = createCigarSvg(photographedTasting, 'photo', { smokedThirds: 1 });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center;
      background: radial-gradient(#8a949a, #2b3236)">
      <div style="width: 65%; rotate: 12deg">${markup}</div>
    </body>`);
  return Uint8Array.from(await page.screenshot({ type: 'jpeg' })).buffer;
}

export async function uploadSampleArchive(phone: Phone, page: Page) {
  await phone.tastings.writeRecords(() => [...samples, unscoredTasting, longTasting]);
  await phone.listItems.writeRecords(() => listItems);
  const photoKey = await attachPhoto(phone, photographedTasting.id);
  await phone.services.photos.writePhoto(photoKey, await drawPhoto(page));
  await syncPhones(phone);
}
