import { z } from 'zod';

import { COLOURS, MANUFACTURES } from '@/services/catalogue/vocabulary';
import { hasInvalidCharacters } from '@/services/text/characters';

// The limits repeat those of server/openapi.yaml: the app cannot save what the server would refuse.
export const SHORT_TEXT_LIMIT = 80;
export const NOTES_LIMIT = 5000;
export const DESCRIPTION_LIMIT = 10_000;
export const MAX_PRICE_CENTS = 999_999_999;
export const RING_GAUGE_RANGE = { min: 10, max: 120 };
export const LENGTH_MM_RANGE = { min: 20, max: 600 };

/** zod counts `maxLength` in code points, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !hasInvalidCharacters(text));
}

export const shortTextSchema = createTextSchema(SHORT_TEXT_LIMIT);
export const requiredShortTextSchema = shortTextSchema.regex(/\S/);
export const idSchema = z.guid();
export const catalogueIdSchema = createTextSchema(160);
export const countrySchema = z.string().regex(/^([A-Z]{2})?$/);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const priceCentsSchema = z.int().min(0).max(MAX_PRICE_CENTS);
export const colourSchema = z.enum(COLOURS);
export const manufactureSchema = z.enum(MANUFACTURES);
export const photoNameSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$/);
