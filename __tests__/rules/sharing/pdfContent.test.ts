import { renderCover } from '@/services/sharing/pdf/coverHtml';
import type { Html } from '@/services/sharing/pdf/html';
import { renderStyles } from '@/services/sharing/pdf/stylesHtml';
import { renderTasting } from '@/services/sharing/pdf/tastingHtml';
import type { Tasting } from '@/services/tastings/tasting';

import { buildFormatter, buildPhases, buildTasting } from '../../support/builders';
import { buildArchiveDocument } from '../../support/exportBuilders';

const formatter = buildFormatter();

function extractText({ safeMarkup }: Html) {
  return safeMarkup.replace(/(<[^>]*>|\s)+/g, ' ').trim();
}

function getTastingText(overrides: Partial<Tasting>) {
  const entry = { tasting: buildTasting(overrides), photoBase64: '', entryNumber: null };
  return extractText(renderTasting(entry, formatter));
}

function getCoverText(...overrides: Partial<Tasting>[]) {
  return extractText(renderCover(buildArchiveDocument(overrides.map(buildTasting)), formatter));
}

describe('a tasting', () => {
  test('omits everything that is unknown', () => {
    expect(getTastingText({})).toBe(
      'Tercio · Tasting journal Partagás Serie D No. 4 6 January 2027',
    );
  });

  test('lists the technical data', () => {
    const actual = getTastingText({
      vitola: 'Robusto',
      ringGauge: 50,
      lengthMm: 124,
      priceCents: 2250,
    });

    expect(actual).toContain('Vitola Robusto Size 50 × 124 mm Price €22.50');
  });

  test('gives a phase its score, notes and flavours', () => {
    const actual = getTastingText({
      phases: [{ phase: 'first', score: 9, notes: 'Peppery.', flavours: ['cedar', 'cocoa'] }],
    });

    expect(actual).toContain('First third 9 Peppery. Cedar · Cocoa');
  });

  test('prints a score of zero', () => {
    expect(getTastingText({ phases: buildPhases(0) })).toContain('Appearance 0');
  });
});

describe('the cover', () => {
  test('averages only the scored tastings', () => {
    const actual = getCoverText({ finalScore: 80 }, { finalScore: null }, { finalScore: 91 });

    expect(actual).toContain('3 Tastings 86 Average score');
  });

  test.each([
    ['Partagás', 'PARTAGAS'],
    ['My Father', 'My  Father'],
  ])('counts "%s" and "%s" as one brand', (brand, otherSpelling) => {
    expect(getCoverText({ brand }, { brand: otherSpelling })).toContain(' 1 Brand ');
  });

  test('omits the average and the countries when none is known', () => {
    expect(getCoverText({})).toContain('6 January 2027 1 Tasting 1 Brand No.');
  });

  test('spans the earliest to the latest date, whatever the order', () => {
    const actual = getCoverText(
      { tastedOn: '2026-05-01' },
      { tastedOn: '2027-01-06' },
      { tastedOn: '2026-03-29' },
    );

    expect(actual).toContain('29 March 2026 – 6 January 2027');
  });
});

test('the page rule is hidden from iOS, which takes its margins from the print options', () => {
  const fonts = { regular: '', italic: '', semiBold: '' };

  const actual = extractText(renderStyles(fonts, { width: 595, height: 842, margin: 48 }));

  expect(actual).toContain(
    '@supports not (-webkit-touch-callout: none) { @page { size: 595pt 842pt; margin: 48pt; } }',
  );
});
