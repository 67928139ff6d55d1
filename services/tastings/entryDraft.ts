import { pickBy } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from '@/services/records/fieldSchemas';
import { lengthUnitSchema } from '@/services/units/length';

import { entryFormValuesSchema, type EntryFormValues } from './entryForm';
import type { EntryFields } from './tasting';

/** The state of an open Entry editor, stored so that it survives the end of the process. */
export const entryDraftSchema = z.object({
  /** Assigned when the editor opens, so that saving a new tasting twice adds it once. */
  tastingId: idSchema,
  /** The list row that the first save consumes. */
  listItemId: idSchema.nullable(),
  lengthUnit: lengthUnitSchema,
  initialValues: entryFormValuesSchema,
  values: entryFormValuesSchema,
});

export type EntryDraft = z.infer<typeof entryDraftSchema>;

function getFormFieldName(fieldName: keyof EntryFields): keyof EntryFormValues {
  switch (fieldName) {
    case 'lengthMm':
      return 'length';
    case 'priceCents':
      return 'price';
    case 'photoUri':
      return 'photoRemoteKey';
    default:
      return fieldName;
  }
}

/** Saving only these keeps what a sync changed in the other fields while the editor was open. */
export function pickEditedFields(draft: EntryDraft, fields: EntryFields): Partial<EntryFields> {
  return pickBy(fields, (_, fieldName) => {
    const formFieldName = getFormFieldName(fieldName);
    return draft.values[formFieldName] !== draft.initialValues[formFieldName];
  });
}
