import type { CatalogueCigar } from '@/services/api/schema.gen';
import { hasPremiumDetails } from '@/services/billing/premiumRules';

import { useOpenRoute } from './useOpenRoute';

/** Opens Cigar detail, by way of the Paywall if the cigar's details are locked. */
export function useOpenCigar(): (cigar: CatalogueCigar) => void {
  const openRoute = useOpenRoute();
  return (cigar) =>
    openRoute(`/cigar/${cigar.id}`, hasPremiumDetails(cigar) ? 'cubanDetails' : undefined);
}
