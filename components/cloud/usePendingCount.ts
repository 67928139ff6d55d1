import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

/** The number of tastings and list items that await upload. */
export function usePendingCount(): number {
  const { tastings, listItems } = useStores();
  const tastingCount = useStore(tastings, (state) => state.pendingCount);
  const listItemCount = useStore(listItems, (state) => state.pendingCount);
  return tastingCount + listItemCount;
}
