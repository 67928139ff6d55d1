import { test as baseTest } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { buildPdfJob } from '@/__tests__/support/exportBuilders';
import { readPdfFonts } from '@/__tests__/support/pdfFonts';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import { createPdf, type PdfJob } from '@/services/sharing/pdf/createPdf';

import { drawNoisePhoto } from './noisePhoto';

export const LANDSCAPE_PHOTO = 'landscape.jpg';
export const PORTRAIT_PHOTO = 'portrait.jpg';

function runPoppler(command: string, ...args: string[]) {
  return execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
}

function inspectPdf(path: string) {
  // pdftotext ends every page with a form feed, and pdfimages prints two header lines.
  const pages = runPoppler('pdftotext', '-layout', path, '-').split('\f').slice(0, -1);
  const imageRows = runPoppler('pdfimages', '-list', path).trim().split('\n').slice(2);
  return {
    pageTexts: pages.map((text) => text.replace(/ +/g, ' ').replace(/^ /gm, '')),
    photoPageNumbers: imageRows.filter((row) => row.includes('jpeg')).map((row) => parseInt(row)),
    byteCount: statSync(path).size,
    info: runPoppler('pdfinfo', path),
    fonts: runPoppler('pdffonts', path),
  };
}

type PrintPdf = (job: Partial<PdfJob>) => Promise<ReturnType<typeof inspectPdf>>;

/** `printPdf` runs the app's export with Chromium, which Android also prints with, as the printer. */
export const test = baseTest.extend<{ printPdf: PrintPdf }>({
  printPdf: async ({ page }, runTest, testInfo) => {
    const services = createFakeServices();
    services.photos.readDownscaledBase64 = (photoName, { maxWidth, maxHeight, quality }) =>
      photoName === PORTRAIT_PHOTO
        ? drawNoisePhoto(page, maxHeight * 0.75, maxHeight, quality)
        : drawNoisePhoto(page, maxWidth, maxWidth * 0.75, quality);
    services.pdf = {
      readFonts: readPdfFonts,
      async printToFile(html, _, fileName) {
        const path = testInfo.outputPath(fileName);
        await page.setContent(html);
        await page.pdf({ path, preferCSSPageSize: true });
        return path;
      },
    };

    await runTest(async (job) => inspectPdf((await createPdf(services, buildPdfJob(job))).uri));
  },
});
