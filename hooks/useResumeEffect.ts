import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/** Runs `task` on mount, on reconnect and on each return to the foreground. */
export function useResumeEffect(task: () => Promise<void>): void {
  const { network, crashReporter } = useServices();

  useEffect(() => {
    function runTask(): void {
      task().catch(crashReporter.reportError);
    }

    runTask();
    const unsubscribeNetwork = network.subscribe((isOnline) => {
      if (isOnline) runTask();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runTask();
    });
    return () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  }, [task, network, crashReporter]);
}
