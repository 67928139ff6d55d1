import { orderBy, sumBy, uniq, uniqBy } from 'es-toolkit';

import type { CatalogueCigar } from '@/services/api/schema.gen';
import { hasPremiumDetails } from '@/services/billing/premiumRules';
import type { Tasting } from '@/services/tastings/tasting';
import { createGroupKey } from '@/services/text/groupKey';

import { indexLatestTastings } from './cigarHistory';
import { createPreferenceFinder, TRAITS, type Preference } from './preferences';
import { isScored } from './scores';

/** The lowest average that is a reason to suggest a cigar. */
export const MIN_LIKED_SCORE = 70;

const MAX_SUGGESTIONS = 5;
const MAX_SUGGESTIONS_PER_REASON = 2;

export interface Suggestion {
  cigar: CatalogueCigar;
  reason: Preference;
}

interface Candidate {
  cigar: CatalogueCigar;
  brandKey: string;
  /** One for each of the cigar's traits that the user has scored. */
  preferences: Preference[];
}

function isLiked(preference: Preference): boolean {
  return preference.averageScore >= MIN_LIKED_SCORE;
}

/** Each liked trait adds its adjusted score, and each disliked one subtracts its shortfall. */
function calculateAffinity({ preferences }: Candidate): number {
  return sumBy(preferences, (preference) =>
    isLiked(preference) ? preference.adjustedScore : preference.averageScore - MIN_LIKED_SCORE,
  );
}

/** A reason names the trait that it matches, which would reveal a locked wrapper or vitola. */
function omitPremiumTraits(cigar: CatalogueCigar): CatalogueCigar {
  return hasPremiumDetails(cigar) ? { ...cigar, colour: null, vitola: null } : cigar;
}

function listCandidates(
  tastings: readonly Tasting[],
  cigars: readonly CatalogueCigar[],
  isPremium: boolean,
): Candidate[] {
  const tastedCigars = indexLatestTastings(tastings, cigars);
  const findPreferences = createPreferenceFinder(tastings.filter(isScored));

  return cigars
    .filter((cigar) => !tastedCigars.has(cigar.id))
    .map((cigar) => ({
      cigar,
      brandKey: createGroupKey(cigar.brand),
      preferences: findPreferences(isPremium ? cigar : omitPremiumTraits(cigar)),
    }));
}

/** The strongest first; of two that tie, the more specific. */
function listReasons(candidates: readonly Candidate[]): Preference[] {
  const preferences = uniq(candidates.flatMap((candidate) => candidate.preferences));
  return orderBy(
    preferences.filter(isLiked),
    ['adjustedScore', ({ trait }) => TRAITS.indexOf(trait)],
    ['desc', 'asc'],
  );
}

/**
 * Up to five untasted cigars, each of another brand. Every liked preference in turn contributes the
 * cigars that have its trait and best match the user's other preferences.
 */
export function suggestCigars(
  tastings: readonly Tasting[],
  cigars: readonly CatalogueCigar[],
  { isPremium }: { isPremium: boolean },
): Suggestion[] {
  const suggestions: Suggestion[] = [];
  let candidates = listCandidates(tastings, cigars, isPremium);

  for (const reason of listReasons(candidates)) {
    const matches = candidates.filter((candidate) => candidate.preferences.includes(reason));
    const ranked = orderBy(matches, [calculateAffinity], ['desc']);
    const bestOfEachBrand = uniqBy(ranked, (candidate) => candidate.brandKey);
    for (const { cigar, brandKey } of bestOfEachBrand.slice(0, MAX_SUGGESTIONS_PER_REASON)) {
      suggestions.push({ cigar, reason });
      if (suggestions.length === MAX_SUGGESTIONS) return suggestions;
      candidates = candidates.filter((candidate) => candidate.brandKey !== brandKey);
    }
  }
  return suggestions;
}
