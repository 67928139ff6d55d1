import { compact, sum } from 'es-toolkit';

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
 * Subtracted from the sum of a group's scores, so its effect shrinks as the group grows. A single
 * 100 is adjusted to 65, below the 66.5 of ten scores at `MIN_LIKED_SCORE`.
 */
const SMALL_SAMPLE_PENALTY = 35;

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
function getTraitKey(cigar: CigarTraits, trait: Trait): string {
  switch (trait) {
    case 'brand':
      // Names such as Partagás belong to unrelated makers in Cuba and in other countries.
      return createGroupKey(cigar.brand) + cigar.country;
    case 'style':
      return cigar.country && cigar.colour ? cigar.country + WRAPPER_SHADES[cigar.colour] : '';
    case 'country':
      return cigar.country;
    case 'vitola':
      return createGroupKey(cigar.vitola ?? '');
  }
}

/** By the result of `getTraitKey`. */
function indexPreferences(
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

/** Returns the function that lists a preference for each trait of a cigar that `tastings` share. */
export function createPreferenceFinder(
  tastings: readonly ScoredTasting[],
): (cigar: CigarTraits) => Preference[] {
  const byBrand = indexPreferences(tastings, 'brand');
  const byStyle = indexPreferences(tastings, 'style');
  const byCountry = indexPreferences(tastings, 'country');
  const byVitola = indexPreferences(tastings, 'vitola');

  return (cigar) =>
    compact([
      // The second key matches the tastings of the brand that have no country.
      byBrand.get(getTraitKey(cigar, 'brand')) ?? byBrand.get(createGroupKey(cigar.brand)),
      byStyle.get(getTraitKey(cigar, 'style')),
      byCountry.get(getTraitKey(cigar, 'country')),
      byVitola.get(getTraitKey(cigar, 'vitola')),
    ]);
}
