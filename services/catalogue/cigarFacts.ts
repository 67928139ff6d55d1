import { round } from 'es-toolkit';

import type { CatalogueCigar } from '@/services/api/schema.gen';
import { joinCaption, type Formatter } from '@/services/locale/formatter';
import { listKnownFacts, type Fact } from '@/services/tastings/tastingFacts';
import { convertFromMm, convertRingGaugeToMm } from '@/services/units/length';

import { getItalianUnitPriceCents, ITALIAN_PRICE_CURRENCY } from './cigars';

function formatRingGaugeWithDiameter(ringGauge: number, { t, formatNumber }: Formatter): string {
  const diameter = formatNumber(round(convertRingGaugeToMm(ringGauge), 1));
  return joinCaption(String(ringGauge), t('cigar.lengths.mm', { length: diameter }));
}

function formatLengthInBothUnits(lengthMm: number, formatter: Formatter): string {
  const secondUnit = formatter.lengthUnit === 'mm' ? 'in' : 'mm';
  const length = formatter.formatNumber(round(convertFromMm(lengthMm, secondUnit), 1));
  return joinCaption(
    formatter.formatLength(lengthMm),
    formatter.t(`cigar.lengths.${secondUnit}`, { length }),
  );
}

export function listCigarFacts(cigar: CatalogueCigar, formatter: Formatter): Fact[] {
  const { t, formatCountry, formatShape } = formatter;
  const { ringGauge, lengthMm, colour, manufacture, wrapperCountry, maturationMonths } = cigar;

  return listKnownFacts([
    { label: t('cigar.vitola'), value: cigar.vitola },
    { label: t('cigar.format'), value: formatShape(cigar.format) },
    {
      label: t('cigar.ringGauge'),
      value: ringGauge ? formatRingGaugeWithDiameter(ringGauge, formatter) : null,
    },
    {
      label: t('reference.cigar.length'),
      value: lengthMm ? formatLengthInBothUnits(lengthMm, formatter) : null,
    },
    { label: t('cigar.colour'), value: colour && t(`cigar.colours.${colour}`) },
    { label: t('cigar.manufacture'), value: manufacture && t(`cigar.manufactures.${manufacture}`) },
    {
      label: t('reference.cigar.wrapper'),
      value: joinCaption(cigar.wrapperVariety, wrapperCountry && formatCountry(wrapperCountry)),
    },
    { label: t('reference.cigar.factoryVitola'), value: cigar.factoryVitola },
    {
      label: t('reference.cigar.maturation'),
      value: maturationMonths ? t('reference.cigar.months', { count: maturationMonths }) : null,
    },
  ]);
}

/** Empty for a cigar without an Italian price. */
export function listItalianPriceFacts(
  cigar: CatalogueCigar,
  { t, formatPrice }: Formatter,
): Fact[] {
  const { italyPackSize, italyPackPriceCents } = cigar;
  const unitPriceCents = getItalianUnitPriceCents(cigar);
  if (unitPriceCents === null || italyPackSize === null || italyPackPriceCents === null) return [];

  const packFact = {
    label: t('reference.prices.pack', { count: italyPackSize }),
    value: formatPrice(italyPackPriceCents, ITALIAN_PRICE_CURRENCY),
  };
  const unitFact = {
    label: t('reference.prices.unitPrice'),
    value: formatPrice(unitPriceCents, ITALIAN_PRICE_CURRENCY),
  };
  return italyPackSize === 1 ? [packFact] : [packFact, unitFact];
}
