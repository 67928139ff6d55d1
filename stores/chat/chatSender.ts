import { Mutex } from 'async-mutex';
import { secondsToMilliseconds } from 'date-fns';
import { delay } from 'es-toolkit';

import { hasErrorCode, reportUnexpectedError } from '@/services/api/errors';
import type { ChatMessage } from '@/services/api/schema.gen';
import type { SessionClient } from '@/services/api/sessionClient';
import { markSendFailed, requeueFailedMessages, type UnsentMessage } from '@/services/chat/outbox';
import type { Services } from '@/services/services';

import type { ChatAccountStore } from './chatPreferencesStore';

const DEFAULT_RETRY_AFTER_SECONDS = 3;

interface ChatSenderOptions {
  client: SessionClient;
  account: ChatAccountStore;
  onSent: (message: ChatMessage) => void;
}

/** Sends the account's outbox one message at a time, oldest first. */
export interface ChatSender {
  sendQueuedMessages: () => void;
  /** Resolves once they are queued again, without waiting for the network. */
  retryFailedMessages: () => Promise<void>;
  removeMessages: (messageIds: string[]) => Promise<void>;
}

export function createChatSender(
  { crashReporter }: Services,
  { client, account, onSent }: ChatSenderOptions,
): ChatSender {
  const sendMutex = new Mutex();

  function findQueuedMessage(): UnsentMessage | undefined {
    return account.getState().outbox.find(({ status }) => status === 'queued');
  }

  async function removeMessages(messageIds: string[]): Promise<void> {
    if (!account.getState().outbox.some(({ id }) => messageIds.includes(id))) return;
    await account.update(({ outbox }) => ({
      outbox: outbox.filter(({ id }) => !messageIds.includes(id)),
    }));
  }

  function handleSendError(messageId: string, error: unknown): Promise<void> {
    if (hasErrorCode(error, 'rate_limited')) {
      return delay(secondsToMilliseconds(error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS));
    }
    reportUnexpectedError(crashReporter, error);
    return account.update(({ outbox }) => ({ outbox: markSendFailed(outbox, messageId, error) }));
  }

  async function sendMessage({ id, text }: UnsentMessage): Promise<void> {
    try {
      onSent(await client.createChatMessage({ id, text }));
    } catch (error) {
      return handleSendError(id, error);
    }
    await removeMessages([id]);
  }

  async function drainQueue(): Promise<void> {
    for (let message = findQueuedMessage(); message; message = findQueuedMessage()) {
      await sendMessage(message);
    }
  }

  function sendQueuedMessages(): void {
    sendMutex.runExclusive(drainQueue).catch(crashReporter.reportError);
  }

  return {
    sendQueuedMessages,
    removeMessages,

    async retryFailedMessages() {
      await account.update(({ outbox }) => ({ outbox: requeueFailedMessages(outbox) }));
      sendQueuedMessages();
    },
  };
}
