import { orderBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { isFlavour } from '@/services/tastings/flavours';
import { getPhaseNote, THIRDS } from '@/services/tastings/phases';
import { sortTastings } from '@/services/tastings/sortTastings';
import type { Tasting } from '@/services/tastings/tasting';
import { createGroupKey } from '@/services/text/groupKey';

import { isScored, selectBestScored } from './scores';

/** The facets whose values are compared by average final score. */
export const SCORE_FACETS = ['country', 'colour', 'vitola', 'brand'] as const;

export const facetSchema = z.enum([...SCORE_FACETS, 'third', 'flavour', 'pairing']);

/** A property by which My taste groups tastings. */
export type Facet = z.infer<typeof facetSchema>;

export type ScoreFacet = (typeof SCORE_FACETS)[number];

/** The facets whose values are counted among the best-scored tastings. */
export type CountFacet = 'flavour' | 'pairing';

interface FacetGroup {
  /** The stored value: a country code, a colour or flavour id, or the user's text. */
  value: string;
  tastings: Tasting[];
}

export function isCountFacet(facet: Facet): facet is CountFacet {
  return facet === 'flavour' || facet === 'pairing';
}

function listFacetValues(tasting: Tasting, facet: ScoreFacet | CountFacet): string[] {
  if (facet !== 'flavour') return [tasting[facet] ?? ''];
  return uniq(tasting.phases.flatMap((note) => note.flavours)).filter(isFlavour);
}

/** By `createGroupKey` of the value. A tasting whose value is unknown is in no group. */
export function groupByFacet(
  tastings: readonly Tasting[],
  facet: ScoreFacet | CountFacet,
): Map<string, FacetGroup> {
  const groups = new Map<string, FacetGroup>();
  for (const tasting of tastings) {
    for (const value of listFacetValues(tasting, facet)) {
      const key = createGroupKey(value);
      if (key === '') continue;
      const group = groups.get(key) ?? { value, tastings: [] };
      // The catalogue's spelling is preferred to a typed one.
      if (tasting.catalogueCigarId !== null) group.value = value;
      group.tastings.push(tasting);
      groups.set(key, group);
    }
  }
  return groups;
}

function findTastingsByThird(tastings: readonly Tasting[], value: string): Tasting[] {
  const third = THIRDS.find((phase) => phase === value);
  if (!third) return [];
  const matches = tastings.filter(({ phases }) => getPhaseNote(phases, third).score !== null);
  return orderBy(
    matches,
    [({ phases }) => getPhaseNote(phases, third).score, 'finalScore'],
    ['desc'],
  );
}

/** The tastings that a row of My taste counts, highest score first. */
export function findMatchingTastings(
  tastings: readonly Tasting[],
  facet: Facet,
  value: string,
): Tasting[] {
  if (facet === 'third') return findTastingsByThird(tastings, value);
  const candidates = isCountFacet(facet) ? selectBestScored(tastings.filter(isScored)) : tastings;
  const matches = groupByFacet(candidates, facet).get(createGroupKey(value))?.tastings ?? [];
  return sortTastings(matches, { field: 'score', direction: 'descending' });
}
