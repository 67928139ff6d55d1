import { useEffect } from 'react';

import { goBack } from '@/components/ui/navigation/goBack';
import { useIsPremium } from '@/hooks/usePremium';
import { useStores } from '@/hooks/useStores';

/** Closes the Paywall once the user is premium, then resumes the action that opened it. */
export function useContinueOnUnlock(): void {
  const { entitlement, routeCallbacks } = useStores();
  const isPremium = useIsPremium();

  useEffect(() => {
    if (isPremium) goBack();
  }, [isPremium]);

  // On unmount, so that a route which the action opens is resolved from the user's tab.
  useEffect(
    () => () => {
      const { onPremiumUnlocked } = routeCallbacks.getState();
      routeCallbacks.setState({ onPremiumUnlocked: null });
      if (entitlement.getState().premium) onPremiumUnlocked?.();
    },
    [entitlement, routeCallbacks],
  );
}
