import { createCigarNameKey, isSameCigar } from '@/services/catalogue/cigarIdentity';
import { NOTES_LIMIT } from '@/services/records/fieldSchemas';
import { countCodePoints } from '@/services/text/characters';

import { identifyListItem, MAX_QUANTITY, type ListItem, type ListItemFields } from './listItem';

function isDuplicate(item: ListItem, added: ListItemFields): boolean {
  if (item.list !== added.list) return false;
  if (item.list === 'humidor' && item.addedOn !== added.addedOn) return false;
  const itemCigar = identifyListItem(item);
  const addedCigar = identifyListItem(added);
  // The names are compared for linked rows too: a merge would drop a name that the user changed.
  return (
    isSameCigar(itemCigar, addedCigar) &&
    createCigarNameKey(itemCigar) === createCigarNameKey(addedCigar)
  );
}

function hasPriceConflict(item: ListItem, added: ListItemFields): boolean {
  if (item.priceCents === null || added.priceCents === null) return false;
  return item.priceCents !== added.priceCents || item.currency !== added.currency;
}

function appendNotes(notes: string, addedNotes: string): string {
  const isRepeated = `\n${notes}\n`.includes(`\n${addedNotes}\n`);
  return isRepeated ? notes : [notes, addedNotes].filter(Boolean).join('\n');
}

/** Null if one row cannot hold both prices, both quantities or both notes. */
function mergeWithoutLoss(item: ListItem, added: ListItemFields): ListItem | null {
  const quantity = item.list === 'humidor' ? item.quantity + added.quantity : item.quantity;
  const notes = appendNotes(item.notes, added.notes);
  const isOverLimit = quantity > MAX_QUANTITY || countCodePoints(notes) > NOTES_LIMIT;
  if (isOverLimit || hasPriceConflict(item, added)) return null;

  const { priceCents, currency } = added.priceCents === null ? item : added;
  const catalogueCigarId = item.catalogueCigarId ?? added.catalogueCigarId;
  return { ...item, catalogueCigarId, quantity, priceCents, currency, notes };
}

/**
 * Merges `added` into the row of the same cigar, which in the humidor must also have the same date.
 * Null if `added` needs a row of its own.
 */
export function mergeIntoList(items: readonly ListItem[], added: ListItemFields): ListItem | null {
  const duplicates = items.filter((item) => isDuplicate(item, added));
  return duplicates.map((item) => mergeWithoutLoss(item, added)).find(Boolean) ?? null;
}
