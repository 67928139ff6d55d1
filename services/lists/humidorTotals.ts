import { groupBy, sortBy, sumBy, uniq } from 'es-toolkit';

import { createCigarNameKey } from '@/services/catalogue/cigarIdentity';

import { identifyListItem, type ListItem } from './listItem';

interface HumidorTotals {
  cigarCount: number;
  kindCount: number;
  oldestAddedOn: string | null;
  pricedCigarCount: number;
  /** One amount for each currency, in the order of their codes. */
  amountsPaid: { currency: string; cents: number }[];
}

function countCigars(items: readonly ListItem[]): number {
  return sumBy(items, (item) => item.quantity);
}

/** A free-text row is of the same kind as a linked row with its brand and name. */
function countKinds(items: readonly ListItem[]): number {
  const cigars = items.map(identifyListItem);
  const linkedCigars = cigars.filter((cigar) => cigar.catalogueCigarId !== null);
  const idsByName = new Map(
    linkedCigars.map((cigar) => [createCigarNameKey(cigar), cigar.catalogueCigarId]),
  );
  const kindKeys = cigars.map((cigar) => {
    const nameKey = createCigarNameKey(cigar);
    return cigar.catalogueCigarId ?? idsByName.get(nameKey) ?? nameKey;
  });
  return uniq(kindKeys).length;
}

/** Rows with none left count for nothing. */
export function calculateHumidorTotals(items: readonly ListItem[]): HumidorTotals {
  const stocked = items.filter((item) => item.quantity > 0);
  const priced = stocked.filter((item) => item.priceCents !== null);
  const amountsPaid = Object.entries(groupBy(priced, (item) => item.currency)).map(
    ([currency, rows]) => ({
      currency,
      cents: sumBy(rows, (row) => row.quantity * (row.priceCents ?? 0)),
    }),
  );

  return {
    cigarCount: countCigars(stocked),
    kindCount: countKinds(stocked),
    oldestAddedOn: stocked.map((item) => item.addedOn).sort()[0] ?? null,
    pricedCigarCount: countCigars(priced),
    amountsPaid: sortBy(amountsPaid, ['currency']),
  };
}
