import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_PRICE_CENTS, SHORT_TEXT_LIMIT } from '@/services/records/fieldSchemas';
import { removeInvalidCharacters } from '@/services/text/characters';
import { toCalendarDate } from '@/services/units/calendarDate';
import { parsePriceCents } from '@/services/units/money';

export function createTextField(t: TFunction, maxLength = SHORT_TEXT_LIMIT): z.ZodString {
  return z
    .string()
    .overwrite(removeInvalidCharacters)
    .trim()
    .max(maxLength, t('validation.tooLong', { maxLength }));
}

export function createRequiredTextField(t: TFunction, requiredMessage: string): z.ZodString {
  return createTextField(t).min(1, requiredMessage);
}

export function createPastDateField(t: TFunction, getNow: () => Date): z.ZodType<string, string> {
  return z.iso
    .date(t('validation.invalidDate'))
    .refine((date) => date <= toCalendarDate(getNow()), t('validation.futureDate'));
}

/** An empty field is null. Text for which `parseNumber` returns null gets `getMessage(text)`. */
export function createOptionalNumberField(
  parseNumber: (text: string) => number | null,
  getMessage: (text: string) => string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      const value = parseNumber(text);
      if (value === null) context.addIssue(getMessage(text));
      return value;
    });
}

/** Outputs cents, or null for an empty field. */
export function createPriceField(t: TFunction): z.ZodType<number | null, string> {
  return createOptionalNumberField(parsePriceCents, (text) =>
    text.startsWith('-') ? t('validation.negativePrice') : t('validation.invalidPrice'),
  ).refine((cents) => cents === null || cents <= MAX_PRICE_CENTS, t('validation.priceTooHigh'));
}
