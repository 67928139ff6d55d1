import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { invariant } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import type { PageSetup } from '@/services/sharing/pdf/pageSetup';

import { allocateExportFile } from './exportFiles';

/** TrueType files in base64. */
export interface PdfFonts {
  regular: string;
  italic: string;
  semiBold: string;
}

export interface PdfPrinter {
  readFonts: () => Promise<PdfFonts>;
  /** Returns the URI of a temporary file, which expires like those of `Sharing`. */
  printToFile: (html: string, page: PageSetup, fileName: string) => Promise<string>;
}

async function readAssetBase64(moduleId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  invariant(localUri, `no localUri for asset moduleId=${moduleId}`);
  return new File(localUri).base64();
}

export const pdfPrinter: PdfPrinter = {
  readFonts: async () => ({
    regular: await readAssetBase64(SourceSerif4_400Regular),
    italic: await readAssetBase64(SourceSerif4_400Regular_Italic),
    semiBold: await readAssetBase64(SourceSerif4_600SemiBold),
  }),

  async printToFile(html, { width, height, margin }, fileName) {
    const destination = allocateExportFile(fileName);
    const { uri } = await Print.printToFileAsync({
      html,
      width,
      height,
      // iOS only. Android takes its margins from the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. Its WebView would otherwise apply the system's font scale.
      textZoom: 100,
    });
    await new File(uri).move(destination);
    return destination.uri;
  },
};
