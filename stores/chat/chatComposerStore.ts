import { createStore } from 'zustand/vanilla';

import type { NewChatMessage } from '@/services/api/schema.gen';
import { canSendDraft, normalizeDraft } from '@/services/chat/messageText';
import type { UnsentMessage } from '@/services/chat/outbox';
import type { Services } from '@/services/services';
import type { ReadonlyStore } from '@/stores/readonlyStore';

import type { ChatAccountStore } from './chatPreferencesStore';
import type { ChatSender } from './chatSender';

/** `draft` changes synchronously, as a text input needs. Each function rejects if its write fails. */
export interface ChatComposerStore extends ReadonlyStore<{ draft: string }> {
  setDraft: (draft: string) => Promise<void>;
  /** Resolves once the message is in the outbox. Ignores an empty or overlong draft. */
  sendDraft: () => Promise<void>;
  /** Moves an unsent message back into the draft, ahead of any text there. */
  editMessage: (message: NewChatMessage) => Promise<void>;
}

export function createChatComposerStore(
  { clock, createId }: Services,
  account: ChatAccountStore,
  sender: ChatSender,
): ChatComposerStore {
  const store = createStore(() => ({ draft: account.getState().draft }));

  function setDraft(draft: string): Promise<void> {
    store.setState({ draft });
    return account.update(() => ({ draft }));
  }

  function joinWithDraft(text: string): string {
    const { draft } = store.getState();
    return draft === '' ? text : `${text}\n${draft}`;
  }

  return {
    ...store,
    setDraft,

    async sendDraft() {
      const { draft } = store.getState();
      if (!canSendDraft(draft)) return;
      const message: UnsentMessage = {
        id: createId(),
        text: normalizeDraft(draft),
        writtenAt: clock.now().toISOString(),
        status: 'queued',
      };

      // Cleared before the write, so that a second tap finds nothing to send.
      store.setState({ draft: '' });
      try {
        await account.update(({ outbox }) => ({ draft: '', outbox: [...outbox, message] }));
      } catch (error) {
        store.setState({ draft: joinWithDraft(draft) });
        throw error;
      }
      sender.sendQueuedMessages();
    },

    async editMessage({ id, text }) {
      await setDraft(joinWithDraft(text));
      await sender.removeMessages([id]);
    },
  };
}
