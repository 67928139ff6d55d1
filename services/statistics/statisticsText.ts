import { upperFirst } from 'es-toolkit';

import { COLOURS } from '@/services/catalogue/vocabulary';
import { joinCaption, type Formatter } from '@/services/locale/formatter';
import { isFlavour } from '@/services/tastings/flavours';
import { formatScore, THIRDS } from '@/services/tastings/phases';
import type { Tasting } from '@/services/tastings/tasting';
import type { Fact } from '@/services/tastings/tastingFacts';

import { isCountFacet, type Facet } from './facets';
import { WRAPPER_SHADES } from './preferences';
import { calculateAverageScore, isScored } from './scores';
import type { Suggestion } from './suggestions';
import type { TasteProfile } from './tasteProfile';

export function formatTastingCount(count: number, { t, formatNumber }: Formatter): string {
  return t('statistics.tastingCount', { count, formattedCount: formatNumber(count) });
}

/** "3 tastings · average 88", or the count alone if none is scored. */
export function describeTastings(tastings: readonly Tasting[], formatter: Formatter): string {
  const scored = tastings.filter(isScored);
  return joinCaption(
    formatTastingCount(tastings.length, formatter),
    scored.length > 0 &&
      formatter.t('statistics.averageScore', { score: calculateAverageScore(scored) }),
  );
}

/** The caption above the result of `findMatchingTastings`. */
export function describeMatches(
  matches: readonly Tasting[],
  facet: Facet,
  formatter: Formatter,
): string {
  const { t } = formatter;
  const countText = formatTastingCount(matches.length, formatter);
  if (facet === 'third') return joinCaption(countText, t('statistics.matches.third'));
  if (isCountFacet(facet)) return joinCaption(countText, t('statistics.matches.bestScored'));
  return describeTastings(matches, formatter);
}

/** Empty for an id or a country code that the app does not know. */
export function formatFacetValue(
  facet: Facet,
  value: string,
  { t, formatCountry }: Formatter,
): string {
  switch (facet) {
    case 'country':
      return formatCountry(value);
    case 'colour': {
      const colour = COLOURS.find((id) => id === value);
      return colour ? t(`cigar.colours.${colour}`) : '';
    }
    case 'third': {
      const third = THIRDS.find((id) => id === value);
      return third ? t(`phases.${third}.name`) : '';
    }
    case 'flavour':
      return isFlavour(value) ? t(`flavours.names.${value}`) : '';
    default:
      return upperFirst(value.trim());
  }
}

export function listProfileTotals(
  { tastingCount, averageScore, brandCount }: TasteProfile,
  { t, formatNumber }: Formatter,
): Fact[] {
  return [
    {
      value: formatNumber(tastingCount),
      label: t('statistics.totals.tastings', { count: tastingCount }),
    },
    { value: formatScore(averageScore), label: t('statistics.totals.average') },
    {
      value: formatNumber(brandCount),
      label: t('statistics.totals.brands', { count: brandCount }),
    },
  ];
}

export function describeReason(
  { cigar, reason }: Suggestion,
  { t, formatNumber }: Formatter,
): string {
  return t(`statistics.suggestions.reasons.${reason.trait}`, {
    count: reason.tastingCount,
    formattedCount: formatNumber(reason.tastingCount),
    score: reason.averageScore,
    brand: cigar.brand,
    vitola: cigar.vitola,
    shade: cigar.colour && t(`statistics.suggestions.shades.${WRAPPER_SHADES[cigar.colour]}`),
  });
}
