import type { CatalogueCigar } from '@/services/api/schema.gen';
import { createGroupKey } from '@/services/text/groupKey';

export interface CigarIdentity {
  /** Null for a free-text entry. */
  catalogueCigarId: string | null;
  brand: string;
  name: string;
}

export function identifyCatalogueCigar({ id, brand, name }: CatalogueCigar): CigarIdentity {
  return { catalogueCigarId: id, brand, name };
}

export function createCigarNameKey({ brand, name }: Pick<CigarIdentity, 'brand' | 'name'>): string {
  return `${createGroupKey(brand)}\n${createGroupKey(name)}`;
}

/** Compares catalogue ids where both have one, and otherwise brand and name. */
export function isSameCigar(left: CigarIdentity, right: CigarIdentity): boolean {
  if (left.catalogueCigarId !== null && right.catalogueCigarId !== null) {
    return left.catalogueCigarId === right.catalogueCigarId;
  }
  return createCigarNameKey(left) === createCigarNameKey(right);
}
