import { Mutex } from 'async-mutex';
import { union, without } from 'es-toolkit';

import { hasErrorCode, isRequestError } from '@/services/api/errors';
import type { SessionClient } from '@/services/api/sessionClient';
import type { Services } from '@/services/services';

import type { ChatAccountStore } from './chatPreferencesStore';

export interface ChatReporter {
  /** Resolves once the message is hidden, without waiting for the network. */
  reportMessage: (messageId: string) => Promise<void>;
  sendPendingReports: () => void;
}

export function createChatReporter(
  { crashReporter }: Services,
  client: SessionClient,
  account: ChatAccountStore,
): ChatReporter {
  const sendMutex = new Mutex();

  async function sendReport(messageId: string): Promise<void> {
    try {
      await client.reportChatMessage(messageId);
    } catch (error) {
      if (!isRequestError(error)) throw error;
      // The report stays pending, unless the server no longer has the message.
      if (!hasErrorCode(error, 'not_found')) return;
    }
    await account.update(({ pendingReportIds }) => ({
      pendingReportIds: without(pendingReportIds, messageId),
    }));
  }

  async function drainQueue(): Promise<void> {
    for (const messageId of account.getState().pendingReportIds) await sendReport(messageId);
  }

  function sendPendingReports(): void {
    sendMutex.runExclusive(drainQueue).catch(crashReporter.reportError);
  }

  return {
    sendPendingReports,

    async reportMessage(messageId) {
      await account.update(({ hiddenMessageIds, pendingReportIds }) => ({
        hiddenMessageIds: union(hiddenMessageIds, [messageId]),
        pendingReportIds: union(pendingReportIds, [messageId]),
      }));
      sendPendingReports();
    },
  };
}
