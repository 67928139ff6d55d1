import { noop } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useIsPremium, useRequirePremium } from '@/hooks/usePremium';
import type { PaywallReason } from '@/services/billing/premiumRules';

interface PremiumGuardProps {
  reason: PaywallReason;
  children: ReactNode;
}

/** Wraps every paid route, so that a deep link or a lapse meets the Paywall too. */
export function PremiumGuard({ reason, children }: PremiumGuardProps): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();

  useEffect(() => requirePremium(reason, noop), [requirePremium, reason]);

  if (isPremium) return children;
  return (
    <Screen title={t('premium.lockedHeader')}>
      <ScrollBody>
        <EmptyState
          icon="lock"
          title={t('premium.lockedTitle')}
          message={t('premium.lockedMessage')}
          action={{ label: t('premium.seePackages'), onPress: () => requirePremium(reason, noop) }}
        />
      </ScrollBody>
    </Screen>
  );
}
