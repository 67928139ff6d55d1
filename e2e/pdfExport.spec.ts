import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import { buildFormatter, buildTasting } from '@/__tests__/support/builders';
import { buildArchiveDocument } from '@/__tests__/support/exportBuilders';
import { FAKE_NOW } from '@/dev/fakes/fakeServices';
import { createSampleTastings } from '@/dev/sampleTastings';
import { createTastingDocument } from '@/services/sharing/pdf/pdfDocument';

import { LANDSCAPE_PHOTO, PORTRAIT_PHOTO, test } from './support/printedPdf';

const [partagas, myFather, toscano] = createSampleTastings(3, FAKE_NOW);

test('check 8: the printed archive lists both entries, then gives each a page', async ({
  printPdf,
}) => {
  const tastings = [{ ...partagas, photoUri: LANDSCAPE_PHOTO }, myFather];

  const { pageTexts } = await printPdf({ document: buildArchiveDocument(tastings) });

  expect(pageTexts).toEqual([
    expect.stringMatching(/My Cigars.*1 Partagás Serie D No\. 4.*2 My Father Le Bijou 1922/s),
    expect.stringMatching(/No\. 1\n.*Serie D No\. 4/s),
    expect.stringMatching(/No\. 2\n.*Le Bijou 1922 Torpedo/s),
  ]);
});

test('prints a photo and 3,000 characters of notes whole, on two pages', async ({ printPdf }) => {
  const words = range(100, 475).map((index) => `word${index}`);
  const phases = partagas.phases.map((note) =>
    note.phase === 'second' ? { ...note, notes: `${words.join(' ')}.` } : note,
  );
  const tasting = { ...partagas, phases, photoUri: PORTRAIT_PHOTO };

  const pdf = await printPdf({ document: createTastingDocument(tasting) });

  expect(pdf.photoPageNumbers).toEqual([1]);
  expect(pdf.pageTexts).toEqual([
    expect.stringContaining('word100'),
    expect.stringContaining('word474'),
  ]);
  expect(pdf.pageTexts.join('').match(/word\d+/g)).toEqual(words);
});

test('prints markup, ampersands, emoji and line breaks as typed', async ({ printPdf }) => {
  const expected = '<b>Cedar</b> & cocoa &amp; "salt" 🔥\n</article><script>alert(1)</script>';

  const pdf = await printPdf({
    document: createTastingDocument(buildTasting({ overall: expected })),
  });

  expect(pdf.pageTexts[0]).toContain(expected);
});

test('wraps a word that is wider than the page', async ({ printPdf }) => {
  const tasting = buildTasting({ name: 'W'.repeat(80), overall: 'W'.repeat(300) });

  const { pageTexts } = await printPdf({ document: createTastingDocument(tasting) });

  expect(pageTexts[0].match(/W/g)).toHaveLength(380);
});

test('prints in Italian, with long names', async ({ printPdf }) => {
  const formatter = buildFormatter('it-IT');
  const longNamed = {
    ...toscano,
    brand: 'Manifatture Sigaro Toscano di Lucca e Cava de’ Tirreni, selezione della casa',
    name: 'Originale Selected, scatola del duecentesimo anniversario regalata da Gianfranco',
    vitola: 'Bitroncoconico intero, fatto a mano e stagionato dodici mesi',
    photoUri: LANDSCAPE_PHOTO,
  };
  const document = buildArchiveDocument([longNamed, myFather], formatter);

  const { pageTexts } = await printPdf({ document, formatter });

  expect(pageTexts[0]).toContain('I miei sigari');
  expect(pageTexts[1]).toMatch(/Gianfranco.*31 dicembre 2026.*Tatto e tiraggio a crudo/s);
});

test('continues a long index on a second page', async ({ printPdf }) => {
  const document = buildArchiveDocument(createSampleTastings(20, FAKE_NOW));

  const { pageTexts } = await printPdf({ document });

  expect(pageTexts).toHaveLength(22);
  expect(pageTexts[1]).toMatch(/^20 /m);
});

test('prints 500 entries with photos to a file that fits an e-mail', async ({ printPdf }) => {
  test.slow();
  // A 25 MB message, less the third that base64 adds to an attachment.
  const maxAttachmentBytes = 18_000_000;
  const tastings = createSampleTastings(500, FAKE_NOW).map((tasting) => ({
    ...tasting,
    photoUri: LANDSCAPE_PHOTO,
  }));

  const pdf = await printPdf({ document: buildArchiveDocument(tastings) });

  expect(new Set(pdf.photoPageNumbers).size).toBe(500);
  expect(pdf.byteCount).toBeLessThan(maxAttachmentBytes);
});

test('embeds the three faces of the serif and uses no other font', async ({ printPdf }) => {
  const { fonts } = await printPdf({ document: createTastingDocument(partagas) });

  expect(fonts.match(/(?<=\+)\S+/g)?.sort()).toEqual([
    'SourceSerif4-Italic',
    'SourceSerif4-Regular',
    'SourceSerif4-SemiBold',
  ]);
});

for (const [localeTag, paperName] of [
  ['en-GB', 'A4'],
  ['en-US', 'letter'],
]) {
  test(`fits a photo and two lines of each note on one ${paperName} page in ${localeTag}`, async ({
    printPdf,
  }) => {
    const formatter = buildFormatter(localeTag);
    const notes =
      'A peppery start that settles quickly into cedar and a little cream, with a long and slightly salty finish.';
    const phases = partagas.phases.map((note) => ({ ...note, notes }));
    const tasting = { ...partagas, phases, overall: notes, photoUri: LANDSCAPE_PHOTO };

    const pdf = await printPdf({ document: createTastingDocument(tasting), formatter });

    expect(pdf.info).toContain(`(${paperName})`);
    expect(pdf.pageTexts).toHaveLength(1);
  });
}
