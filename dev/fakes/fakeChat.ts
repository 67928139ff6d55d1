import type { ChatMessage, ChatPage, NewChatMessage, User } from '@/services/api/schema.gen';

const PAGE_SIZE = 100;

export interface FakeChat {
  reportedIds: Set<string>;
  getPage: (query: { since?: string; before?: string }) => ChatPage;
  /** Has no rate limit, word filter or ban. */
  addMessage: (user: User, message: NewChatMessage) => ChatMessage;
  removeMessage: (messageId: string) => void;
}

export function createFakeChat(): FakeChat {
  const messages: ChatMessage[] = [];
  const removedIds = new Set<string>();
  // One message id per send or removal. A cursor is an index into it.
  const changedIds: string[] = [];

  function getChanges(since: number): ChatPage {
    const ids = changedIds.slice(since, since + PAGE_SIZE);
    return {
      messages: messages.filter(({ id }) => ids.includes(id) && !removedIds.has(id)),
      removedIds: ids.filter((id) => removedIds.has(id)),
      cursor: String(since + ids.length),
    };
  }

  return {
    reportedIds: new Set(),

    getPage({ since, before }) {
      if (since !== undefined) return getChanges(Number(since));
      const end = before ? messages.findIndex(({ id }) => id === before) : messages.length;
      const preceding = messages.slice(0, end).filter(({ id }) => !removedIds.has(id));
      return {
        messages: preceding.slice(-PAGE_SIZE),
        removedIds: [],
        cursor: String(changedIds.length),
      };
    },

    addMessage(user, { id, text }) {
      const existing = messages.find((message) => message.id === id);
      if (existing) return existing;
      const message = {
        id,
        text,
        userId: user.id,
        nickname: user.nickname,
        sentAt: new Date().toISOString(),
      };
      messages.push(message);
      changedIds.push(id);
      return message;
    },

    removeMessage(messageId) {
      removedIds.add(messageId);
      changedIds.push(messageId);
    },
  };
}
