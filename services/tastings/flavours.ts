import type { TFunction } from 'i18next';

import type { Phase } from './phases';

/** The ids are stored in users' tastings: add to them, but never rename one. */
export const FLAVOUR_FAMILIES = [
  { id: 'wood', flavours: ['cedar', 'oak', 'charredWood', 'woodSmoke'] },
  { id: 'earth', flavours: ['earth', 'leather', 'mineral', 'mushroom', 'barnyard', 'salt'] },
  {
    id: 'spice',
    flavours: ['blackPepper', 'whitePepper', 'chilli', 'cinnamon', 'nutmeg', 'liquorice'],
  },
  { id: 'roasted', flavours: ['coffee', 'cocoa', 'darkChocolate', 'toast'] },
  { id: 'nuts', flavours: ['almond', 'hazelnut', 'walnut', 'peanut'] },
  { id: 'sweet', flavours: ['cream', 'honey', 'caramel', 'vanilla', 'molasses', 'biscuit'] },
  { id: 'fruit', flavours: ['driedFruit', 'raisin', 'fig', 'cherry', 'citrus'] },
  { id: 'plants', flavours: ['hay', 'grass', 'tea', 'herbs', 'flowers'] },
] as const;

export type Flavour = (typeof FLAVOUR_FAMILIES)[number]['flavours'][number];

const FLAVOUR_IDS = new Set<string>(FLAVOUR_FAMILIES.flatMap((family) => family.flavours));

export function isFlavour(id: string): id is Flavour {
  return FLAVOUR_IDS.has(id);
}

export function acceptsFlavours(phase: Phase): boolean {
  return phase !== 'appearance' && phase !== 'overall';
}

/** Omits the ids that this version of the app does not know. */
export function listFlavourNames(ids: readonly string[], t: TFunction): string[] {
  return ids.filter(isFlavour).map((flavour) => t(`flavours.names.${flavour}`));
}
