import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonlyStore';

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
  /** Called when the message times out or is replaced without its action being pressed. */
  onExpire?: () => void;
}

export interface SnackbarStore extends ReadonlyStore<{ message: SnackbarMessage | null }> {
  showMessage: (message: SnackbarMessage) => void;
  expireMessage: () => void;
  pressAction: () => void;
}

export function createSnackbarStore(): SnackbarStore {
  const store = createStore<{ message: SnackbarMessage | null }>(() => ({ message: null }));

  /** Returns the message that was showing. */
  function replaceMessage(message: SnackbarMessage | null): SnackbarMessage | null {
    const previous = store.getState().message;
    store.setState({ message });
    return previous;
  }

  return {
    ...store,
    showMessage: (message) => replaceMessage(message)?.onExpire?.(),
    expireMessage: () => replaceMessage(null)?.onExpire?.(),
    pressAction: () => replaceMessage(null)?.action?.onPress(),
  };
}
