import type { ReactElement } from 'react';

import { ListScreen } from '@/components/lists/ListScreen';
import { PremiumGuard } from '@/components/premium/PremiumGuard';

export default function HumidorRoute(): ReactElement {
  return (
    <PremiumGuard reason="humidor">
      <ListScreen list="humidor" />
    </PremiumGuard>
  );
}
