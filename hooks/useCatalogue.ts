import { useStore } from 'zustand';

import type { IndexedCatalogue } from '@/stores/catalogueStore';

import { useStores } from './useStores';

export function useCatalogue(): IndexedCatalogue {
  return useStore(useStores().catalogue);
}
