import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePurchase } from '@/components/premium/usePurchase';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useRequirePremium } from '@/hooks/usePremium';
import { useStores } from '@/hooks/useStores';
import { toCalendarDate } from '@/services/units/calendarDate';

function PremiumStatusRow(): ReactElement {
  const { t, formatDate } = useFormatter();
  const { premium, expiresAt } = useStore(useStores().entitlement);
  const requirePremium = useRequirePremium();

  if (!premium) {
    return (
      <MenuRow
        icon="premium"
        label={t('premium.title')}
        value={t('settings.premium.inactive')}
        onPress={() => requirePremium('general', noop)}
      />
    );
  }
  const status = expiresAt
    ? t('settings.premium.activeUntil', { date: formatDate(toCalendarDate(new Date(expiresAt))) })
    : t('settings.premium.active');
  return <MenuRow icon="premium" label={t('premium.title')} value={status} />;
}

export function PremiumGroup(): ReactElement {
  const { t } = useFormatter();
  const { pendingAction, problem, restorePurchases } = usePurchase();
  const [hasRequestedRestore, setHasRequestedRestore] = useState(false);
  const isRestoring = pendingAction === 'restore';

  function requestRestore(): void {
    setHasRequestedRestore(true);
    void restorePurchases();
  }

  return (
    <>
      <Group label={t('settings.premium.title')}>
        <PremiumStatusRow />
        <MenuRow
          icon="repeat"
          label={t(isRestoring ? 'settings.premium.restoring' : 'premium.restore')}
          accessory={null}
          onPress={isRestoring ? undefined : requestRestore}
        />
      </Group>
      {problem && (
        <Notice
          icon="info"
          title={t(`premium.problems.${problem}.title`)}
          message={t(`premium.problems.${problem}.message`)}
        />
      )}
      {hasRequestedRestore && !isRestoring && !problem && (
        <Notice icon="check" tone="success" title={t('settings.premium.restored')} />
      )}
    </>
  );
}
