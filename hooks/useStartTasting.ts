import { router } from 'expo-router';
import { useCallback } from 'react';

import type { EntrySource } from '@/stores/entryEditor';

import { useRequireTastingSlot } from './usePremium';

/** Opens the Entry editor for a new tasting, by way of the Paywall if the free tier is full. */
export function useStartTasting(): (source: EntrySource) => void {
  const requireTastingSlot = useRequireTastingSlot();

  return useCallback(
    (source) => requireTastingSlot(() => router.navigate({ pathname: '/editor', params: source })),
    [requireTastingSlot],
  );
}
