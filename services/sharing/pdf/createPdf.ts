import { AbortError, delay } from 'es-toolkit';

import type { Formatter } from '@/services/locale/formatter';
import type { Services } from '@/services/services';
import type { Tasting } from '@/services/tastings/tasting';

import { renderDocument } from './documentHtml';
import type { Html } from './html';
import { getPageSetup } from './pageSetup';
import type { PdfDocument } from './pdfDocument';
import { readPhotoWithinBudget } from './pdfPhotos';
import { renderTasting } from './tastingHtml';

// Tastings without photos await no I/O, so the loop yields to let progress and Cancel through.
const TASTINGS_PER_YIELD = 10;

export interface PdfJob {
  document: PdfDocument;
  formatter: Formatter;
  signal: AbortSignal;
  /** Printing starts once `completedCount` equals the number of tastings. */
  onProgress: (completedCount: number) => void;
}

export interface PdfFile {
  uri: string;
  /** The tastings that show the illustration because their photo failed to load. */
  unreadablePhotoCount: number;
}

async function renderTastings(
  { photos, crashReporter }: Services,
  { document, formatter, signal, onProgress }: PdfJob,
): Promise<{ articles: Html[]; unreadablePhotoCount: number }> {
  const photoCount = document.tastings.filter((tasting) => tasting.photoUri !== null).length;
  const articles: Html[] = [];
  const photoErrors: unknown[] = [];

  async function readPhoto({ photoUri }: Tasting): Promise<string | null> {
    if (photoUri === null) return null;
    try {
      return await readPhotoWithinBudget(photos, photoUri, photoCount);
    } catch (error) {
      photoErrors.push(error);
      return null;
    }
  }

  for (const [index, tasting] of document.tastings.entries()) {
    const photoBase64 = await readPhoto(tasting);
    const entryNumber = document.isArchive ? index + 1 : null;
    articles.push(renderTasting({ tasting, photoBase64, entryNumber }, formatter));
    onProgress(articles.length);
    if (articles.length % TASTINGS_PER_YIELD === 0) await delay(0);
    if (signal.aborted) throw new AbortError();
  }

  if (photoErrors.length > 0) crashReporter.reportError(photoErrors[0]);
  return { articles, unreadablePhotoCount: photoErrors.length };
}

/** Rejects with `AbortError`, and leaves no file, if `job.signal` is aborted. */
export async function createPdf(services: Services, job: PdfJob): Promise<PdfFile> {
  const { document, formatter, signal } = job;
  const page = getPageSetup(formatter.locale.region);
  const fonts = await services.pdf.readFonts();
  const { articles, unreadablePhotoCount } = await renderTastings(services, job);
  const { safeMarkup } = renderDocument({ document, articles, fonts, page }, formatter);

  // Printing cannot be interrupted, so the result of a cancelled job is discarded afterwards.
  const uri = await services.pdf.printToFile(safeMarkup, page, document.fileName);
  if (signal.aborted) {
    await services.sharing.removeFile(uri);
    throw new AbortError();
  }
  return { uri, unreadablePhotoCount };
}
