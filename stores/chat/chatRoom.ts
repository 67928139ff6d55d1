import type { ChatPage, User } from '@/services/api/schema.gen';
import type { Services } from '@/services/services';
import type { Session } from '@/stores/sessionStore';

import { createChatComposerStore, type ChatComposerStore } from './chatComposerStore';
import { createChatFeedStore, type ChatFeedStore } from './chatFeedStore';
import type { ChatAccountStore, ChatPreferencesStore } from './chatPreferencesStore';
import { createChatReporter, type ChatReporter } from './chatReporter';
import { createChatSender, type ChatSender } from './chatSender';

/** The chat as one session sees it while the screen is open. Only `account` outlives the screen. */
export interface ChatRoom {
  user: User;
  account: ChatAccountStore;
  feed: ChatFeedStore;
  composer: ChatComposerStore;
  sender: ChatSender;
  reporter: ChatReporter;
}

/** Makes no request until `feed.startPolling` is called or a message is sent. */
export function createChatRoom(
  services: Services,
  { user, client }: Session,
  preferences: ChatPreferencesStore,
): ChatRoom {
  const account = preferences.getAccountStore(user.id);
  const feed = createChatFeedStore(services, client, resumePendingWork);
  const sender = createChatSender(services, { client, account, onSent: feed.acknowledgeMessage });
  const composer = createChatComposerStore(services, account, sender);
  const reporter = createChatReporter(services, client, account);

  function resumePendingWork(page: ChatPage): void {
    // An outbox message that a poll mentions did reach the server, even if its response was lost.
    const storedIds = [...page.messages.map(({ id }) => id), ...page.removedIds];
    sender
      .removeMessages(storedIds)
      .then(sender.sendQueuedMessages, services.crashReporter.reportError);
    reporter.sendPendingReports();
  }

  return { user, account, feed, composer, sender, reporter };
}
