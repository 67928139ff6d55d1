import { createFakeServices } from '@/dev/fakes/fakeServices';
import { runStaffCommand } from '@/dev/scripts/server';
import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';
import { createApiClient } from '@/services/api/apiClient';
import type { ChatRoom } from '@/stores/chat/chatRoom';

import { createChatPhone, describeRows, getRows, sendMessages } from '../support/chatSteps';

let backend: TestBackend;
let anna: ChatRoom;
let marco: ChatRoom;
let stopFunctions: (() => void)[];

async function createRoom() {
  const services = { ...createFakeServices(), api: createApiClient(backend.server.url) };
  return (await createChatPhone(services)).room;
}

/** Resolves at the first change to `store` after which `condition` holds. */
function waitUntil(store: ChatRoom['feed' | 'account'], condition: () => boolean) {
  return new Promise<void>((resolve) => {
    if (condition()) resolve();
    store.subscribe(() => condition() && resolve());
  });
}

function waitForRowCount(room: ChatRoom, rowCount: number) {
  return waitUntil(room.feed, () => getRows(room).length === rowCount);
}

function runChatCommand(...args: string[]) {
  return runStaffCommand(backend.databaseUrl, ['chat', ...args]);
}

// A server has one room, so each test starts its own.
beforeEach(async () => {
  backend = await startTestBackend();
  [anna, marco] = await Promise.all([createRoom(), createRoom()]);
  stopFunctions = [anna, marco].map((room) => room.feed.startPolling());
});

afterEach(() => {
  for (const stopPolling of stopFunctions) stopPolling();
  return backend.stop();
});

test('two users see the same conversation', async () => {
  const expected = [
    { nickname: anna.user.nickname, text: 'How long do you rest a new box?', status: 'sent' },
    { nickname: marco.user.nickname, text: 'A month at 65%.', status: 'sent' },
  ];

  await sendMessages(anna, 'How long do you rest a new box?');
  await waitForRowCount(marco, 1);
  await sendMessages(marco, 'A month at 65%.');
  await waitForRowCount(anna, 2);
  await waitUntil(marco.account, () => marco.account.getState().outbox.length === 0);

  expect(getRows(anna)).toMatchObject(expected);
  expect(getRows(marco)).toMatchObject(expected);
});

test('messages sent faster than the rate limit all arrive, in order', async () => {
  await sendMessages(anna, 'One', 'Two', 'Three');
  await waitForRowCount(marco, 3);

  expect(describeRows(marco)).toEqual(['One', 'Two', 'Three']);
});

test('the longest message that the composer allows arrives intact', async () => {
  const expected = '🍂'.repeat(500);

  await sendMessages(anna, expected);
  await waitForRowCount(marco, 1);

  expect(describeRows(marco)).toEqual([expected]);
});

test('a report reaches staff', async () => {
  await sendMessages(anna, 'Two boxes for sale');
  await waitForRowCount(marco, 1);

  await marco.reporter.reportMessage(getRows(marco)[0].id);
  await waitUntil(marco.account, () => marco.account.getState().pendingReportIds.length === 0);

  expect(await runChatCommand('list-reports')).toContain('"Two boxes for sale"');
});

test('a message that staff remove disappears for its author and its reader', async () => {
  await sendMessages(anna, 'Two boxes for sale', 'Good evening');
  await waitForRowCount(marco, 2);

  await runChatCommand('remove-message', getRows(marco)[0].id);
  await Promise.all([waitForRowCount(anna, 1), waitForRowCount(marco, 1)]);

  expect(describeRows(anna)).toEqual(['Good evening']);
  expect(describeRows(marco)).toEqual(['Good evening']);
});

test('a banned user cannot post and can still read', async () => {
  await runChatCommand('ban-user', anna.user.id);

  await sendMessages(anna, 'Two boxes for sale');
  await waitUntil(anna.account, () => getRows(anna)[0].status !== 'queued');
  await sendMessages(marco, 'Good evening');
  await waitForRowCount(anna, 2);

  expect(describeRows(anna)).toEqual(['Good evening', 'Two boxes for sale (banned)']);
});
