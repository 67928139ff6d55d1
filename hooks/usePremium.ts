import { router } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { PaywallReason } from '@/services/billing/premiumRules';

import { useStores } from './useStores';

export function useIsPremium(): boolean {
  return useStore(useStores().entitlement, (state) => state.premium);
}

/** Runs `action` at once for a premium user; otherwise opens the Paywall and runs it on purchase. */
export function useRequirePremium(): (reason: PaywallReason, action: () => void) => void {
  const { entitlement, routeCallbacks } = useStores();

  return useCallback(
    (reason, action) => {
      if (entitlement.getState().premium) return action();
      routeCallbacks.setState({ onPremiumUnlocked: action });
      router.navigate({ pathname: '/paywall', params: { reason } });
    },
    [entitlement, routeCallbacks],
  );
}

/** Like `useRequirePremium`, but a free user with fewer than three tastings also passes. */
export function useRequireTastingSlot(): (action: () => void) => void {
  const { tastings } = useStores();
  const requirePremium = useRequirePremium();

  return useCallback(
    (action) => (tastings.canAddTasting() ? action() : requirePremium('tastingLimit', action)),
    [tastings, requirePremium],
  );
}
