import type { ReactElement } from 'react';

import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { ClassificationScreen } from '@/components/reference/classification/ClassificationScreen';

export default function ClassificationRoute(): ReactElement {
  return (
    <PremiumGuard reason="classification">
      <ClassificationScreen />
    </PremiumGuard>
  );
}
