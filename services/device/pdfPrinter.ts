import * as Print from 'expo-print';

export interface PdfPrinter {
  /** `pageSize` is in points. Returns the URI of a temporary file. */
  printToFile: (html: string, pageSize: { width: number; height: number }) => Promise<string>;
}

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, pageSize) {
    const { uri } = await Print.printToFileAsync({ html, ...pageSize });
    return uri;
  },
};
