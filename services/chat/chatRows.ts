import { differenceInCalendarDays, format, isSameDay } from 'date-fns';
import { takeRightWhile, uniqBy } from 'es-toolkit';

import type { ChatMessage, User } from '@/services/api/schema.gen';
import type { Formatter } from '@/services/locale/formatter';
import { toCalendarDate } from '@/services/units/calendarDate';

import type { UnsentMessage } from './outbox';
import type { Timeline } from './timeline';

export interface ChatRow extends ChatMessage {
  status: 'sent' | UnsentMessage['status'];
  isOwn: boolean;
  isFirstOfDay: boolean;
}

interface LocalChatState {
  outbox: UnsentMessage[];
  hiddenMessageIds: string[];
  blockedUsers: { id: string }[];
}

/** The messages that `user` sees, oldest first, with the unsent ones at the end. */
export function listChatRows(timeline: Timeline, local: LocalChatState, user: User): ChatRow[] {
  const sentMessages = [...timeline.messages, ...timeline.acknowledgedMessages].map((message) => ({
    ...message,
    status: 'sent' as const,
  }));
  const unsentMessages = local.outbox.map(({ writtenAt, ...message }) => ({
    ...message,
    userId: user.id,
    nickname: user.nickname,
    sentAt: writtenAt,
  }));
  const excludedIds = new Set([...timeline.removedIds, ...local.hiddenMessageIds]);
  const blockedUserIds = new Set(local.blockedUsers.map(({ id }) => id));
  const messages = uniqBy([...sentMessages, ...unsentMessages], ({ id }) => id).filter(
    ({ id, userId }) => !excludedIds.has(id) && !blockedUserIds.has(userId),
  );

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      ...message,
      isOwn: message.userId === user.id,
      isFirstOfDay: !previous || !isSameDay(previous.sentAt, message.sentAt),
    };
  });
}

/** Counts the messages from other users that have arrived after `readRows`. */
export function countUnreadRows(rows: ChatRow[], readRows: ChatRow[]): number {
  const readIds = new Set(readRows.map(({ id }) => id));
  const incomingRows = rows.filter((row) => !row.isOwn);
  return takeRightWhile(incomingRows, ({ id }) => !readIds.has(id)).length;
}

export function formatMessageDay(sentAt: string, now: Date, formatter: Formatter): string {
  const dayCount = differenceInCalendarDays(now, sentAt);
  if (dayCount === 0) return formatter.t('chat.today');
  if (dayCount === 1) return formatter.t('chat.yesterday');
  return formatter.formatLongDate(toCalendarDate(new Date(sentAt)));
}

export function formatMessageTime(sentAt: string, formatter: Formatter): string {
  return format(sentAt, 'p', { locale: formatter.dateLocale });
}
