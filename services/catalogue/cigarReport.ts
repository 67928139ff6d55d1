import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createRequiredTextField } from '@/services/forms/formFields';
import { countrySchema, idSchema, requiredShortTextSchema } from '@/services/records/fieldSchemas';

export const storedCigarReportSchema = z.object({
  id: idSchema,
  name: requiredShortTextSchema,
  brand: requiredShortTextSchema,
  country: countrySchema,
  submittedAt: z.iso.datetime(),
  status: z.enum(['pending', 'sent']),
});

export type StoredCigarReport = z.infer<typeof storedCigarReportSchema>;

export type ReportedCigar = Pick<StoredCigarReport, 'name' | 'brand' | 'country'>;

export function createReportFormSchema(t: TFunction): z.ZodType<ReportedCigar, ReportedCigar> {
  return z.object({
    name: createRequiredTextField(t, t('validation.nameRequired')),
    brand: createRequiredTextField(t, t('validation.brandRequired')),
    country: countrySchema,
  });
}
