import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import type { IconName } from '@/constants/icons';
import { useIsPremium, useRequirePremium } from '@/hooks/usePremium';
import type { PaywallReason } from '@/services/billing/premiumRules';

interface LinkRowProps {
  icon: IconName;
  label: string;
  href: Href;
  /** Marks `href` as paid: a free user sees a lock, and the row opens the Paywall. */
  paywallReason?: PaywallReason;
}

export function LinkRow({ icon, label, href, paywallReason }: LinkRowProps): ReactElement {
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();

  function openRoute(): void {
    router.navigate(href);
  }

  return (
    <MenuRow
      icon={icon}
      label={label}
      accessory={paywallReason && !isPremium ? 'lock' : 'chevron'}
      onPress={paywallReason ? () => requirePremium(paywallReason, openRoute) : openRoute}
    />
  );
}
