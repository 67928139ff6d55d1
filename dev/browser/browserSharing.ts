import type { PdfPrinter } from '@/services/device/pdfPrinter';
import type { Sharing } from '@/services/device/sharing';
import { asyncNoop } from 'es-toolkit';
import { captureRef } from 'react-native-view-shot';

const fileNamesByUri = new Map<string, string>();

function createFileUri(content: BlobPart, fileName: string): string {
  const uri = URL.createObjectURL(new Blob([content]));
  fileNamesByUri.set(uri, fileName);
  return uri;
}

async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileNamesByUri.get(uri) ?? '';
  link.click();
}

/** A page cannot print to a file, so the result is the document's HTML, in the browser's serif. */
export const browserPdfPrinter: PdfPrinter = {
  readFonts: async () => ({ regular: '', italic: '', semiBold: '' }),
  printToFile: async (html, _, fileName) => createFileUri(html, `${fileName}.html`),
};

/** Downloads what a phone would share. */
export const browserSharing: Sharing = {
  writeTextFile: async (text, fileName) => createFileUri(text, fileName),
  async captureView(view, fileName) {
    const response = await fetch(await captureRef(view, { format: 'jpg', result: 'data-uri' }));
    return createFileUri(await response.blob(), fileName);
  },
  removeFile: async (uri) => URL.revokeObjectURL(uri),
  removeExpiredFiles: asyncNoop,
  canComposeMail: async () => false,
  composeMail: asyncNoop,
  shareFile: downloadFile,
  shareImage: downloadFile,
};
