import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/ui/navigation/goBack';
import { useRequireTastingSlot } from '@/hooks/usePremium';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

/** Returns the function that leaves the entry's screen, deletes the entry and offers Undo. */
export function useDeleteTasting(tastingId: string): () => void {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { tastings, snackbar } = useStores();
  const handleSaveError = useSaveErrorHandler();
  const requireTastingSlot = useRequireTastingSlot();

  function undoDelete(): void {
    requireTastingSlot(() => tastings.restoreTasting(tastingId).catch(handleSaveError));
  }

  function offerUndo(): void {
    snackbar.showMessage({
      text: t('detail.deleted'),
      action: { label: t('common.undo'), onPress: undoDelete },
      onExpire: () => tastings.removeDeletedPhoto(tastingId).catch(crashReporter.reportError),
    });
  }

  return () => {
    goBack();
    tastings.deleteTasting(tastingId).then(offerUndo, handleSaveError);
  };
}
