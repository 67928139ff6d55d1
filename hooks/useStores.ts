import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';

import type { Stores } from '@/stores/stores';

export const StoresContext = createContext<Stores | null>(null);

/** Does not subscribe. Pass a store to zustand's `useStore` to render its state. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  invariant(stores, 'useStores requires a StoresContext provider');
  return stores;
}
