import type { Formatter } from '@/services/locale/formatter';
import { createArchiveFileName, createTastingFileName } from '@/services/sharing/fileNames';
import { formatTastingTitle } from '@/services/sharing/shareText';
import type { Tasting } from '@/services/tastings/tasting';

export interface PdfDocument {
  title: string;
  fileName: string;
  /** In page order. */
  tastings: readonly Tasting[];
  /** An archive has a cover with an index, and numbers its tastings. */
  isArchive: boolean;
}

export function createTastingDocument(tasting: Tasting): PdfDocument {
  return {
    title: formatTastingTitle(tasting),
    fileName: createTastingFileName(tasting, 'pdf'),
    tastings: [tasting],
    isArchive: false,
  };
}

export function createArchiveDocument(
  tastings: readonly Tasting[],
  today: string,
  { t }: Formatter,
): PdfDocument {
  return {
    title: t('app.tabs.journal'),
    fileName: createArchiveFileName(today, 'pdf', t),
    tastings,
    isArchive: true,
  };
}
