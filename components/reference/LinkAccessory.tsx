import type { ReactElement } from 'react';

import { RowAccessory } from '@/components/ui/RowAccessory';
import { useIsPremium } from '@/hooks/usePremium';

/** A lock if the row leads a free user to the Paywall, otherwise a chevron. */
export function LinkAccessory({ isPaid }: { isPaid: boolean }): ReactElement {
  const isPremium = useIsPremium();
  return <RowAccessory kind={isPaid && !isPremium ? 'lock' : 'chevron'} />;
}
