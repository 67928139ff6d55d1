import { z } from 'zod';

import { LANGUAGES } from '@/services/locale/locale';
import { currencySchema } from '@/services/records/fieldSchemas';
import { tastingSortSchema } from '@/services/tastings/sortTastings';
import { lengthUnitSchema } from '@/services/units/length';

/** A null `appearance`, `language` or `currency` follows the phone. */
export const settingsSchema = z.object({
  hasConfirmedAge: z.boolean(),
  appearance: z.enum(['light', 'dark']).nullable(),
  language: z.enum(LANGUAGES).nullable(),
  currency: currencySchema.nullable(),
  lengthUnit: lengthUnitSchema,
  tastingSort: tastingSortSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  hasConfirmedAge: false,
  appearance: null,
  language: null,
  currency: null,
  lengthUnit: 'mm',
  tastingSort: { field: 'date', direction: 'descending' },
};
