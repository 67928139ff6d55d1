import type { CatalogueCigar } from '@/services/api/schema.gen';
import { getItalianUnitPriceCents, ITALIAN_PRICE_CURRENCY } from '@/services/catalogue/cigars';
import type { ListItem } from '@/services/lists/listItem';

import { cigarDetailsSchema, type CigarDetails, type Tasting } from './tasting';

export function createEmptyDetails(currency: string): CigarDetails {
  return {
    catalogueCigarId: null,
    name: '',
    brand: '',
    country: '',
    vitola: '',
    format: '',
    colour: null,
    manufacture: null,
    ringGauge: null,
    lengthMm: null,
    priceCents: null,
    currency,
  };
}

/** The price is the Italian unit price; without one, the currency stays `defaultCurrency`. */
export function copyCatalogueDetails(cigar: CatalogueCigar, defaultCurrency: string): CigarDetails {
  const priceCents = getItalianUnitPriceCents(cigar);
  return {
    catalogueCigarId: cigar.id,
    name: cigar.name,
    brand: cigar.brand,
    country: cigar.country,
    vitola: cigar.vitola ?? '',
    format: cigar.format,
    colour: cigar.colour,
    manufacture: cigar.manufacture,
    ringGauge: cigar.ringGauge,
    lengthMm: cigar.lengthMm,
    priceCents,
    currency: priceCents === null ? defaultCurrency : ITALIAN_PRICE_CURRENCY,
  };
}

/** The user's own name, brand and price paid take precedence over those of the linked `cigar`. */
export function copyListItemDetails(
  item: ListItem,
  cigar: CatalogueCigar | undefined,
): CigarDetails {
  const details = cigar
    ? copyCatalogueDetails(cigar, item.currency)
    : createEmptyDetails(item.currency);
  const { priceCents, currency } = item.priceCents === null ? details : item;
  return { ...details, name: item.label, brand: item.brand || details.brand, priceCents, currency };
}

/** Parsing drops every field that is not technical data: scores, notes, photo and date. */
export function copyTastingDetails(tasting: Tasting): CigarDetails {
  return cigarDetailsSchema.parse(tasting);
}
