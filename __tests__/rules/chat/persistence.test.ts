import { noop } from 'es-toolkit';

import { createFakeServices } from '@/dev/fakes/fakeServices';

import { buildAccount } from '../../support/builders';
import { createChatPhone, describeRows, openRoom, sendMessages } from '../../support/chatSteps';
import { launchStores } from '../../support/seedStores';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Has a message whose request never ends, and a draft. */
async function createPhoneWithUnsentText() {
  const phone = await createChatPhone(createFakeServices());
  jest.spyOn(phone.client, 'createChatMessage').mockReturnValueOnce(new Promise(noop));
  await sendMessages(phone.room, 'Unsent');
  await phone.room.composer.setDraft('Draft');
  return phone;
}

test('the draft and an unsent message survive leaving the screen', async () => {
  const { services, stores } = await createPhoneWithUnsentText();

  const room = openRoom(services, stores);

  expect(room.composer.getState().draft).toBe('Draft');
  expect(describeRows(room)).toEqual(['Unsent (queued)']);
});

test('a message that was queued when the process ended is sent after a restart', async () => {
  const { services } = await createPhoneWithUnsentText();
  const room = openRoom(services, await launchStores(services));

  room.feed.startPolling();
  await jest.advanceTimersByTimeAsync(0);

  expect(describeRows(room)).toEqual(['Unsent']);
});

test('the draft and a message that met a 401 are there after signing in again', async () => {
  const { services, stores, account, room } = await createChatPhone(createFakeServices());
  services.server.accountsByToken.clear();
  await sendMessages(room, 'Unsent');
  await room.composer.setDraft('Draft');
  await jest.advanceTimersByTimeAsync(0);

  await stores.session.signIn(account);

  const reopenedRoom = openRoom(services, stores);
  expect(reopenedRoom.composer.getState().draft).toBe('Draft');
  expect(describeRows(reopenedRoom)).toEqual(['Unsent (failed)']);
});

test('the next account on the phone neither sees nor sends the unsent text', async () => {
  const { services, stores } = await createPhoneWithUnsentText();
  await stores.session.signOut();
  await stores.session.signUp(buildAccount());

  const room = openRoom(services, stores);
  room.feed.startPolling();
  await jest.advanceTimersByTimeAsync(6000);

  expect(room.composer.getState().draft).toBe('');
  expect(describeRows(room)).toEqual([]);
});

test('removing the account erases its text from the phone', async () => {
  const { services, stores, room } = await createPhoneWithUnsentText();

  await stores.chatPreferences.removeAccount(room.user.id);

  expect(services.storage.values.get('chatPreferences')).not.toMatch(/Unsent|Draft/);
});
