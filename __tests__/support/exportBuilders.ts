import { noop } from 'es-toolkit';

import type { PdfJob } from '@/services/sharing/pdf/createPdf';
import { createArchiveDocument } from '@/services/sharing/pdf/pdfDocument';
import type { Tasting } from '@/services/tastings/tasting';

import { buildFormatter, buildTasting } from './builders';

export function buildArchiveDocument(tastings: Tasting[], formatter = buildFormatter()) {
  return createArchiveDocument(tastings, '2027-01-08', formatter);
}

export function buildPdfJob(overrides: Partial<PdfJob> = {}): PdfJob {
  return {
    document: buildArchiveDocument([buildTasting()]),
    formatter: buildFormatter(),
    signal: new AbortController().signal,
    onProgress: noop,
    ...overrides,
  };
}

/** Stands in for the JPEG of a 4:3 photo. A detailed photograph takes about 2 bits a pixel. */
export function buildPhotoBase64(width: number, bitsPerPixel = 2) {
  const pixelCount = width * width * 0.75;
  return Buffer.alloc(Math.round((pixelCount * bitsPerPixel) / 8)).toString('base64');
}
