import type { Catalogue } from '@/services/api/schema.gen';
import { EMBLEM_CIGAR, type DrawableCigar } from '@/services/illustration/cigarGeometry';
import { joinCaption, type Formatter } from '@/services/locale/formatter';
import { sortByText } from '@/services/text/sortKey';

import { calculateSizeRanges, formatSizeRanges, listCommonVitolas } from './classification';
import { formatCigarCount } from './formatCigarCount';
import { COLOURS, SHAPES } from './vocabulary';

/** One illustrated row of a Classification tab. */
export interface ClassificationEntry {
  /** Consecutive entries with the same label form a section. */
  sectionLabel: string;
  title: string;
  value: string;
  caption: string;
  cigar: DrawableCigar;
}

// A null colour draws the one that is typical of the shape.
const SAMPLE_CIGAR: DrawableCigar = { ...EMBLEM_CIGAR, format: 'parejo', colour: null };

export function listVitolaEntries(
  { cigars, vitolas }: Catalogue,
  formatter: Formatter,
): ClassificationEntry[] {
  const { t, formatSize } = formatter;

  const commonEntries = listCommonVitolas(cigars).map(({ name, cigarCount, format, sizes }) => {
    const typicalSize = { ringGauge: sizes.ringGauge.median, lengthMm: sizes.lengthMm.median };
    return {
      sectionLabel: t('reference.classification.commonSizes'),
      title: name,
      value: formatSizeRanges(sizes, formatter),
      caption: joinCaption(
        t('reference.classification.typicalSize', { size: formatSize(typicalSize) }),
        formatCigarCount(cigarCount, formatter),
      ),
      cigar: { ...SAMPLE_CIGAR, ...typicalSize, format },
    };
  });
  const factoryEntries = sortByText(vitolas, (vitola) => vitola.factoryName).map((vitola) => ({
    sectionLabel: t('reference.classification.factoryNames'),
    title: vitola.factoryName,
    value: formatSize(vitola),
    caption: vitola.commonName,
    cigar: { ...SAMPLE_CIGAR, ...vitola },
  }));
  return [...commonEntries, ...factoryEntries];
}

export function listShapeEntries(
  { cigars }: Catalogue,
  formatter: Formatter,
): ClassificationEntry[] {
  const { t, formatShape } = formatter;

  return SHAPES.map((format) => {
    const sizes = calculateSizeRanges(cigars.filter((cigar) => cigar.format === format));
    return {
      sectionLabel: t('reference.classification.shapeSizes'),
      title: formatShape(format),
      value: sizes ? formatSizeRanges(sizes, formatter) : '',
      caption: t(`reference.classification.shapes.${format}`),
      cigar: { ...SAMPLE_CIGAR, format, ringGauge: sizes?.ringGauge.median ?? null },
    };
  });
}

export function listColourEntries(
  { cigars }: Catalogue,
  formatter: Formatter,
): ClassificationEntry[] {
  const { t } = formatter;

  return COLOURS.map((colour) => ({
    sectionLabel: t('reference.classification.colourOrder'),
    title: t(`cigar.colours.${colour}`),
    value: formatCigarCount(cigars.filter((cigar) => cigar.colour === colour).length, formatter),
    caption: t(`reference.classification.colours.${colour}`),
    cigar: { ...SAMPLE_CIGAR, colour },
  }));
}
