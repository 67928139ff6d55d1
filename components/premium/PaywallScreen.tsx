import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '@/components/app/HeroScreen';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { BackButton } from '@/components/ui/navigation/BackButton';
import { Notice } from '@/components/ui/Notice';
import type { PaywallReason } from '@/services/billing/premiumRules';

import { PackageChoice } from './PackageChoice';
import { useContinueOnUnlock } from './useContinueOnUnlock';
import { usePackages } from './usePackages';
import { usePurchase } from './usePurchase';

export function PaywallScreen({ reason }: { reason: PaywallReason }): ReactElement {
  const { t } = useTranslation();
  const offer = usePackages();
  const { pendingAction, problem, purchasePackage, restorePurchases } = usePurchase();
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = chosenId ?? offer.packages[0]?.id;
  useContinueOnUnlock();

  const footer = (
    <>
      {problem && (
        <Notice
          icon="info"
          tone={problem === 'nothingToRestore' ? 'accentText' : 'danger'}
          title={t(`premium.problems.${problem}.title`)}
          message={t(`premium.problems.${problem}.message`)}
        />
      )}
      {selectedId !== undefined && (
        <Button
          label={t('common.continue')}
          isBusy={pendingAction === 'purchase'}
          isDisabled={pendingAction !== null}
          onPress={() => purchasePackage(selectedId)}
        />
      )}
      <Button
        variant="plain"
        label={t('premium.restore')}
        isBusy={pendingAction === 'restore'}
        isDisabled={pendingAction !== null}
        onPress={restorePurchases}
      />
    </>
  );

  return (
    <HeroScreen
      title={t('premium.title')}
      subtitle={t(`premium.reasons.${reason}`)}
      leading={<BackButton icon="close" />}
      footer={footer}
    >
      <Group>
        <MenuRow icon="infinity" label={t('premium.features.tastings')} />
        <MenuRow icon="globe" label={t('premium.features.catalogue')} />
        <MenuRow icon="humidor" label={t('premium.features.lists')} />
        <MenuRow icon="euro" label={t('premium.features.prices')} />
        <MenuRow icon="cloud" label={t('premium.features.cloud')} />
      </Group>
      <PackageChoice offer={offer} selectedId={selectedId} onSelect={setChosenId} />
    </HeroScreen>
  );
}
