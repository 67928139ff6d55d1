import { createFakeServices } from '@/dev/fakes/fakeServices';
import { ApiError } from '@/services/api/errors';

import {
  createChatPhone,
  describeRows,
  openRoom,
  OTHER_USER,
  postOtherUserMessage,
} from '../../support/chatSteps';
import { launchStores } from '../../support/seedStores';

beforeEach(() => {
  jest.useFakeTimers();
});

async function enterRoomWithOffer() {
  const phone = await createChatPhone(createFakeServices());
  const offer = postOtherUserMessage(phone.services, 'Offer');
  postOtherUserMessage(phone.services, 'Question');
  phone.room.feed.startPolling();
  await jest.advanceTimersByTimeAsync(0);
  return { ...phone, offer };
}

test('a reported message stays hidden after a restart', async () => {
  const { services, room, offer } = await enterRoomWithOffer();
  await room.reporter.reportMessage(offer.id);

  const reopenedRoom = openRoom(services, await launchStores(services));
  reopenedRoom.feed.startPolling();
  await jest.advanceTimersByTimeAsync(0);

  expect(describeRows(reopenedRoom)).toEqual(['Question']);
});

test('a report made offline reaches the server after reconnecting', async () => {
  const { services, room, offer } = await enterRoomWithOffer();
  services.network.setOnline(false);
  await room.reporter.reportMessage(offer.id);
  await jest.advanceTimersByTimeAsync(0);

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect([...services.server.chat.reportedIds]).toEqual([offer.id]);
});

test('a report of a message that the server lacks is not repeated', async () => {
  const { client, room, offer } = await enterRoomWithOffer();
  const reportChatMessage = jest
    .spyOn(client, 'reportChatMessage')
    .mockRejectedValue(new ApiError(404, 'not_found'));

  await room.reporter.reportMessage(offer.id);
  await jest.advanceTimersByTimeAsync(9000);

  expect(reportChatMessage).toHaveBeenCalledTimes(1);
});

test('blocking hides the earlier and later messages of that user', async () => {
  const { services, room } = await enterRoomWithOffer();

  await room.account.blockUser(OTHER_USER);
  postOtherUserMessage(services, 'Later');
  await jest.advanceTimersByTimeAsync(3000);

  expect(describeRows(room)).toEqual([]);
});

test('unblocking shows the messages again', async () => {
  const { room } = await enterRoomWithOffer();
  await room.account.blockUser(OTHER_USER);

  await room.account.unblockUser(OTHER_USER.id);

  expect(describeRows(room)).toEqual(['Offer', 'Question']);
});
