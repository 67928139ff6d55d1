import { z } from 'zod';

import {
  createOptionalNumberField,
  createPastDateField,
  createPriceField,
  createRequiredTextField,
  createTextField,
} from '@/services/forms/formFields';
import type { Formatter } from '@/services/locale/formatter';
import {
  colourSchema,
  LENGTH_MM_RANGE,
  manufactureSchema,
  photoNameSchema,
  RING_GAUGE_RANGE,
} from '@/services/records/fieldSchemas';
import { convertFromMm, parseLengthMm, type LengthUnit } from '@/services/units/length';

import type { CigarDetails, EntryFields } from './tasting';

/** The editor's fields as typed, before validation. A draft stores these. */
export const entryFormValuesSchema = z.object({
  catalogueCigarId: z.string().nullable(),
  name: z.string(),
  brand: z.string(),
  country: z.string(),
  vitola: z.string(),
  format: z.string(),
  colour: colourSchema.nullable(),
  manufacture: manufactureSchema.nullable(),
  ringGauge: z.string(),
  length: z.string(),
  price: z.string(),
  currency: z.string(),
  tastedOn: z.string(),
  photoUri: photoNameSchema.nullable(),
  photoRemoteKey: photoNameSchema.nullable(),
});

export type EntryFormValues = z.infer<typeof entryFormValuesSchema>;

type DetailFormValues = Omit<EntryFormValues, 'tastedOn' | 'photoUri' | 'photoRemoteKey'>;

export function toDetailFormValues(
  { ringGauge, lengthMm, priceCents, ...textFields }: CigarDetails,
  lengthUnit: LengthUnit,
  formatter: Formatter,
): DetailFormValues {
  return {
    ...textFields,
    ringGauge: ringGauge === null ? '' : String(ringGauge),
    length: lengthMm === null ? '' : formatter.formatNumber(convertFromMm(lengthMm, lengthUnit)),
    price: formatter.formatPriceInput(priceCents),
  };
}

function restrictToRange(value: number | null, range: { min: number; max: number }): number | null {
  return value !== null && value >= range.min && value <= range.max ? value : null;
}

export function createEntryFormSchema(
  { t, formatNumber }: Formatter,
  lengthUnit: LengthUnit,
  getNow: () => Date,
): z.ZodType<EntryFields, EntryFormValues> {
  return entryFormValuesSchema
    .extend({
      name: createRequiredTextField(t, t('validation.nameRequired')),
      brand: createRequiredTextField(t, t('validation.brandRequired')),
      vitola: createTextField(t),
      ringGauge: createOptionalNumberField(
        (text) => (/^\d+$/.test(text) ? restrictToRange(Number(text), RING_GAUGE_RANGE) : null),
        () => t('validation.invalidRingGauge', RING_GAUGE_RANGE),
      ),
      length: createOptionalNumberField(
        (text) => restrictToRange(parseLengthMm(text, lengthUnit), LENGTH_MM_RANGE),
        () =>
          t('validation.invalidLength', {
            min: formatNumber(convertFromMm(LENGTH_MM_RANGE.min, lengthUnit)),
            max: formatNumber(convertFromMm(LENGTH_MM_RANGE.max, lengthUnit)),
          }),
      ),
      price: createPriceField(t),
      tastedOn: createPastDateField(t, getNow),
    })
    .transform(({ length, price, ...fields }) => ({
      ...fields,
      lengthMm: length,
      priceCents: price,
    }));
}
