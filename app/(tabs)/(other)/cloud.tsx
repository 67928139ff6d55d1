import type { ReactElement } from 'react';

import { CloudScreen } from '@/components/cloud/CloudScreen';
import { PremiumGuard } from '@/components/premium/PremiumGuard';

export default function CloudRoute(): ReactElement {
  return (
    <PremiumGuard reason="cloud">
      <CloudScreen />
    </PremiumGuard>
  );
}
