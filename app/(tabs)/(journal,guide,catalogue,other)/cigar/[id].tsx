import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { CigarDetailScreen } from '@/components/reference/cigars/CigarDetailScreen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { hasPremiumDetails } from '@/services/billing/premiumRules';

export default function CigarRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const cigar = useCatalogue().findCigar(id);
  if (!cigar) return <NotFoundScreen />;

  const detail = <CigarDetailScreen cigar={cigar} />;
  if (!hasPremiumDetails(cigar)) return detail;
  return <PremiumGuard reason="cubanDetails">{detail}</PremiumGuard>;
}
