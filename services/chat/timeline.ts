import { intersectionBy } from 'es-toolkit';

import type { ChatMessage, ChatPage } from '@/services/api/schema.gen';

const PAGE_SIZE = 100;

/** What the server has said about the room since the screen opened. */
export interface Timeline {
  /** In the server's order, oldest first. */
  messages: ChatMessage[];
  /** Responses to the user's own sends. Their position is unknown until a poll returns them. */
  acknowledgedMessages: ChatMessage[];
  /** Kept because a response that was already in flight may still contain a removed message. */
  removedIds: string[];
}

export const EMPTY_TIMELINE: Timeline = { messages: [], acknowledgedMessages: [], removedIds: [] };

export function isFullPage(page: ChatPage): boolean {
  return page.messages.length + page.removedIds.length >= PAGE_SIZE;
}

/** A poll repeats a message only when a restored server answers with its latest page. */
export function hasRepeatedMessages(timeline: Timeline, page: ChatPage): boolean {
  return intersectionBy(page.messages, timeline.messages, ({ id }) => id).length > 0;
}

export function appendPage(timeline: Timeline, page: ChatPage): Timeline {
  // The same object, so that an empty poll renders nothing.
  if (page.messages.length === 0 && page.removedIds.length === 0) return timeline;
  return {
    ...timeline,
    messages: [...timeline.messages, ...page.messages],
    removedIds: [...timeline.removedIds, ...page.removedIds],
  };
}

export function prependPage(timeline: Timeline, page: ChatPage): Timeline {
  return { ...timeline, messages: [...page.messages, ...timeline.messages] };
}

export function addAcknowledgedMessage(timeline: Timeline, message: ChatMessage): Timeline {
  return { ...timeline, acknowledgedMessages: [...timeline.acknowledgedMessages, message] };
}
