import { isBefore } from 'date-fns';

import type { Formatter } from '@/services/locale/formatter';
import type { Services } from '@/services/services';
import { pickEditedFields, type EntryDraft } from '@/services/tastings/entryDraft';
import { toDetailFormValues } from '@/services/tastings/entryForm';
import {
  copyCatalogueDetails,
  copyListItemDetails,
  copyTastingDetails,
  createEmptyDetails,
} from '@/services/tastings/prefill';
import type { CigarDetails, EntryFields } from '@/services/tastings/tasting';
import { toCalendarDate } from '@/services/units/calendarDate';

import type { Stores } from './stores';

/** What the Entry editor opens on: at most one of these. With none, it starts empty. */
export type EntrySource = {
  /** A saved tasting or a stored draft. */
  tastingId?: string;
  cigarId?: string;
  listItemId?: string;
  /** A tasting whose technical data starts a new one. */
  copyOfId?: string;
};

function findStoredDraft(
  source: EntrySource,
  { drafts, tastings }: Stores,
): EntryDraft | undefined {
  if (source.tastingId) return drafts.findDraft(source.tastingId);
  if (source.cigarId || source.listItemId || source.copyOfId) return undefined;
  return drafts
    .getState()
    .drafts.find(
      ({ tastingId }) => !tastings.getRecord(tastingId) && !tastings.isUnreadable(tastingId),
    );
}

function getInitialDetails(source: EntrySource, stores: Stores, currency: string): CigarDetails {
  const { findCigar } = stores.catalogue.getState();

  const tasting = stores.tastings.getLiveRecord(source.tastingId ?? source.copyOfId ?? '');
  if (tasting) return copyTastingDetails(tasting);

  const listItem = stores.listItems.getLiveRecord(source.listItemId ?? '');
  if (listItem) return copyListItemDetails(listItem, findCigar(listItem.catalogueCigarId));

  const cigar = findCigar(source.cigarId);
  return cigar ? copyCatalogueDetails(cigar, currency) : createEmptyDetails(currency);
}

/** Resumes the stored draft for `source`, or starts a new one. */
export function openDraft(
  source: EntrySource,
  stores: Stores,
  services: Services,
  formatter: Formatter,
): EntryDraft {
  const storedDraft = findStoredDraft(source, stores);
  if (storedDraft) return storedDraft;

  const { lengthUnit, locale } = formatter;
  const tasting = stores.tastings.getLiveRecord(source.tastingId ?? '');
  const values = {
    ...toDetailFormValues(
      getInitialDetails(source, stores, locale.currency),
      lengthUnit,
      formatter,
    ),
    tastedOn: tasting?.tastedOn ?? toCalendarDate(services.clock.now()),
    photoUri: tasting?.photoUri ?? null,
    photoRemoteKey: tasting?.photoRemoteKey ?? null,
  };
  return {
    tastingId: tasting?.id ?? services.createId(),
    listItemId: stores.listItems.getLiveRecord(source.listItemId ?? '')?.id ?? null,
    lengthUnit,
    initialValues: values,
    values,
  };
}

/** The tasting is written first and the draft removed last, so that an interruption loses nothing. */
export async function saveEntry(
  draft: EntryDraft,
  fields: EntryFields,
  { tastings, listItems, drafts }: Stores,
): Promise<void> {
  const { tastingId, listItemId } = draft;
  const existing = tastings.getRecord(tastingId);

  if (existing) {
    // A sync may have deleted the tasting while the editor was open.
    if (existing.deleted) await tastings.restoreTasting(tastingId);
    await tastings.updateRecord(tastingId, () => pickEditedFields(draft, fields));
  } else {
    await tastings.addTasting(tastingId, fields);
  }

  // On a retry, a row that is older than the tasting has not been consumed yet.
  const listItem = listItems.getLiveRecord(listItemId ?? '');
  if (listItem && (!existing || isBefore(listItem.updatedAt, existing.createdAt))) {
    await listItems.consumeItem(listItem.id);
  }
  await drafts.removeDraft(tastingId);
}
