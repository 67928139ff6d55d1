import { z } from 'zod';

import {
  catalogueIdSchema,
  createTextSchema,
  currencySchema,
  NOTES_LIMIT,
  priceCentsSchema,
  requiredShortTextSchema,
  shortTextSchema,
} from '@/services/records/fieldSchemas';
import { syncedRecordSchema } from '@/services/records/syncedRecord';

const MAX_QUANTITY = 9999;

export const listItemSchema = syncedRecordSchema.extend({
  list: z.enum(['toTry', 'humidor']),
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
