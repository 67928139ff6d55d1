import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

import { WelcomeScreen } from './WelcomeScreen';

/** Stands in for every route until the age is confirmed, so a deep link cannot skip it. */
export function AgeGate({ children }: { children: ReactNode }): ReactNode {
  const hasConfirmedAge = useStore(useStores().settings, (state) => state.hasConfirmedAge);
  return hasConfirmedAge ? children : <WelcomeScreen />;
}
