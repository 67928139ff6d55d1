import { AbortError, range } from 'es-toolkit';

import { createFakeServices, FAKE_NOW } from '@/dev/fakes/fakeServices';
import { createSampleTastings } from '@/dev/sampleTastings';
import { createPdf } from '@/services/sharing/pdf/createPdf';

import { buildTasting } from '../../support/builders';
import { buildArchiveDocument, buildPdfJob, buildPhotoBase64 } from '../../support/exportBuilders';
import { readPdfFonts } from '../../support/pdfFonts';

function buildDocumentWithPhotos(tastingCount: number) {
  const tastings = createSampleTastings(tastingCount, FAKE_NOW);
  return buildArchiveDocument(tastings.map((tasting) => ({ ...tasting, photoUri: 'photo.jpg' })));
}

function createServicesWithPhotos(bitsPerPixel = 2) {
  const services = createFakeServices();
  services.photos.readDownscaledBase64 = jest.fn(async (_, { maxWidth }) =>
    buildPhotoBase64(maxWidth, bitsPerPixel),
  );
  return services;
}

describe('500 entries with photos', () => {
  const document = buildDocumentWithPhotos(500);

  test.each([1, 2, 6])('make less than 15 MB of HTML at %d bits a pixel', async (bitsPerPixel) => {
    const services = createServicesWithPhotos(bitsPerPixel);
    services.pdf.readFonts = readPdfFonts;

    const { uri } = await createPdf(services, buildPdfJob({ document }));

    expect(Buffer.byteLength(services.sharing.files.get(uri))).toBeLessThan(15_000_000);
  });

  test('report progress after each entry', async () => {
    const onProgress = jest.fn();

    await createPdf(createServicesWithPhotos(), buildPdfJob({ document, onProgress }));

    expect(onProgress.mock.calls.flat()).toEqual(range(1, 501));
  });
});

test('400 illustrations and 100 photos that fill the budget make less than 15 MB', async () => {
  const services = createServicesWithPhotos(1.27);
  services.pdf.readFonts = readPdfFonts;
  const document = buildArchiveDocument([
    ...buildDocumentWithPhotos(100).tastings,
    ...createSampleTastings(400, FAKE_NOW),
  ]);

  const { uri } = await createPdf(services, buildPdfJob({ document }));

  expect(Buffer.byteLength(services.sharing.files.get(uri))).toBeLessThan(15_000_000);
});

test('downscales one photo at a time', async () => {
  const services = createFakeServices();
  const events: string[] = [];
  services.photos.readDownscaledBase64 = async () => {
    events.push('start');
    await Promise.resolve();
    events.push('end');
    return '';
  };

  await createPdf(services, buildPdfJob({ document: buildDocumentWithPhotos(2) }));

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test.each([
  [1, 1200],
  [100, 707],
  [500, 316],
])('downscales each of %d photos to %d px', async (photoCount, expected) => {
  const services = createServicesWithPhotos(1);

  await createPdf(services, buildPdfJob({ document: buildDocumentWithPhotos(photoCount) }));

  expect(services.photos.readDownscaledBase64).toHaveBeenLastCalledWith(
    'photo.jpg',
    expect.objectContaining({ maxWidth: expected, maxHeight: expected }),
  );
});

test('draws the illustration for a photo that cannot be read, and counts it', async () => {
  const services = createFakeServices();
  const document = buildArchiveDocument([buildTasting({ photoUri: 'missing.jpg' })]);

  const { uri, unreadablePhotoCount } = await createPdf(services, buildPdfJob({ document }));

  expect(services.sharing.files.get(uri)).toContain('<div class="illustration">');
  expect(unreadablePhotoCount).toBe(1);
});

test('reads no further photo once cancelled', async () => {
  const services = createServicesWithPhotos();
  const controller = new AbortController();
  const job = buildPdfJob({
    document: buildDocumentWithPhotos(3),
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(createPdf(services, job)).rejects.toBeInstanceOf(AbortError);

  expect(services.photos.readDownscaledBase64).toHaveBeenCalledTimes(1);
});

test('removes the file of a job that was cancelled while printing', async () => {
  const services = createFakeServices();
  const controller = new AbortController();
  services.pdf.printToFile = (html, _, fileName) => {
    controller.abort();
    return services.sharing.writeTextFile(html, fileName);
  };

  const result = createPdf(services, buildPdfJob({ signal: controller.signal }));

  await expect(result).rejects.toBeInstanceOf(AbortError);
  expect(services.sharing.files.size).toBe(0);
});
