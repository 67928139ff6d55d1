import { z } from 'zod';

import { hasErrorCode } from '@/services/api/errors';

export const unsentMessageSchema = z.object({
  /** The same on every attempt, so that the server stores the message once. */
  id: z.string(),
  text: z.string(),
  writtenAt: z.iso.datetime(),
  /** `refused`: the server rejects this text. `banned`: it rejects any text from this user. */
  status: z.enum(['queued', 'failed', 'refused', 'banned']),
});

export type UnsentMessage = z.infer<typeof unsentMessageSchema>;

/** Unless only its text is at fault, the messages queued behind it fail too, so none overtakes it. */
export function markSendFailed(
  outbox: UnsentMessage[],
  messageId: string,
  error: unknown,
): UnsentMessage[] {
  // A poll has returned the message meanwhile, so only the response was lost.
  if (!outbox.some(({ id }) => id === messageId)) return outbox;

  if (hasErrorCode(error, 'message_blocked') || hasErrorCode(error, 'invalid_message')) {
    return outbox.map((message) =>
      message.id === messageId ? { ...message, status: 'refused' } : message,
    );
  }
  const status = hasErrorCode(error, 'user_banned') ? 'banned' : 'failed';
  return outbox.map((message) => (message.status === 'queued' ? { ...message, status } : message));
}

export function requeueFailedMessages(outbox: UnsentMessage[]): UnsentMessage[] {
  return outbox.map((message) =>
    message.status === 'refused' ? message : { ...message, status: 'queued' },
  );
}
