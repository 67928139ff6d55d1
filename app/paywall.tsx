import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaywallScreen } from '@/components/premium/PaywallScreen';
import { paywallReasonSchema } from '@/services/billing/premiumRules';

export default function PaywallRoute(): ReactElement {
  const { reason } = useLocalSearchParams();
  return <PaywallScreen reason={paywallReasonSchema.catch('general').parse(reason)} />;
}
