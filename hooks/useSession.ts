import { useStore } from 'zustand';

import type { Session } from '@/stores/sessionStore';

import { useStores } from './useStores';

/** Null while signed out. */
export function useSession(): Session | null {
  return useStore(useStores().session, (state) => state.session);
}
