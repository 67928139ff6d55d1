import type { PriceRow } from '@/services/api/schema.gen';
import { createSearchIndex } from '@/services/text/search';

export const PRICE_CATEGORIES: readonly PriceRow['category'][] = ['cigar', 'cigarillo'];

export interface PriceFilter {
  query: string;
  category: PriceRow['category'] | null;
}

export const priceSearchIndex = createSearchIndex<PriceRow>((row) => ({ name: row.name }));

export function filterPriceRows(
  rows: readonly PriceRow[],
  { query, category }: PriceFilter,
): readonly PriceRow[] {
  return priceSearchIndex
    .filterItems(rows, query)
    .filter((row) => category === null || row.category === category);
}
