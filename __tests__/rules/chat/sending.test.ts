import { delay } from 'es-toolkit';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { ApiError, NetworkError } from '@/services/api/errors';

import { createChatPhone, describeRows, sendMessages } from '../../support/chatSteps';

beforeEach(() => {
  jest.useFakeTimers();
});

async function createSendingPhone() {
  const phone = await createChatPhone(createFakeServices());
  const { chat } = phone.services.server;
  const createChatMessage = jest.spyOn(phone.client, 'createChatMessage');

  return {
    ...phone,
    getStoredTexts: () => chat.getPage({}).messages.map(({ text }) => text),
    /** The next request fails after a second. With `isStored`, only its response is lost. */
    failNextSend(error: Error, { isStored = false } = {}) {
      createChatMessage.mockImplementationOnce(async (message) => {
        if (isStored) chat.addMessage(phone.room.user, message);
        await delay(1000);
        throw error;
      });
    },
  };
}

test('a message shows, and the draft clears, before the server answers', async () => {
  const { room, failNextSend } = await createSendingPhone();
  failNextSend(new NetworkError());

  await sendMessages(room, ' Hello\n');

  expect(describeRows(room)).toEqual(['Hello (queued)']);
  expect(room.composer.getState().draft).toBe('');
});

test('a double tap sends the draft once', async () => {
  const { room, getStoredTexts } = await createSendingPhone();
  await room.composer.setDraft('Hello');

  await Promise.all([room.composer.sendDraft(), room.composer.sendDraft()]);
  await jest.runAllTimersAsync();

  expect(getStoredTexts()).toEqual(['Hello']);
});

test('after a 429, messages wait for Retry-After and keep their order', async () => {
  const { room, failNextSend, getStoredTexts } = await createSendingPhone();
  failNextSend(new ApiError(429, 'rate_limited', 5));

  await sendMessages(room, 'One', 'Two', 'Three');
  await jest.advanceTimersByTimeAsync(5999);
  expect(getStoredTexts()).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);

  expect(getStoredTexts()).toEqual(['One', 'Two', 'Three']);
});

test.each([
  [new NetworkError('offline'), ['One (failed)', 'Two (failed)']],
  [new ApiError(500, 'internal_error'), ['One (failed)', 'Two (failed)']],
  [new ApiError(403, 'user_banned'), ['One (banned)', 'Two (banned)']],
  [new ApiError(400, 'message_blocked'), ['Two', 'One (refused)']],
])('when the first of two sends fails with %s, the rows are %j', async (error, expected) => {
  const { room, failNextSend } = await createSendingPhone();
  failNextSend(error);

  await sendMessages(room, 'One', 'Two');
  await jest.runAllTimersAsync();

  expect(describeRows(room)).toEqual(expected);
});

test('a retry sends the failed messages in order and skips a refused one', async () => {
  const { room, failNextSend, getStoredTexts } = await createSendingPhone();
  failNextSend(new ApiError(400, 'message_blocked'));
  failNextSend(new NetworkError());
  await sendMessages(room, 'Refused', 'One', 'Two');
  await jest.runAllTimersAsync();

  await room.sender.retryFailedMessages();
  await jest.runAllTimersAsync();

  expect(getStoredTexts()).toEqual(['One', 'Two']);
});

test('a retry after a lost response does not duplicate the message', async () => {
  const { room, failNextSend, getStoredTexts } = await createSendingPhone();
  failNextSend(new NetworkError(), { isStored: true });
  await sendMessages(room, 'Hello');
  await jest.runAllTimersAsync();

  await room.sender.retryFailedMessages();
  await jest.runAllTimersAsync();

  expect(getStoredTexts()).toEqual(['Hello']);
  expect(describeRows(room)).toEqual(['Hello']);
});

test('a poll clears from the outbox a message whose response was lost', async () => {
  const { room, failNextSend } = await createSendingPhone();
  failNextSend(new NetworkError(), { isStored: true });
  await sendMessages(room, 'Hello');
  await jest.runAllTimersAsync();

  room.feed.startPolling();
  await jest.advanceTimersByTimeAsync(0);

  expect(room.account.getState().outbox).toEqual([]);
  expect(describeRows(room)).toEqual(['Hello']);
});

test('editing an unsent message keeps the text that is already in the draft', async () => {
  const { room, failNextSend } = await createSendingPhone();
  failNextSend(new ApiError(400, 'message_blocked'));
  await sendMessages(room, 'Refused');
  await jest.runAllTimersAsync();
  await room.composer.setDraft('Typed since');

  await room.composer.editMessage(room.account.getState().outbox[0]);

  expect(room.composer.getState().draft).toBe('Refused\nTyped since');
  expect(describeRows(room)).toEqual([]);
});

test('the text returns to the draft when the outbox cannot be written', async () => {
  const { services, room } = await createSendingPhone();
  await room.composer.setDraft('Hello');
  services.storage.isFull = true;

  await expect(room.composer.sendDraft()).rejects.toThrow('full');

  expect(room.composer.getState().draft).toBe('Hello');
});
