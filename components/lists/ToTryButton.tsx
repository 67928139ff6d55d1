import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsPremium, useRequirePremium } from '@/hooks/usePremium';
import { useLiveRecords } from '@/hooks/useRecords';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import { identifyCatalogueCigar, isSameCigar } from '@/services/catalogue/cigarIdentity';
import { createListItemFields, identifyListItem } from '@/services/lists/listItem';

import { useDeleteListItem } from './useDeleteListItem';

/** Adds `cigar` to To Try, or removes it if it is already there. */
export function ToTryButton({ cigar }: { cigar: CatalogueCigar }): ReactElement {
  const { t, locale } = useFormatter();
  const { clock } = useServices();
  const { listItems, snackbar } = useStores();
  const { playSuccess } = useHaptics();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const handleSaveError = useSaveErrorHandler();
  const deleteItem = useDeleteListItem();
  const identity = identifyCatalogueCigar(cigar);
  const listedItem = useLiveRecords(listItems).find(
    (item) => item.list === 'toTry' && isSameCigar(identifyListItem(item), identity),
  );

  async function addCigar(): Promise<void> {
    await listItems.addItem(createListItemFields('toTry', cigar, locale.currency, clock.now()));
    playSuccess();
    snackbar.showMessage({ text: t('lists.toTry.added') });
  }

  return isPremium && listedItem ? (
    <Button
      variant="tonal"
      icon="check"
      label={t('lists.toTry.listed')}
      onPress={() => deleteItem(listedItem)}
    />
  ) : (
    <Button
      variant="tonal"
      icon={isPremium ? undefined : 'lock'}
      label={t('lists.toTry.add')}
      onPress={() => requirePremium('toTry', () => addCigar().catch(handleSaveError))}
    />
  );
}
