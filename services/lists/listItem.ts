import { z } from 'zod';

import type { CatalogueCigar } from '@/services/api/schema.gen';
import type { CigarIdentity } from '@/services/catalogue/cigarIdentity';
import {
  catalogueIdSchema,
  createTextSchema,
  currencySchema,
  NOTES_LIMIT,
  priceCentsSchema,
  requiredShortTextSchema,
  shortTextSchema,
} from '@/services/records/fieldSchemas';
import { syncedRecordSchema, type SyncedRecord } from '@/services/records/syncedRecord';
import { toCalendarDate } from '@/services/units/calendarDate';

export const MAX_QUANTITY = 9999;

export const listNameSchema = z.enum(['toTry', 'humidor']);

export const listItemSchema = syncedRecordSchema.extend({
  list: listNameSchema,
  catalogueCigarId: catalogueIdSchema.nullable(),
  label: requiredShortTextSchema,
  brand: shortTextSchema,
  quantity: z.int().min(0).max(MAX_QUANTITY),
  addedOn: z.iso.date(),
  /** The price paid for one cigar. */
  priceCents: priceCentsSchema.nullable(),
  currency: currencySchema,
  notes: createTextSchema(NOTES_LIMIT),
});

export type ListItem = z.infer<typeof listItemSchema>;

export type ListName = ListItem['list'];

export type ListItemFields = Omit<ListItem, keyof SyncedRecord>;

/** One cigar, added today. The price stays empty: the list price is not the price paid. */
export function createListItemFields(
  list: ListName,
  cigar: CatalogueCigar | undefined,
  currency: string,
  now: Date,
): ListItemFields {
  return {
    list,
    catalogueCigarId: cigar?.id ?? null,
    label: cigar?.name ?? '',
    brand: cigar?.brand ?? '',
    quantity: 1,
    addedOn: toCalendarDate(now),
    priceCents: null,
    currency,
    notes: '',
  };
}

export function createListItem(id: string, fields: ListItemFields, now: Date): ListItem {
  return { ...fields, id, updatedAt: now.toISOString(), deleted: false, syncState: 'local' };
}

export function identifyListItem({
  catalogueCigarId,
  brand,
  label,
}: ListItemFields): CigarIdentity {
  return { catalogueCigarId, brand, name: label };
}

export function isOutOfStock(item: ListItem): boolean {
  return item.list === 'humidor' && item.quantity === 0;
}
