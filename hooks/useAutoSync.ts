import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useResumeEffect } from './useResumeEffect';
import { useStores } from './useStores';

/** Connects automatic sync to the app's life cycle. Call it once, at the root. */
export function useAutoSync(): void {
  const { autoSync } = useStores();

  useEffect(() => autoSync.start(), [autoSync]);
  useResumeEffect(autoSync.requestSync);

  useEffect(() => {
    // Timers stop in the background, so a waiting edit would stay on the phone until its next use.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') autoSync.flushEdits();
    });
    return () => subscription.remove();
  }, [autoSync]);
}

/** For a screen that saves on every keystroke: its edits sync once it closes. */
export function useDeferredSync(): void {
  const { autoSync } = useStores();
  useEffect(() => autoSync.deferEdits(), [autoSync]);
}
