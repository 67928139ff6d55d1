import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { CrashReporter } from '@/services/device/crashReporter';
import {
  applySheetEdits,
  createTextEdit,
  getTextLimit,
  type SheetEdit,
  type SheetTextField,
} from '@/services/tastings/sheetEdits';
import type { Tasting } from '@/services/tastings/tasting';
import { removeInvalidCharacters, truncateCodePoints } from '@/services/text/characters';

import type { ReadonlyStore } from './readonlyStore';
import type { TastingStore } from './tastingStore';

interface SheetState {
  /** The stored tasting with the unsaved edits applied. */
  tasting: Tasting;
  /** Text beyond its field's limit, kept on screen while only its beginning is saved. */
  oversizedTexts: Partial<Record<SheetTextField, string>>;
  hasSaveFailed: boolean;
}

export interface SheetStore extends ReadonlyStore<SheetState> {
  applyEdit: (edit: SheetEdit) => void;
  setText: (field: SheetTextField, text: string) => void;
  retrySave: () => void;
  /** Shows changes that a sync makes to the tasting. Returns the function that unsubscribes. */
  subscribeToRecord: () => () => void;
}

/** The state of one open Tasting sheet. An edit shows at once and is kept until it is written. */
export function createSheetStore(
  initialTasting: Tasting,
  tastings: TastingStore,
  crashReporter: CrashReporter,
): SheetStore {
  const { id } = initialTasting;
  const store = createStore<SheetState>(() => ({
    tasting: applySheetEdits(initialTasting, []),
    oversizedTexts: {},
    hasSaveFailed: false,
  }));
  const saveMutex = new Mutex();
  let unsavedEdits: SheetEdit[] = [];

  function publishTasting(): void {
    const storedTasting = tastings.getRecord(id) ?? initialTasting;
    store.setState({ tasting: applySheetEdits(storedTasting, unsavedEdits) });
  }

  async function writeUnsavedEdits(): Promise<void> {
    const edits = unsavedEdits;
    if (edits.length === 0) return;
    // A sync may have deleted the tasting while the sheet was open.
    if (tastings.getRecord(id)?.deleted) await tastings.restoreTasting(id);
    await tastings.updateRecord(id, (current) => applySheetEdits(current, edits));
    unsavedEdits = unsavedEdits.slice(edits.length);
    store.setState({ hasSaveFailed: false });
  }

  function saveEdits(): void {
    saveMutex.runExclusive(writeUnsavedEdits).catch((error: unknown) => {
      if (!store.getState().hasSaveFailed) crashReporter.reportError(error);
      store.setState({ hasSaveFailed: true });
    });
  }

  function applyEdit(edit: SheetEdit): void {
    unsavedEdits = [...unsavedEdits, edit];
    publishTasting();
    saveEdits();
  }

  return {
    ...store,
    applyEdit,
    retrySave: saveEdits,
    subscribeToRecord: () => tastings.subscribe(publishTasting),

    setText(field, typedText) {
      const text = removeInvalidCharacters(typedText);
      const savedText = truncateCodePoints(text, getTextLimit(field));
      store.setState(({ oversizedTexts }) => ({
        oversizedTexts: { ...oversizedTexts, [field]: savedText === text ? undefined : text },
      }));
      applyEdit(createTextEdit(field, savedText));
    },
  };
}
