import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from '@/services/records/fieldSchemas';
import type { Services } from '@/services/services';
import { entryDraftSchema, type EntryDraft } from '@/services/tastings/entryDraft';

import { createPersistedStore, type PersistedStore } from './persistedStore';

const photoTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('draft'), draft: entryDraftSchema }),
  z.object({ kind: z.literal('tasting'), tastingId: idSchema }),
]);

const draftStateSchema = z.object({
  drafts: z.array(entryDraftSchema),
  /** What the photo being picked belongs to, in case Android terminates the app meanwhile. */
  photoTarget: photoTargetSchema.nullable(),
});

export type PhotoTarget = z.infer<typeof photoTargetSchema>;

export interface DraftStore extends PersistedStore<z.infer<typeof draftStateSchema>> {
  findDraft: (tastingId: string) => EntryDraft | undefined;
  /** A draft that equals its initial values is removed instead. */
  saveDraft: (draft: EntryDraft) => Promise<void>;
  removeDraft: (tastingId: string) => Promise<void>;
}

function omitDraft(drafts: EntryDraft[], tastingId: string): EntryDraft[] {
  return drafts.filter((draft) => draft.tastingId !== tastingId);
}

export function createDraftStore(services: Services): DraftStore {
  const store = createPersistedStore(services, {
    key: 'drafts',
    schema: draftStateSchema,
    defaultState: { drafts: [], photoTarget: null },
  });

  return {
    ...store,
    findDraft: (tastingId) =>
      store.getState().drafts.find((draft) => draft.tastingId === tastingId),
    saveDraft: (draft) =>
      store.update(({ drafts }) => {
        const others = omitDraft(drafts, draft.tastingId);
        return { drafts: isEqual(draft.values, draft.initialValues) ? others : [draft, ...others] };
      }),
    removeDraft: (tastingId) =>
      store.update(({ drafts }) => ({ drafts: omitDraft(drafts, tastingId) })),
  };
}
