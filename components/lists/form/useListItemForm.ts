import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { goBack } from '@/components/ui/navigation/goBack';
import { useFormatter } from '@/hooks/useFormatter';
import { useHaptics } from '@/hooks/useHaptics';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { ListItemFields } from '@/services/lists/listItem';
import {
  createListItemFormSchema,
  pickChangedFields,
  toListItemFormValues,
  type ListItemFormValues,
} from '@/services/lists/listItemForm';
import type { PickerResult } from '@/stores/routeCallbackStore';

export type ListItemFormControl = Control<ListItemFormValues, unknown, ListItemFields>;

interface ListItemForm {
  control: ListItemFormControl;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  applyPickerResult: (result: PickerResult) => void;
  submitItem: () => Promise<void>;
  /** Leaves without asking about unsaved changes. */
  closeForm: () => void;
}

/** `itemId` is undefined for a new row. */
export function useListItemForm(
  initialFields: ListItemFields,
  itemId: string | undefined,
): ListItemForm {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useServices();
  const { listItems, snackbar } = useStores();
  const { playSuccess } = useHaptics();
  const handleSaveError = useSaveErrorHandler();
  const [isClosing, setIsClosing] = useState(false);

  const { list } = initialFields;
  const minQuantity = itemId === undefined ? 1 : 0;
  const schema = useMemo(
    () => createListItemFormSchema(t, list, minQuantity, clock.now),
    [t, list, minQuantity, clock],
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: toListItemFormValues(initialFields, formatter),
    resolver: zodResolver(schema),
  });

  // An effect, so that `LeaveGuard` has been lifted first.
  useEffect(() => {
    if (isClosing) goBack();
  }, [isClosing]);

  function applyPickerResult({ kind, cigar }: PickerResult): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('catalogueCigarId', kind === 'catalogue' ? cigar.id : null, options);
    setValue('label', cigar.name, options);
    setValue('brand', cigar.brand, options);
  }

  async function saveFields(fields: ListItemFields): Promise<void> {
    if (itemId === undefined) {
      await listItems.addItem(fields);
      snackbar.showMessage({ text: t(`lists.${list}.added`) });
    } else {
      await listItems.editItem(itemId, pickChangedFields(initialFields, fields));
    }
    playSuccess();
    setIsClosing(true);
  }

  return {
    control,
    hasUnsavedChanges: formState.isDirty && !isClosing,
    // Stays true while the screen closes: a second press would add the quantity twice.
    isSaving: formState.isSubmitting || isClosing,
    applyPickerResult,
    submitItem: handleSubmit((fields) => saveFields(fields).catch(handleSaveError)),
    closeForm: () => setIsClosing(true),
  };
}
