import { randomUUID } from 'node:crypto';

import type { FakeServices } from '@/dev/fakes/fakeServices';
import { listChatRows } from '@/services/chat/chatRows';
import type { Services } from '@/services/services';
import { createChatRoom, type ChatRoom } from '@/stores/chat/chatRoom';
import type { Stores } from '@/stores/stores';

import { buildAccount } from './builders';
import { seedStores } from './seedStores';

export const OTHER_USER = { id: 'other-user', email: 'anna@example.com', nickname: 'maduro_fan' };

/** The room that the chat screen would create for the current session. It does not poll yet. */
export function openRoom(services: Services, stores: Stores) {
  return createChatRoom(services, stores.session.getState().session, stores.chatPreferences);
}

export async function createChatPhone(services: FakeServices) {
  const account = buildAccount();
  const stores = await seedStores(services, { account });
  const { client } = stores.session.getState().session;
  return { services, stores, account, client, room: openRoom(services, stores) };
}

export function postOtherUserMessage({ server }: FakeServices, text: string) {
  return server.chat.addMessage(OTHER_USER, { id: randomUUID(), text });
}

/** Types and sends each text without waiting in between. */
export async function sendMessages({ composer }: ChatRoom, ...texts: string[]) {
  await Promise.all(texts.flatMap((text) => [composer.setDraft(text), composer.sendDraft()]));
}

export function getRows({ feed, account, user }: ChatRoom) {
  return listChatRows(feed.getState().timeline, account.getState(), user);
}

/** Each row's text, followed by its status unless that is `sent`: "Hello (failed)". */
export function describeRows(room: ChatRoom) {
  return getRows(room).map(({ text, status }) =>
    status === 'sent' ? text : `${text} (${status})`,
  );
}
