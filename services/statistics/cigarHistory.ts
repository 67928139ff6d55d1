import { uniq } from 'es-toolkit';

import type { CatalogueCigar } from '@/services/api/schema.gen';
import {
  createCigarNameKey,
  isSameCigar,
  type CigarIdentity,
} from '@/services/catalogue/cigarIdentity';
import { sortTastings } from '@/services/tastings/sortTastings';
import type { Tasting } from '@/services/tastings/tasting';

import { isScored } from './scores';

/** Newest first. */
export function listCigarTastings(tastings: readonly Tasting[], cigar: CigarIdentity): Tasting[] {
  const matches = tastings.filter((tasting) => isSameCigar(tasting, cigar));
  return sortTastings(matches, { field: 'date', direction: 'descending' });
}

/** The scored tastings to overlay: the one with `currentTastingId` first, then the newest. */
export function selectChartedTastings(
  history: readonly Tasting[],
  currentTastingId: string | undefined,
  maxCount: number,
): Tasting[] {
  const scored = history.filter(isScored);
  const current = scored.filter((tasting) => tasting.id === currentTastingId);
  return uniq([...current, ...scored]).slice(0, maxCount);
}

function selectLater<Item extends Tasting>(left: Item, right: Item | undefined): Item {
  return right && right.tastedOn + right.createdAt > left.tastedOn + left.createdAt ? right : left;
}

/** The latest tasting of each tasted catalogue cigar by its id, matched as `isSameCigar` does. */
export function indexLatestTastings<Item extends Tasting>(
  tastings: readonly Item[],
  cigars: readonly CatalogueCigar[],
): Map<string, Item> {
  const latestById = new Map<string, Item>();
  const latestByName = new Map<string, Item>();
  for (const tasting of tastings) {
    const index = tasting.catalogueCigarId === null ? latestByName : latestById;
    const key = tasting.catalogueCigarId ?? createCigarNameKey(tasting);
    index.set(key, selectLater(tasting, index.get(key)));
  }
  if (latestByName.size === 0) return latestById;

  for (const cigar of cigars) {
    const tasting = latestByName.get(createCigarNameKey(cigar));
    if (tasting) latestById.set(cigar.id, selectLater(tasting, latestById.get(cigar.id)));
  }
  return latestById;
}

/** The score of each catalogue cigar's latest scored tasting, by the cigar's id. */
export function indexLatestScores(
  tastings: readonly Tasting[],
  cigars: readonly CatalogueCigar[],
): Map<string, number> {
  const latestTastings = indexLatestTastings(tastings.filter(isScored), cigars);
  return new Map(Array.from(latestTastings, ([cigarId, { finalScore }]) => [cigarId, finalScore]));
}
