import { createStore } from 'zustand/vanilla';

import { NetworkError, reportUnexpectedError } from '@/services/api/errors';
import type { ChatMessage, ChatPage } from '@/services/api/schema.gen';
import type { SessionClient } from '@/services/api/sessionClient';
import { createPoller, type PollOutcome } from '@/services/chat/poller';
import {
  addAcknowledgedMessage,
  appendPage,
  EMPTY_TIMELINE,
  hasRepeatedMessages,
  isFullPage,
  prependPage,
  type Timeline,
} from '@/services/chat/timeline';
import type { Services } from '@/services/services';
import type { ReadonlyStore } from '@/stores/readonlyStore';

interface ChatFeedState {
  timeline: Timeline;
  connection: 'connecting' | 'online' | 'offline' | 'serverError';
  /** The state of the messages that precede the timeline. */
  history: 'available' | 'loading' | 'failed' | 'complete';
}

export interface ChatFeedStore extends ReadonlyStore<ChatFeedState> {
  /** Returns the function that stops polling. */
  startPolling: () => () => void;
  pollNow: () => void;
  loadOlderMessages: () => Promise<void>;
  acknowledgeMessage: (message: ChatMessage) => void;
}

/** Reads the room. `onPolled` runs after each successful poll. */
export function createChatFeedStore(
  { network, crashReporter }: Services,
  client: SessionClient,
  onPolled: (page: ChatPage) => void,
): ChatFeedStore {
  const store = createStore<ChatFeedState>(() => ({
    timeline: EMPTY_TIMELINE,
    connection: 'connecting',
    history: 'complete',
  }));
  const poller = createPoller(pollMessages);
  let cursor: string | undefined;

  function mergePolledPage(page: ChatPage): void {
    const { timeline, history } = store.getState();
    const wasServerRestored = hasRepeatedMessages(timeline, page);
    const isLatestPage = cursor === undefined || wasServerRestored;
    cursor = page.cursor;
    store.setState({
      connection: 'online',
      timeline: appendPage(wasServerRestored ? EMPTY_TIMELINE : timeline, page),
      history: isLatestPage ? getHistoryBefore(page) : history,
    });
  }

  async function pollMessages(): Promise<PollOutcome> {
    const since = cursor;
    try {
      const page = await client.getChatMessages({ since });
      mergePolledPage(page);
      onPolled(page);
      return since !== undefined && isFullPage(page) ? 'hasMore' : 'upToDate';
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      store.setState({ connection: error instanceof NetworkError ? 'offline' : 'serverError' });
      return 'failed';
    }
  }

  async function loadOlderMessages(): Promise<void> {
    const { timeline, history } = store.getState();
    if (history === 'loading' || history === 'complete') return;

    store.setState({ history: 'loading' });
    try {
      const page = await client.getChatMessages({ before: timeline.messages[0]?.id });
      store.setState((state) => ({
        timeline: prependPage(state.timeline, page),
        history: getHistoryBefore(page),
      }));
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      store.setState({ history: 'failed' });
    }
  }

  return {
    ...store,
    loadOlderMessages,
    pollNow: poller.pollNow,

    startPolling() {
      poller.startPolling();
      // Going offline polls too: the request fails at once, and the screen then says so.
      const unsubscribeNetwork = network.subscribe(poller.pollNow);
      return () => {
        unsubscribeNetwork();
        poller.stopPolling();
      };
    },

    acknowledgeMessage(message) {
      store.setState(({ timeline }) => ({ timeline: addAcknowledgedMessage(timeline, message) }));
    },
  };
}

function getHistoryBefore(page: ChatPage): ChatFeedState['history'] {
  return isFullPage(page) ? 'available' : 'complete';
}
