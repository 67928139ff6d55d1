import type { Page } from '@playwright/test';

import { buildListItem, buildPhases, buildTasting } from '@/__tests__/support/builders';
import { attachPhoto, syncPhones, type Phone } from '@/__tests__/support/syncPhones';
import { createSampleTastings } from '@/dev/sampleTastings';

import { renderSamplePhoto } from '../support/samplePhoto';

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

export async function uploadSampleArchive(phone: Phone, page: Page) {
  await phone.tastings.writeRecords(() => [...samples, unscoredTasting, longTasting]);
  await phone.listItems.writeRecords(() => listItems);
  const photoKey = await attachPhoto(phone, photographedTasting.id);
  const photo = Uint8Array.from(await renderSamplePhoto(page));
  await phone.services.photos.writePhoto(photoKey, photo.buffer);
  await syncPhones(phone);
}
