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
  const { tastings, drafts, snackbar } = useStores();
  const handleSaveError = useSaveErrorHandler();
  const requireTastingSlot = useRequireTastingSlot();

  function restoreTasting(): void {
    tastings.restoreTasting(tastingId).catch((error: unknown) => {
      crashReporter.reportError(error);
      offerUndo(t('common.saveFailed'));
    });
  }

  function finalizeDelete(): void {
    tastings.removeDeletedPhoto(tastingId).catch(crashReporter.reportError);
    drafts.removeDraft(tastingId).catch(crashReporter.reportError);
  }

  function offerUndo(text: string): void {
    snackbar.showMessage({
      text,
      action: { label: t('common.undo'), onPress: () => requireTastingSlot(restoreTasting) },
      onExpire: finalizeDelete,
    });
  }

  return () => {
    goBack();
    tastings.deleteTasting(tastingId).then(() => offerUndo(t('detail.deleted')), handleSaveError);
  };
}
