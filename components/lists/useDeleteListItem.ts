import { useTranslation } from 'react-i18next';

import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useStores } from '@/hooks/useStores';
import type { ListItem } from '@/services/lists/listItem';

/** Returns the function that deletes a row and offers Undo. */
export function useDeleteListItem(): (item: ListItem) => void {
  const { t } = useTranslation();
  const { listItems, snackbar } = useStores();
  const handleSaveError = useSaveErrorHandler();

  function offerUndo({ id, label }: ListItem): void {
    snackbar.showMessage({
      text: t('lists.removed', { name: label }),
      action: {
        label: t('common.undo'),
        onPress: () => listItems.restoreItem(id).catch(handleSaveError),
      },
    });
  }

  return (item) => {
    listItems.deleteItem(item.id).then(() => offerUndo(item), handleSaveError);
  };
}
