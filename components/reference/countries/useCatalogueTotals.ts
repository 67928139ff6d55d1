import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCigarCount } from '@/services/catalogue/formatCigarCount';
import { joinCaption } from '@/services/locale/formatter';

/** "28 brands · 226 cigars". A null `countryCode` counts the whole catalogue. */
export function useCatalogueTotals(countryCode: string | null): string {
  const formatter = useFormatter();
  const { brands, cigars } = useCatalogue();

  function countItems(items: { country: string }[]): number {
    return items.filter(({ country }) => countryCode === null || country === countryCode).length;
  }

  const totals = [
    formatter.t('reference.countries.brandCount', { count: countItems(brands) }),
    formatCigarCount(countItems(cigars), formatter),
  ];
  // A no-break space keeps each number on the line of its noun.
  return joinCaption(...totals.map((total) => total.replaceAll(' ', '\u00a0')));
}
