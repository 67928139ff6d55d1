import type { PdfPrinter } from '@/services/device/pdfPrinter';
import type { Sharing } from '@/services/device/sharing';

export interface FakeSharingServices {
  pdf: PdfPrinter;
  sharing: Sharing & { sharedUris: string[] };
}

export function createFakeSharingServices(): FakeSharingServices {
  const sharedUris: string[] = [];

  return {
    pdf: { printToFile: async (html) => `data:text/html,${encodeURIComponent(html)}` },
    sharing: {
      sharedUris,
      async shareFile(uri) {
        sharedUris.push(uri);
      },
    },
  };
}
