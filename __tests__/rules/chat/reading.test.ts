import { delay, range } from 'es-toolkit';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { ApiError } from '@/services/api/errors';

import {
  createChatPhone,
  describeRows,
  postOtherUserMessage,
  sendMessages,
} from '../../support/chatSteps';

beforeEach(() => {
  jest.useFakeTimers();
});

/** A polling room whose server holds the messages "0", "1", and so on. */
async function enterRoom(messageCount: number) {
  const phone = await createChatPhone(createFakeServices());
  const messages = range(messageCount).map((index) =>
    postOtherUserMessage(phone.services, String(index)),
  );
  phone.room.feed.startPolling();
  await jest.advanceTimersByTimeAsync(0);
  return { ...phone, messages };
}

test('each new message is appended once', async () => {
  const { services, room } = await enterRoom(2);

  postOtherUserMessage(services, 'New');
  await jest.advanceTimersByTimeAsync(9000);

  expect(describeRows(room)).toEqual(['0', '1', 'New']);
});

test('a backlog of several pages arrives within one interval', async () => {
  const { services, room } = await enterRoom(0);
  const expected = range(250).map(String);

  for (const text of expected) postOtherUserMessage(services, text);
  await jest.advanceTimersByTimeAsync(4000);

  expect(describeRows(room)).toEqual(expected);
});

test('a removed message disappears at the next poll', async () => {
  const { services, room, messages } = await enterRoom(3);

  services.server.chat.removeMessage(messages[1].id);
  await jest.advanceTimersByTimeAsync(3000);

  expect(describeRows(room)).toEqual(['0', '2']);
});

test('a sent message takes its position in the order of the server', async () => {
  const { services, room } = await enterRoom(0);
  postOtherUserMessage(services, 'Earlier');

  await sendMessages(room, 'Mine');
  await jest.advanceTimersByTimeAsync(3000);

  expect(describeRows(room)).toEqual(['Earlier', 'Mine']);
});

test('a message sent while the room loads stays when the first page arrives', async () => {
  const { services, client, room } = await createChatPhone(createFakeServices());
  const firstPage = services.server.chat.getPage({});
  jest.spyOn(client, 'getChatMessages').mockReturnValueOnce(delay(1000).then(() => firstPage));
  room.feed.startPolling();

  await sendMessages(room, 'Mine');
  await jest.advanceTimersByTimeAsync(1000);

  expect(describeRows(room)).toEqual(['Mine']);
});

test('the latest page of a restored server replaces the messages', async () => {
  const { client, room, messages } = await enterRoom(3);
  jest
    .spyOn(client, 'getChatMessages')
    .mockResolvedValueOnce({ messages: messages.slice(0, 2), removedIds: [], cursor: '2' });

  await jest.advanceTimersByTimeAsync(3000);

  expect(describeRows(room)).toEqual(['0', '1']);
});

test('going offline shows at once and keeps the messages', async () => {
  const { services, room } = await enterRoom(1);

  services.network.setOnline(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(room.feed.getState().connection).toBe('offline');
  expect(describeRows(room)).toEqual(['0']);
});

test('reconnecting polls without waiting for the backoff', async () => {
  const { services, room } = await enterRoom(0);
  services.network.setOnline(false);
  postOtherUserMessage(services, 'Missed');
  await jest.advanceTimersByTimeAsync(20_000);

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(describeRows(room)).toEqual(['Missed']);
});

test('an error response is a server error, not offline', async () => {
  const { client, room } = await enterRoom(0);
  jest.spyOn(client, 'getChatMessages').mockRejectedValue(new ApiError(503, 'unavailable'));

  await jest.advanceTimersByTimeAsync(3000);

  expect(room.feed.getState().connection).toBe('serverError');
});

test('older pages load until the first message', async () => {
  const { room } = await enterRoom(230);

  await room.feed.loadOlderMessages();
  await room.feed.loadOlderMessages();

  expect(describeRows(room)).toEqual(range(230).map(String));
  expect(room.feed.getState().history).toBe('complete');
});

test('one older page is requested at a time', async () => {
  const { client, room } = await enterRoom(230);
  const getChatMessages = jest.spyOn(client, 'getChatMessages');

  await Promise.all([room.feed.loadOlderMessages(), room.feed.loadOlderMessages()]);

  expect(getChatMessages).toHaveBeenCalledTimes(1);
});

test('an older page that failed can be requested again', async () => {
  const { client, room } = await enterRoom(130);
  jest.spyOn(client, 'getChatMessages').mockRejectedValueOnce(new ApiError(503, 'unavailable'));
  await room.feed.loadOlderMessages();
  expect(room.feed.getState().history).toBe('failed');

  await room.feed.loadOlderMessages();

  expect(describeRows(room)).toHaveLength(130);
});

test('a slow older page does not bring back a message removed meanwhile', async () => {
  const { services, client, room, messages } = await enterRoom(102);
  const olderPage = services.server.chat.getPage({ before: messages[2].id });
  jest.spyOn(client, 'getChatMessages').mockReturnValueOnce(delay(5000).then(() => olderPage));

  void room.feed.loadOlderMessages();
  services.server.chat.removeMessage(messages[0].id);
  await jest.advanceTimersByTimeAsync(5000);

  expect(describeRows(room)[0]).toBe('1');
});
