import { cedarColors, lightColors as colors } from '@/constants/colors';
import type { PdfFonts } from '@/services/device/pdfPrinter';

import { trustMarkup, type Html } from './html';
import type { PageSetup } from './pageSetup';

const HAIRLINE = `0.5pt solid ${colors.separator}`;
// A feature query that only WebKit on iOS satisfies.
const IOS_CONDITION = '(-webkit-touch-callout: none)';

const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html {
    font: 10pt/13.5pt 'Tercio Serif', Georgia, serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  /* WebKit prints a CSS pixel as 0.8 pt instead of 0.75 pt. */
  @supports ${IOS_CONDITION} { body { zoom: 0.9375; } }
  h1, h2, th, strong { font-weight: 600; }
  a { color: inherit; text-decoration: none; }
  svg { display: block; }
  .label {
    font-size: 7.5pt; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase;
    color: ${colors.accentText};
  }
  .multiline { white-space: pre-wrap; }`;

const COVER_STYLES = `
  .cover {
    padding: 76pt 40pt 68pt; text-align: center;
    background: ${colors.headerBackground}; color: ${colors.headerText};
    outline: 0.75pt solid ${colors.accent}; outline-offset: -12pt;
  }
  .cover .label { font-size: 9.5pt; color: ${colors.headerAccent}; }
  .cover h1 { margin-top: 10pt; font-size: 50pt; line-height: 58pt; letter-spacing: -0.015em; }
  .cover svg { width: 270pt; margin: 30pt auto; }
  .cover-dates { font-size: 13pt; font-style: italic; color: ${colors.headerTextSecondary}; }
  .totals { display: flex; margin-bottom: 28pt; padding: 18pt 0; background: ${colors.background}; }
  .totals div { flex: 1; text-align: center; }
  .totals div + div { border-left: ${HAIRLINE}; }
  .totals strong { display: block; font-size: 28pt; line-height: 32pt; color: ${colors.primary}; }
  .index { width: 100%; table-layout: fixed; border-spacing: 0; text-align: left; }
  .index tr { break-inside: avoid; vertical-align: baseline; }
  .index th { padding-bottom: 4pt; border-bottom: 0.75pt solid ${colors.accent}; }
  .index td { padding: 5pt 0; border-bottom: ${HAIRLINE}; }
  .index-number { width: 32pt; }
  .index-date { width: 84pt; text-align: right; }
  .index-score { width: 60pt; text-align: right; }
  td.index-number, td.index-date { font-size: 9.5pt; color: ${colors.textSecondary}; }
  td.index-score { font-size: 12pt; font-weight: 600; color: ${colors.primary}; }`;

const HEADING_STYLES = `
  * + article { break-before: page; }
  .running-head {
    display: flex; justify-content: space-between; padding-bottom: 4pt;
    border-bottom: 0.75pt solid ${colors.accent}; font-size: 9pt; color: ${colors.textSecondary};
  }
  .running-head strong { color: ${colors.primary}; }
  .heading { display: flex; align-items: center; gap: 24pt; margin: 12pt 0; }
  .heading div { flex: 1; }
  .heading .label { font-size: 9.5pt; }
  .heading h1 { margin: 2pt 0 4pt; font-size: 27pt; line-height: 30pt; letter-spacing: -0.01em; }
  .caption { font-size: 11pt; font-style: italic; color: ${colors.textSecondary}; }
  .score-ring { width: 66pt; height: 66pt; }
  .score-ring circle { fill: none; stroke: ${colors.inputBackground}; stroke-width: 3.5; }
  .score-ring .score-arc { stroke: ${colors.accent}; }
  .score-ring text { font-size: 30px; font-weight: 600; text-anchor: middle; fill: ${colors.primary}; }`;

const OVERVIEW_STYLES = `
  .overview { display: flex; gap: 22pt; margin-bottom: 12pt; break-inside: avoid; }
  .photo, .illustration { height: 177pt; border-radius: 3pt; }
  .photo { flex: none; min-width: 22%; max-width: 62%; object-fit: cover; }
  .illustration {
    width: 272pt; padding: 16pt;
    background: linear-gradient(170deg, ${cedarColors.light}, ${cedarColors.dark});
  }
  .illustration:only-child { width: 100%; padding: 20pt 70pt; }
  .illustration svg { width: 100%; height: 100%; overflow: visible; }
  .facts { flex: 1; }
  .facts div { display: flex; align-items: baseline; gap: 10pt; padding: 2.4pt 0; }
  .facts div + div { border-top: ${HAIRLINE}; }
  .facts dd { flex: 1; text-align: right; }`;

// Text that may span pages uses blocks and floats, which paginate more reliably than flex items.
const NOTES_STYLES = `
  .description {
    margin-bottom: 12pt; padding-left: 12pt; border-left: 2pt solid ${colors.accent};
    font-size: 13pt; line-height: 18pt; font-style: italic;
  }
  .row { display: flow-root; padding: 5pt 0 5pt 158pt; border-top: ${HAIRLINE}; }
  /* Trailing space that overflowed the page would print a blank one. */
  article > :last-child { margin-bottom: 0; padding-bottom: 0; }
  .row h2 { float: left; width: 140pt; margin-left: -158pt; }
  .row h2:not(.label) { font-size: inherit; }
  .row h2 strong { float: right; font-size: 12pt; color: ${colors.primary}; }
  .row .multiline { margin-right: 5pt; }
  /* Shares the last line of the notes only if the whole list fits there. */
  .flavours { display: inline-block; font-style: italic; color: ${colors.accentText}; }
  .chart { break-inside: avoid; }
  .chart svg { width: 100%; }
  .chart polyline { fill: none; stroke: ${colors.primary}; stroke-width: 1.25; }
  .chart line { stroke: ${colors.separator}; stroke-width: 0.75; }
  .chart circle { fill: ${colors.primary}; }
  .chart text { font-size: 10px; font-weight: 600; text-anchor: middle; fill: ${colors.onPrimary}; }
  .chart-axis { display: flex; font-size: 8.5pt; color: ${colors.textSecondary}; }
  .chart-axis span { flex: 1; text-align: center; }`;

// With `swap`, a print that starts before the font is decoded still has visible text.
function createFontFace(base64: string, weight: number, style: 'normal' | 'italic'): string {
  return `@font-face {
    font-family: 'Tercio Serif'; font-weight: ${weight}; font-style: ${style}; font-display: swap;
    src: url(data:font/ttf;base64,${base64});
  }`;
}

// iOS takes its margins from the print options, and a recent WebKit would add this rule's to them.
function createPageRule({ width, height, margin }: PageSetup): string {
  return `@supports not ${IOS_CONDITION} {
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
  }`;
}

export function renderStyles(fonts: PdfFonts, page: PageSetup): Html {
  const rules = [
    createPageRule(page),
    createFontFace(fonts.regular, 400, 'normal'),
    createFontFace(fonts.italic, 400, 'italic'),
    createFontFace(fonts.semiBold, 600, 'normal'),
    BASE_STYLES,
    COVER_STYLES,
    HEADING_STYLES,
    OVERVIEW_STYLES,
    NOTES_STYLES,
  ];
  return trustMarkup(`<style>${rules.join('\n')}</style>`);
}
