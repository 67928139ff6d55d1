import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import { PriceSource } from '@/components/reference/prices/PriceSource';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsPremium, useRequirePremium } from '@/hooks/usePremium';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import { listItalianPriceFacts } from '@/services/catalogue/cigarFacts';
import { isTuscanCigar } from '@/services/catalogue/origins';

export function ItalianPriceGroup({ cigar }: { cigar: CatalogueCigar }): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const facts = listItalianPriceFacts(cigar, formatter);
  if (facts.length === 0) return null;

  if (!isPremium && !isTuscanCigar(cigar)) {
    return (
      <Group label={t('reference.cigar.italianPrice')}>
        <MenuRow
          icon="euro"
          label={t('reference.cigar.lockedPrice')}
          accessory="lock"
          onPress={() => requirePremium('italianPrices', noop)}
        />
      </Group>
    );
  }

  return (
    <>
      <Group label={t('reference.cigar.italianPrice')}>
        {facts.map((fact) => (
          <MenuRow key={fact.label} {...fact} />
        ))}
      </Group>
      <PriceSource />
    </>
  );
}
