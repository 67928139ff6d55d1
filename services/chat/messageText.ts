import { countCodePoints, removeInvalidCharacters } from '@/services/text/characters';

/** In code points after trimming, as the server counts. */
const MAX_MESSAGE_LENGTH = 500;

export function normalizeDraft(draft: string): string {
  return removeInvalidCharacters(draft).trim();
}

/** Negative if `draft` is too long. */
export function countRemainingCharacters(draft: string): number {
  return MAX_MESSAGE_LENGTH - countCodePoints(normalizeDraft(draft));
}

export function canSendDraft(draft: string): boolean {
  return normalizeDraft(draft) !== '' && countRemainingCharacters(draft) >= 0;
}
