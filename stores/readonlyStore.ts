import type { StoreApi } from 'zustand/vanilla';

/** What `useStore` needs. Callers change the state through a store's own functions. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
