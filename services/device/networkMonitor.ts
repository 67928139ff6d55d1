import { isEqual } from 'es-toolkit';
import * as Network from 'expo-network';

/** A hint only: a connected phone may still fail to reach the server. */
export interface NetworkMonitor {
  isOnline: () => Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

function isConnected(state: Network.NetworkState): boolean {
  return state.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await Network.getNetworkStateAsync()),

  subscribe(listener) {
    let previousState: Network.NetworkState | undefined;
    const subscription = Network.addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal strength or the bandwidth estimate changes.
      if (isEqual(state, previousState)) return;
      previousState = state;
      listener(isConnected(state));
    });
    return () => subscription.remove();
  },
};
