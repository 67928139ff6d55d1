import { readFile } from 'node:fs/promises';

function readFontBase64(variant: string) {
  const moduleName = `@expo-google-fonts/source-serif-4/${variant}/SourceSerif4_${variant}.ttf`;
  return readFile(require.resolve(moduleName), 'base64');
}

/** The Node counterpart of `pdfPrinter.readFonts`. */
export async function readPdfFonts() {
  return {
    regular: await readFontBase64('400Regular'),
    italic: await readFontBase64('400Regular_Italic'),
    semiBold: await readFontBase64('600SemiBold'),
  };
}
