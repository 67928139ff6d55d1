import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, noop } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useHaptics } from '@/hooks/useHaptics';
import { useRequirePremium } from '@/hooks/usePremium';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { TastingLimitError } from '@/services/billing/premiumRules';
import type { EntryDraft } from '@/services/tastings/entryDraft';
import {
  createEntryFormSchema,
  toDetailFormValues,
  type EntryFormValues,
} from '@/services/tastings/entryForm';
import { copyCatalogueDetails } from '@/services/tastings/prefill';
import type { EntryFields } from '@/services/tastings/tasting';
import type { PhotoTarget } from '@/stores/draftStore';
import { saveEntry } from '@/stores/entryEditor';
import type { PickerResult } from '@/stores/routeCallbackStore';

export type EntryFormControl = Control<EntryFormValues, unknown, EntryFields>;

export interface EntryForm {
  control: EntryFormControl;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  changeValues: (changes: Partial<EntryFormValues>) => void;
  applyPickerResult: (result: PickerResult) => void;
  getPhotoTarget: () => PhotoTarget;
  discardDraft: () => void;
  submitEntry: () => Promise<void>;
}

/** The state of the Entry editor, which stores its draft on every change. */
export function useEntryForm(draft: EntryDraft): EntryForm {
  const formatter = useFormatter();
  const { clock } = useServices();
  const stores = useStores();
  const { playSuccess } = useHaptics();
  const handleSaveError = useSaveErrorHandler();
  const requirePremium = useRequirePremium();
  const [isSaved, setIsSaved] = useState(false);

  const schema = useMemo(
    () => createEntryFormSchema(formatter, draft.lengthUnit, clock.now),
    [formatter, draft.lengthUnit, clock],
  );
  const { control, formState, getValues, handleSubmit, reset, subscribe } = useForm({
    defaultValues: draft.values,
    resolver: zodResolver(schema),
  });
  const isEdited = useWatch({
    control,
    compute: (values) => !isEqual(values, draft.initialValues),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          stores.drafts.saveDraft({ ...draft, values: { ...values } }).catch(handleSaveError);
        },
      }),
    [subscribe, stores, draft, handleSaveError],
  );

  function getCurrentDraft(): EntryDraft {
    return { ...draft, values: getValues() };
  }

  function changeValues(changes: Partial<EntryFormValues>): void {
    reset({ ...getValues(), ...changes });
  }

  function applyPickerResult({ kind, cigar }: PickerResult): void {
    if (kind === 'reported') return changeValues({ ...cigar, catalogueCigarId: null });
    const details = copyCatalogueDetails(cigar, formatter.locale.currency);
    changeValues(toDetailFormValues(details, draft.lengthUnit, formatter));
  }

  async function saveFields(fields: EntryFields): Promise<void> {
    try {
      await saveEntry(getCurrentDraft(), fields, stores);
      playSuccess();
      setIsSaved(true);
    } catch (error) {
      if (error instanceof TastingLimitError) requirePremium('tastingLimit', noop);
      else handleSaveError(error);
    }
  }

  return {
    control,
    hasUnsavedChanges: isEdited && !isSaved,
    isSaving: formState.isSubmitting,
    isSaved,
    changeValues,
    applyPickerResult,
    getPhotoTarget: () => ({ kind: 'draft', draft: getCurrentDraft() }),
    discardDraft: () => stores.drafts.removeDraft(draft.tastingId).catch(handleSaveError),
    submitEntry: handleSubmit(saveFields),
  };
}
