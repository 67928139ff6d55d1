import type { Formatter } from '@/services/locale/formatter';

import type { Tasting } from './tasting';

export interface Fact {
  label: string;
  value: string;
}

/** Omits the facts whose value is unknown. */
export function listKnownFacts(facts: { label: string; value: string | null }[]): Fact[] {
  return facts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

export function listTastingFacts(tasting: Tasting, formatter: Formatter): Fact[] {
  const { t } = formatter;
  const { colour, manufacture, priceCents, strength, draw, burn } = tasting;
  const price = priceCents === null ? null : formatter.formatPrice(priceCents, tasting.currency);

  return listKnownFacts([
    { label: t('cigar.vitola'), value: tasting.vitola },
    { label: t('cigar.size'), value: formatter.formatSize(tasting) },
    { label: t('cigar.colour'), value: colour && t(`cigar.colours.${colour}`) },
    { label: t('cigar.manufacture'), value: manufacture && t(`cigar.manufactures.${manufacture}`) },
    { label: t('cigar.format'), value: formatter.formatShape(tasting.format) },
    { label: t('cigar.price'), value: price },
    { label: t('sheet.strength'), value: strength && t(`sheet.strengths.${strength}`) },
    { label: t('sheet.draw'), value: draw && t(`sheet.draws.${draw}`) },
    { label: t('sheet.burn'), value: burn && t(`sheet.burns.${burn}`) },
  ]);
}
