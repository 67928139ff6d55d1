import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonlyStore';

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
  /** Called when the message times out or is replaced without its action being pressed. */
  onExpire?: () => void;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** In points, as last measured. It depends on the message's length and the text size. */
  height: number;
}

export interface SnackbarStore extends ReadonlyStore<SnackbarState> {
  showMessage: (message: SnackbarMessage) => void;
  expireMessage: () => void;
  pressAction: () => void;
  setHeight: (height: number) => void;
}

export function createSnackbarStore(): SnackbarStore {
  const store = createStore<SnackbarState>(() => ({ message: null, height: 0 }));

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
    setHeight: (height) => store.setState({ height }),
  };
}
