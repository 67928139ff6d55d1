import type { PdfPrinter } from '@/services/device/pdfPrinter';
import type { Sharing } from '@/services/device/sharing';

export const browserPdfPrinter: PdfPrinter = {
  printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};

export const browserSharing: Sharing = {
  async shareFile(uri) {
    window.open(uri);
  },
};
