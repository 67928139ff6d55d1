import { createFakeServices, type FakeServices } from '@/dev/fakes/fakeServices';
import { createPhotoFields } from '@/services/tastings/tasting';

import { buildTasting } from '../../support/builders';
import { launchStores, seedStores } from '../../support/seedStores';

async function buildTastingWithPhoto({ photos }: FakeServices) {
  return buildTasting(createPhotoFields(await photos.importPhoto('image.jpg')));
}

test('a deleted entry keeps its photo while Undo is possible', async () => {
  const services = createFakeServices();
  const tasting = await buildTastingWithPhoto(services);
  const { tastings } = await seedStores(services, { tastings: [tasting] });

  await tastings.deleteTasting(tasting.id);

  expect(await services.photos.listPhotoNames()).toEqual([tasting.photoUri]);
});

test('an expired Undo removes that entry’s photo and no other', async () => {
  const services = createFakeServices();
  const deleted = await buildTastingWithPhoto(services);
  const retained = await buildTastingWithPhoto(services);
  const { tastings } = await seedStores(services, { tastings: [deleted, retained] });
  await tastings.deleteTasting(deleted.id);

  await tastings.removeDeletedPhoto(deleted.id);

  expect(await services.photos.listPhotoNames()).toEqual([retained.photoUri]);
});

test('launch removes the photos that nothing refers to', async () => {
  const services = createFakeServices();
  const { tastings } = await launchStores(services);
  const tasting = await buildTastingWithPhoto(services);
  await tastings.writeRecords(() => [tasting]);
  await services.photos.importPhoto('replaced.jpg');

  await launchStores(services);

  expect(await services.photos.listPhotoNames()).toEqual([tasting.photoUri]);
});

test('launch marks a photo whose file is gone for download', async () => {
  const services = createFakeServices();
  const tasting = await buildTastingWithPhoto(services);
  await seedStores(services, { tastings: [tasting] });
  services.photos.files.clear();

  const { tastings } = await launchStores(services);

  expect(tastings.getRecord(tasting.id)).toEqual({ ...tasting, photoUri: null });
});
