import { sum } from 'es-toolkit';
import { z } from 'zod';

import { createTextSchema, NOTES_LIMIT } from '@/services/records/fieldSchemas';

export const PHASES = ['appearance', 'coldDraw', 'first', 'second', 'final', 'overall'] as const;
export const THIRDS = ['first', 'second', 'final'] as const;
export const MAX_PHASE_SCORE = 10;

const phaseNoteSchema = z.object({
  phase: z.enum(PHASES),
  /** Null is unscored; 0 is a score. */
  score: z.int().min(0).max(MAX_PHASE_SCORE).nullable(),
  notes: createTextSchema(NOTES_LIMIT),
  /** Any well-formed id is kept, because a newer app may know more flavours. */
  flavours: z.array(z.string().regex(/^[a-zA-Z]{1,40}$/)).max(60),
});

export const phaseNotesSchema = z
  .array(phaseNoteSchema)
  .refine((notes) => new Set(notes.map((note) => note.phase)).size === notes.length);

export type Phase = (typeof PHASES)[number];

export type PhaseNote = z.infer<typeof phaseNoteSchema>;

export function createEmptyPhaseNote(phase: Phase): PhaseNote {
  return { phase, score: null, notes: '', flavours: [] };
}

/** The API allows a tasting to omit phases. */
export function getPhaseNote(phases: readonly PhaseNote[], phase: Phase): PhaseNote {
  return phases.find((note) => note.phase === phase) ?? createEmptyPhaseNote(phase);
}

/** All six phases in tasting order. */
export function listPhaseNotes(phases: readonly PhaseNote[]): PhaseNote[] {
  return PHASES.map((phase) => getPhaseNote(phases, phase));
}

export function countScoredPhases(phases: readonly PhaseNote[]): number {
  return phases.filter((note) => note.score !== null).length;
}

/** From 0 to 3: the position of the last third that has a score. */
export function countSmokedThirds(phases: readonly PhaseNote[]): number {
  return THIRDS.findLastIndex((third) => getPhaseNote(phases, third).score !== null) + 1;
}

/** Ten times the mean of the scored phases, halves rounded up. Null if no phase is scored. */
export function calculateFinalScore(phases: readonly Pick<PhaseNote, 'score'>[]): number | null {
  const scores = phases.map((note) => note.score).filter((score) => score !== null);
  return scores.length === 0 ? null : Math.round((10 * sum(scores)) / scores.length);
}

export function formatScore(score: number | null): string {
  return score === null ? '—' : String(score);
}
