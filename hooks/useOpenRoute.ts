import { router, type Href } from 'expo-router';

import type { PaywallReason } from '@/services/billing/premiumRules';

import { useRequirePremium } from './usePremium';

/** With a `paywallReason`, a free user gets the Paywall first and `href` after a purchase. */
export function useOpenRoute(): (href: Href, paywallReason: PaywallReason | undefined) => void {
  const requirePremium = useRequirePremium();

  return (href, paywallReason) => {
    if (paywallReason) requirePremium(paywallReason, () => router.navigate(href));
    else router.navigate(href);
  };
}
