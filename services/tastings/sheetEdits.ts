import { DESCRIPTION_LIMIT, NOTES_LIMIT, SHORT_TEXT_LIMIT } from '@/services/records/fieldSchemas';

import {
  calculateFinalScore,
  getPhaseNote,
  listPhaseNotes,
  type Phase,
  type PhaseNote,
} from './phases';
import type { Tasting } from './tasting';

/** Must be idempotent: an edit is applied again until its write has succeeded. */
export type SheetEdit = (tasting: Tasting) => Partial<Tasting>;

/** A phase's notes, the overall description or the pairing. */
export type SheetTextField = Phase | 'description' | 'pairing';

/** The result has all six phases and the final score that follows from them. */
export function applySheetEdits(tasting: Tasting, edits: readonly SheetEdit[]): Tasting {
  let edited = { ...tasting, phases: listPhaseNotes(tasting.phases) };
  for (const edit of edits) edited = { ...edited, ...edit(edited) };
  return { ...edited, finalScore: calculateFinalScore(edited.phases) };
}

export function createPhaseEdit(phase: Phase, changes: Partial<PhaseNote>): SheetEdit {
  return ({ phases }) => ({
    phases: phases.map((note) => (note.phase === phase ? { ...note, ...changes } : note)),
  });
}

export function createTextEdit(field: SheetTextField, text: string): SheetEdit {
  if (field === 'description') return () => ({ overall: text });
  if (field === 'pairing') return () => ({ pairing: text });
  return createPhaseEdit(field, { notes: text });
}

export function getSheetText(tasting: Tasting, field: SheetTextField): string {
  if (field === 'description') return tasting.overall;
  if (field === 'pairing') return tasting.pairing;
  return getPhaseNote(tasting.phases, field).notes;
}

export function getTextLimit(field: SheetTextField): number {
  if (field === 'description') return DESCRIPTION_LIMIT;
  if (field === 'pairing') return SHORT_TEXT_LIMIT;
  return NOTES_LIMIT;
}
