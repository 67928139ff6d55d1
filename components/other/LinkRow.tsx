import type { Href } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import type { IconName } from '@/constants/icons';
import { useOpenRoute } from '@/hooks/useOpenRoute';
import { useIsPremium } from '@/hooks/usePremium';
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
  const openRoute = useOpenRoute();

  return (
    <MenuRow
      icon={icon}
      label={label}
      accessory={paywallReason && !isPremium ? 'lock' : 'chevron'}
      onPress={() => openRoute(href, paywallReason)}
    />
  );
}
