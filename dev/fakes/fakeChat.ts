import type { ChatMessage, ChatPage, NewChatMessage, User } from '@/services/api/schema.gen';

const PAGE_SIZE = 100;

export interface FakeChat {
  reportedIds: Set<string>;
  getPage: (query: { since?: string; before?: string }) => ChatPage;
  addMessage: (user: User, message: NewChatMessage) => ChatMessage;
}

export function createFakeChat(): FakeChat {
  const messages: ChatMessage[] = [];

  return {
    reportedIds: new Set(),

    getPage({ since, before }) {
      const end = before ? messages.findIndex(({ id }) => id === before) : messages.length;
      const start = since ? Number(since) : Math.max(0, end - PAGE_SIZE);
      return {
        messages: messages.slice(start, end),
        removedIds: [],
        cursor: String(messages.length),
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
      return message;
    },
  };
}
