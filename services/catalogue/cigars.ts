import type { CatalogueCigar } from '@/services/api/schema.gen';
import { createSearchIndex } from '@/services/text/search';
import { calculateUnitPriceCents } from '@/services/units/money';

export const ITALIAN_PRICE_CURRENCY = 'EUR';

export interface CigarFilter {
  query: string;
  country: string | null;
  brandId: string | null;
}

export const cigarSearchIndex = createSearchIndex<CatalogueCigar>((cigar) => ({
  name: `${cigar.brand} ${cigar.name}`,
  details: cigar.vitola ?? '',
}));

export function filterCigars(
  cigars: readonly CatalogueCigar[],
  { query, country, brandId }: CigarFilter,
): readonly CatalogueCigar[] {
  return cigarSearchIndex
    .filterItems(cigars, query)
    .filter((cigar) => country === null || cigar.country === country)
    .filter((cigar) => brandId === null || cigar.brandId === brandId);
}

export function getItalianUnitPriceCents(cigar: CatalogueCigar): number | null {
  if (cigar.italyPackPriceCents === null || cigar.italyPackSize === null) return null;
  return calculateUnitPriceCents(cigar.italyPackPriceCents, cigar.italyPackSize);
}
