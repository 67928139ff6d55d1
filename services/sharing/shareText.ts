import { joinCaption } from '@/services/locale/formatter';
import { getPhaseNote, THIRDS } from '@/services/tastings/phases';
import type { Tasting } from '@/services/tastings/tasting';
import { truncateCodePoints } from '@/services/text/characters';

// Three lines of the share card.
const MAX_EXCERPT_LENGTH = 130;
const EXCERPT_PHASES = ['overall', ...THIRDS, 'coldDraw', 'appearance'] as const;

export function formatTastingTitle({ brand, name }: Tasting): string {
  return `${brand} ${name}`;
}

/** The start of the description or, without one, of the first note among `EXCERPT_PHASES`. */
export function createExcerpt(tasting: Tasting): string {
  const notes = EXCERPT_PHASES.map((phase) => getPhaseNote(tasting.phases, phase).notes);
  const source = [tasting.overall, ...notes].find((text) => text.trim() !== '') ?? '';
  const text = source.trim().replace(/\s+/g, ' ');
  const truncatedText = truncateCodePoints(text, MAX_EXCERPT_LENGTH);
  if (truncatedText === text) return text;

  const wholeWords = truncatedText.replace(/[.,;:]? \S*$/, '');
  return `${wholeWords}…`;
}

/** The text that accompanies the share card. */
export function createShareMessage(tasting: Tasting): string {
  const score = tasting.finalScore !== null && `${tasting.finalScore}/100`;
  return `${joinCaption(formatTastingTitle(tasting), score)}\n${createExcerpt(tasting)}`.trim();
}
