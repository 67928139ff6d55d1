import { sum } from 'es-toolkit';

import type { Colour } from '@/services/api/schema.gen';
import { createGroupKey } from '@/services/text/groupKey';

import type { ScoredTasting } from './scores';

/** From the most to the least specific. A style is an origin together with a wrapper shade. */
export const TRAITS = ['brand', 'style', 'country', 'vitola'] as const;

export const WRAPPER_SHADES = {
  claro: 'light',
  'colorado-claro': 'light',
  colorado: 'medium',
  'colorado-maduro': 'medium',
  maduro: 'dark',
  oscuro: 'dark',
} as const satisfies Record<Colour, string>;

/**
 * Taken off the sum of a group's scores, so that it fades as the group grows: a single 100 is
 * adjusted to 75, and ten scores of 80 to 77.5.
 */
const SMALL_SAMPLE_PENALTY = 25;

type Trait = (typeof TRAITS)[number];

/** The fields that a tasting and a catalogue cigar are compared by. */
interface CigarTraits {
  brand: string;
  country: string;
  colour: Colour | null;
  vitola: string | null;
}

/** How the user scored the cigars that share one value of `trait`. */
export interface Preference {
  trait: Trait;
  tastingCount: number;
  /** Rounded to a whole number. */
  averageScore: number;
  /** The average after `SMALL_SAMPLE_PENALTY`. */
  adjustedScore: number;
}

/** Empty if the trait is unknown. */
export function getTraitKey(cigar: CigarTraits, trait: Trait): string {
  if (trait !== 'style') return createGroupKey(cigar[trait] ?? '');
  return cigar.country && cigar.colour ? cigar.country + WRAPPER_SHADES[cigar.colour] : '';
}

/** By the result of `getTraitKey`. */
export function indexPreferences(
  tastings: readonly ScoredTasting[],
  trait: Trait,
): Map<string, Preference> {
  const scoresByKey = new Map<string, number[]>();
  for (const tasting of tastings) {
    const key = getTraitKey(tasting, trait);
    if (key === '') continue;
    const scores = scoresByKey.get(key) ?? [];
    scores.push(tasting.finalScore);
    scoresByKey.set(key, scores);
  }

  const preferences = new Map<string, Preference>();
  for (const [key, scores] of scoresByKey) {
    const scoreSum = sum(scores);
    preferences.set(key, {
      trait,
      tastingCount: scores.length,
      averageScore: Math.round(scoreSum / scores.length),
      adjustedScore: (scoreSum - SMALL_SAMPLE_PENALTY) / scores.length,
    });
  }
  return preferences;
}
