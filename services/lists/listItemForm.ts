import { pickBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  createPastDateField,
  createPriceField,
  createRequiredTextField,
  createTextField,
} from '@/services/forms/formFields';
import type { Formatter } from '@/services/locale/formatter';
import { NOTES_LIMIT } from '@/services/records/fieldSchemas';

import { listItemSchema, MAX_QUANTITY, type ListItemFields, type ListName } from './listItem';

/** The form's fields as typed, before validation. */
export interface ListItemFormValues extends Omit<ListItemFields, 'quantity' | 'priceCents'> {
  quantity: string;
  price: string;
}

export function toListItemFormValues(
  { quantity, priceCents, ...textFields }: ListItemFields,
  { formatPriceInput }: Formatter,
): ListItemFormValues {
  return { ...textFields, quantity: String(quantity), price: formatPriceInput(priceCents) };
}

function createQuantityField(t: TFunction, min: number): z.ZodType<number, string> {
  const message = t('lists.form.invalidQuantity', { min, max: MAX_QUANTITY });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((quantity) => quantity >= min && quantity <= MAX_QUANTITY, message);
}

export function createListItemFormSchema(
  t: TFunction,
  list: ListName,
  minQuantity: number,
  getNow: () => Date,
): z.ZodType<ListItemFields, ListItemFormValues> {
  return listItemSchema
    .pick({ list: true, catalogueCigarId: true, currency: true })
    .extend({
      label: createRequiredTextField(t, t('validation.nameRequired')),
      brand: createTextField(t),
      quantity: createQuantityField(t, minQuantity),
      // To Try has no date field, so a date synced from a later time zone could not be corrected.
      addedOn: list === 'humidor' ? createPastDateField(t, getNow) : listItemSchema.shape.addedOn,
      price: createPriceField(t),
      notes: createTextField(t, NOTES_LIMIT),
    })
    .transform(({ price, ...fields }) => ({ ...fields, priceCents: price }));
}

/** Saving only these keeps what a sync changed in the other fields while the form was open. */
export function pickChangedFields(
  initialFields: ListItemFields,
  fields: ListItemFields,
): Partial<ListItemFields> {
  return pickBy(fields, (value, fieldName) => value !== initialFields[fieldName]);
}
