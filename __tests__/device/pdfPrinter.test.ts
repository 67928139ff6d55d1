import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';

import { pdfPrinter } from '@/services/device/pdfPrinter';
import { getPageSetup } from '@/services/sharing/pdf/pageSetup';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

function writeCacheFile(fileName: string, text: string) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file.uri;
}

test('prints with the page size, the iOS margins and no Android text zoom', async () => {
  const uri = writeCacheFile('printed.pdf', '%PDF');
  jest.mocked(Print.printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

  await pdfPrinter.printToFile('<p>Notes</p>', getPageSetup('IT'), 'options.pdf');

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Notes</p>',
    width: 595,
    height: 842,
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
    textZoom: 100,
  });
});

test('moves the printed file to the requested name', async () => {
  const uri = writeCacheFile('printed.pdf', '%PDF');
  jest.mocked(Print.printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

  const file = new File(await pdfPrinter.printToFile('', getPageSetup('IT'), 'Tercio-Shorts.pdf'));

  expect(file.name).toBe('Tercio-Shorts.pdf');
  expect(await file.text()).toBe('%PDF');
  expect(new File(uri).exists).toBe(false);
});

test('reads the local copy of each font as base64', async () => {
  const localUri = writeCacheFile('font.ttf', 'ttf');
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync: async () => ({ localUri }) });

  expect(await pdfPrinter.readFonts()).toEqual({
    regular: 'dHRm',
    italic: 'dHRm',
    semiBold: 'dHRm',
  });
});
