import type { PdfFonts } from '@/services/device/pdfPrinter';
import type { Formatter } from '@/services/locale/formatter';

import { renderCover } from './coverHtml';
import { html, type Html } from './html';
import type { PageSetup } from './pageSetup';
import type { PdfDocument } from './pdfDocument';
import { renderStyles } from './stylesHtml';

interface DocumentParts {
  document: PdfDocument;
  /** One for each of the document's tastings. */
  articles: Html[];
  fonts: PdfFonts;
  page: PageSetup;
}

export function renderDocument(
  { document, articles, fonts, page }: DocumentParts,
  formatter: Formatter,
): Html {
  return html`<!doctype html>
    <html lang="${formatter.locale.language}">
      <head>
        <meta charset="utf-8" />
        <title>${document.title}</title>
        ${renderStyles(fonts, page)}
      </head>
      <body>
        ${document.isArchive && renderCover(document, formatter)} ${articles}
      </body>
    </html>`;
}
