import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useIsPremium, useRequirePremium } from '@/hooks/usePremium';
import type { CatalogueCigar } from '@/services/api/schema.gen';

import { openListItemForm } from './openListItemForm';
import { ToTryButton } from './ToTryButton';

export function AddToListButtons({ cigar }: { cigar: CatalogueCigar }): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();

  return (
    <ButtonRow>
      <ToTryButton cigar={cigar} />
      <Button
        variant="tonal"
        icon={isPremium ? undefined : 'lock'}
        label={t('lists.humidor.add')}
        onPress={() =>
          requirePremium('humidor', () => openListItemForm({ list: 'humidor', cigarId: cigar.id }))
        }
      />
    </ButtonRow>
  );
}
