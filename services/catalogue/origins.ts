import { compact, countBy, groupBy, orderBy } from 'es-toolkit';

import type { Brand, Catalogue, CatalogueCigar } from '@/services/api/schema.gen';
import { sortByText } from '@/services/text/sortKey';

const MAX_MAIN_VITOLAS = 2;

export interface BrandWithCigars extends Brand {
  cigars: CatalogueCigar[];
}

/** Every Italian cigar counts as a Tuscan, as in the price list's `isTuscan`. */
export function isTuscanCigar(cigar: CatalogueCigar): boolean {
  return cigar.country === 'IT';
}

/** Sorted by name. */
export function listCountryBrands(
  { brands, cigars }: Pick<Catalogue, 'brands' | 'cigars'>,
  countryCode: string,
): BrandWithCigars[] {
  const cigarsByBrandId = groupBy(cigars, (cigar) => cigar.brandId);
  const countryBrands = brands
    .filter((brand) => brand.country === countryCode)
    .map((brand) => ({ ...brand, cigars: cigarsByBrandId[brand.id] ?? [] }));
  return sortByText(countryBrands, (brand) => brand.name);
}

/** Sorted by name. */
export function listBrandCigars(
  cigars: readonly CatalogueCigar[],
  brandId: string,
): CatalogueCigar[] {
  const brandCigars = cigars.filter((cigar) => cigar.brandId === brandId);
  return sortByText(brandCigars, (cigar) => cigar.name);
}

/** The most frequent vitolas among `cigars`, in descending order. */
export function listMainVitolas(cigars: readonly CatalogueCigar[]): string[] {
  const countsByVitola = countBy(compact(cigars.map((cigar) => cigar.vitola)), String);
  return orderBy(Object.entries(countsByVitola), [([, count]) => count], ['desc'])
    .slice(0, MAX_MAIN_VITOLAS)
    .map(([vitola]) => vitola);
}
