import { z } from 'zod';

import type { CatalogueCigar } from '@/services/api/schema.gen';

export const FREE_TASTING_LIMIT = 3;

export const paywallReasonSchema = z.enum([
  'general',
  'tastingLimit',
  'cubanDetails',
  'completeList',
  'italianPrices',
  'classification',
  'toTry',
  'humidor',
  'chat',
  'cloud',
]);

export type PaywallReason = z.infer<typeof paywallReasonSchema>;

export class TastingLimitError extends Error {
  name = 'TastingLimitError';
}

export function isFreeLimitReached(tastingCount: number): boolean {
  return tastingCount >= FREE_TASTING_LIMIT;
}

export function hasPremiumDetails(cigar: Pick<CatalogueCigar, 'country'>): boolean {
  return cigar.country === 'CU';
}
