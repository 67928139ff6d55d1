import { compact } from 'es-toolkit';

import type { CatalogueCigar } from '@/services/api/schema.gen';
import type { Formatter } from '@/services/locale/formatter';

// The countries with a translated "from" phrase, whose article and preposition cannot be derived
// from the name ("da Cuba", "dal Nicaragua"). A description omits any other origin.
const ORIGIN_CODES = [
  'BR',
  'CM',
  'CR',
  'CU',
  'DO',
  'EC',
  'HN',
  'ID',
  'IT',
  'MX',
  'NI',
  'US',
] as const;

function describeOrigin(countryCode: string | null, { t }: Formatter): string | undefined {
  const originCode = ORIGIN_CODES.find((code) => code === countryCode);
  return originCode && t(`reference.description.origins.${originCode}`);
}

function describeConstruction(cigar: CatalogueCigar, formatter: Formatter): string {
  const { t } = formatter;
  const subject = t(`reference.description.manufactures.${cigar.manufacture ?? 'unknown'}`);
  const shape = t(`reference.description.shapes.${cigar.format}`);
  const origin = describeOrigin(cigar.country, formatter);

  return origin
    ? t('reference.description.constructionAndOrigin', { subject, origin, shape })
    : t('reference.description.construction', { subject, shape });
}

function describeSize(cigar: CatalogueCigar, { t, formatLength }: Formatter): string | null {
  const { ringGauge, lengthMm } = cigar;
  const vitola = cigar.vitola ?? t('reference.description.unknownVitola');
  const length = lengthMm === null ? null : formatLength(lengthMm);

  if (length && ringGauge) return t('reference.description.size', { vitola, length, ringGauge });
  if (length) return t('reference.description.lengthOnly', { vitola, length });
  if (ringGauge) return t('reference.description.ringGaugeOnly', { vitola, ringGauge });
  return null;
}

function describeWrapper(cigar: CatalogueCigar, formatter: Formatter): string | null {
  const { t } = formatter;
  const variety = cigar.wrapperVariety;
  const origin = describeOrigin(cigar.wrapperCountry, formatter);
  const colour = cigar.colour && t(`cigar.colours.${cigar.colour}`).toLowerCase();
  const subject = colour
    ? t('reference.description.wrapper.subjectWithColour', { colour })
    : t('reference.description.wrapper.subject');

  if (variety && origin) {
    return t('reference.description.wrapper.varietyAndOrigin', { subject, variety, origin });
  }
  if (variety) return t('reference.description.wrapper.variety', { subject, variety });
  if (origin) return t('reference.description.wrapper.origin', { subject, origin });
  if (colour) return t('reference.description.wrapper.colour', { colour });
  return null;
}

/** The editor's description, or else one sentence for each group of known facts. */
export function describeCigar(cigar: CatalogueCigar, formatter: Formatter): string {
  if (cigar.description) return formatter.localizeText(cigar.description);

  return compact([
    describeConstruction(cigar, formatter),
    describeSize(cigar, formatter),
    describeWrapper(cigar, formatter),
    cigar.maturationMonths !== null &&
      formatter.t('reference.description.maturation', { count: cigar.maturationMonths }),
  ]).join(' ');
}
