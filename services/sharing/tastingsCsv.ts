import { memoize, round } from 'es-toolkit';
import type { ParseKeys, TFunction } from 'i18next';
import Papa from 'papaparse';

import type { Formatter } from '@/services/locale/formatter';
import { acceptsFlavours, isFlavour } from '@/services/tastings/flavours';
import { getPhaseNote, PHASES, type Phase } from '@/services/tastings/phases';
import type { Tasting } from '@/services/tastings/tasting';
import { convertFromMm } from '@/services/units/length';

// Papa Parse's default pattern misses a formula that contains a line break or follows a space.
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;
// Spreadsheets in these regions expect a semicolon even with a decimal point.
const SEMICOLON_REGIONS = ['CH', 'LI'];

/** A spreadsheet follows the device's regional settings, whatever the app's language. */
interface RegionalSettings {
  decimalSeparator: string | null;
  regionCode: string | null;
}

type Column = [header: string, getCell: (tasting: Tasting) => string | number | null];

type TranslateCell = (key: ParseKeys) => string;

function listCigarColumns(
  formatter: Formatter,
  translateCell: TranslateCell,
  decimalMark: string,
): Column[] {
  const { t, lengthUnit } = formatter;
  const formatShape = memoize(formatter.formatShape);

  function formatLength(lengthMm: number): string {
    return String(round(convertFromMm(lengthMm, lengthUnit), 2)).replace('.', decimalMark);
  }

  function formatPrice(priceCents: number): string {
    return (priceCents / 100).toFixed(2).replace('.', decimalMark);
  }

  return [
    [t('cigar.brand'), ({ brand }) => brand],
    [t('cigar.name'), ({ name }) => name],
    [t('cigar.country'), ({ country }) => formatter.formatCountry(country)],
    [t('cigar.vitola'), ({ vitola }) => vitola],
    [t('cigar.format'), ({ format }) => formatShape(format)],
    [t('cigar.colour'), ({ colour }) => colour && translateCell(`cigar.colours.${colour}`)],
    [
      t('cigar.manufacture'),
      ({ manufacture }) => manufacture && translateCell(`cigar.manufactures.${manufacture}`),
    ],
    [t('cigar.ringGauge'), ({ ringGauge }) => ringGauge],
    [
      t(`editor.lengthLabels.${lengthUnit}`),
      ({ lengthMm }) => (lengthMm === null ? null : formatLength(lengthMm)),
    ],
    [t('cigar.price'), ({ priceCents }) => (priceCents === null ? null : formatPrice(priceCents))],
    [t('common.currency'), ({ priceCents, currency }) => (priceCents === null ? null : currency)],
  ];
}

function listImpressionColumns(t: TFunction, translateCell: TranslateCell): Column[] {
  return [
    [t('sheet.finalScore'), ({ finalScore }) => finalScore],
    [
      t('sheet.strength'),
      ({ strength }) => strength && translateCell(`sheet.strengths.${strength}`),
    ],
    [t('sheet.draw'), ({ draw }) => draw && translateCell(`sheet.draws.${draw}`)],
    [t('sheet.burn'), ({ burn }) => burn && translateCell(`sheet.burns.${burn}`)],
    [t('sheet.pairing'), ({ pairing }) => pairing],
    [
      t('sharing.favourite'),
      ({ isFavourite }) => translateCell(`sharing.csv.${isFavourite ? 'yes' : 'no'}`),
    ],
    [t('sheet.description'), ({ overall }) => overall],
  ];
}

function listPhaseColumns(phase: Phase, t: TFunction, translateCell: TranslateCell): Column[] {
  const phaseName = t(`phases.${phase}.name`);
  const score: Column = [
    t('sharing.csv.phaseScore', { phaseName }),
    ({ phases }) => getPhaseNote(phases, phase).score,
  ];
  const flavours: Column = [
    t('sharing.csv.phaseFlavours', { phaseName }),
    ({ phases }) =>
      getPhaseNote(phases, phase)
        .flavours.filter(isFlavour)
        .map((flavour) => translateCell(`flavours.names.${flavour}`))
        .join(', '),
  ];
  const notes: Column = [
    t('sharing.csv.phaseNotes', { phaseName }),
    ({ phases }) => getPhaseNote(phases, phase).notes,
  ];
  return acceptsFlavours(phase) ? [score, flavours, notes] : [score, notes];
}

export function createTastingsCsv(
  tastings: readonly Tasting[],
  formatter: Formatter,
  { decimalSeparator, regionCode }: RegionalSettings,
): string {
  const { t } = formatter;
  // The rows repeat a few dozen keys, and a lookup in i18next costs far more than writing a cell.
  const translateCell = memoize<TranslateCell>((key) => t(key));
  const decimalMark = decimalSeparator === ',' ? ',' : '.';
  const usesSemicolon = decimalMark === ',' || SEMICOLON_REGIONS.includes(regionCode ?? '');
  const columns: Column[] = [
    [t('editor.tastedOn'), ({ tastedOn }) => tastedOn],
    ...listCigarColumns(formatter, translateCell, decimalMark),
    ...listImpressionColumns(t, translateCell),
    ...PHASES.flatMap((phase) => listPhaseColumns(phase, t, translateCell)),
  ];

  const csv = Papa.unparse(
    {
      fields: columns.map(([header]) => header),
      data: tastings.map((tasting) => columns.map(([, getCell]) => getCell(tasting))),
    },
    // Quotes keep a cell whole in a spreadsheet that splits on both commas and semicolons.
    { delimiter: usesSemicolon ? ';' : ',', quotes: true, escapeFormulae: FORMULA_START },
  );
  // Without the mark, Excel reads UTF-8 as the system's legacy encoding.
  return Papa.BYTE_ORDER_MARK + csv;
}
