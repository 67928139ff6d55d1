import type { ReactElement } from 'react';

import { ListScreen } from '@/components/lists/ListScreen';
import { PremiumGuard } from '@/components/premium/PremiumGuard';

export default function ToTryRoute(): ReactElement {
  return (
    <PremiumGuard reason="toTry">
      <ListScreen list="toTry" />
    </PremiumGuard>
  );
}
