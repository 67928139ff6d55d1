import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { ApiError } from '@/services/api/errors';

import { setAppState } from '../support/appState';
import { buildAccount } from '../support/builders';
import { postOtherUserMessage } from '../support/chatSteps';
import { advanceTime, pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

const ACCOUNT = buildAccount();

async function renderChat(...incomingTexts: string[]) {
  const services = createFakeServices();
  for (const text of incomingTexts) postOtherUserMessage(services, text);
  await renderApp({ services, url: '/chat', isPremium: true, account: ACCOUNT });
  await advanceTime();
  return services;
}

async function sendFirstMessage(text: string) {
  await typeText('Write a message', text);
  await pressButton('Send');
  await pressButton('Accept and send');
}

function getMessageList() {
  return screen.UNSAFE_getAllByType(FlatList).at(-1);
}

async function scrollListTo(offset: number) {
  fireEvent.scroll(getMessageList(), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 10_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime();
}

test('signing in from the chat returns to it', async () => {
  await renderApp({ url: '/chat', isPremium: true });

  await pressButton('Sign in');
  await typeText('E-mail', ACCOUNT.email);
  await typeText('Password', ACCOUNT.password);
  await pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeVisible();
});

test('a message that staff remove leaves the screen at the next poll', async () => {
  const { server } = await renderChat('Offer', 'Question');

  server.chat.removeMessage(server.chat.getPage({}).messages[0].id);
  await advanceTime(3000);

  expect(screen.queryByText('Offer')).toBeNull();
  expect(screen.getByText('Question')).toBeVisible();
});

test('closing the rules sends nothing and keeps the draft', async () => {
  const { server } = await renderChat();
  await typeText('Write a message', 'Hello');

  await pressButton('Send');
  await pressButton('Close');

  expect(server.chat.getPage({}).messages).toEqual([]);
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Hello');
});

test('the rules are accepted once', async () => {
  const { server } = await renderChat();
  await sendFirstMessage('One');

  await typeText('Write a message', 'Two');
  await pressButton('Send');

  expect(server.chat.getPage({}).messages).toMatchObject([{ text: 'One' }, { text: 'Two' }]);
});

test('the composer counts characters near the limit', async () => {
  await renderChat();

  await typeText('Write a message', '🍂'.repeat(480));

  expect(screen.getByText('20 characters left')).toBeVisible();
});

test('sending lowers the height limit of the composer', async () => {
  await renderChat();
  const getMaxHeight = () =>
    StyleSheet.flatten(screen.getByLabelText('Write a message').props.style).maxHeight;
  await typeText('Write a message', 'One\nTwo\nThree');
  const draftMaxHeight = getMaxHeight();

  await pressButton('Send');
  await pressButton('Accept and send');

  expect(getMaxHeight()).toBeLessThan(draftMaxHeight);
});

test('a draft past the limit cannot be sent', async () => {
  await renderChat();

  await typeText('Write a message', 'a'.repeat(501));

  expect(screen.getByText('1 character too many')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('going offline says so and keeps the draft', async () => {
  const { network } = await renderChat();
  await typeText('Write a message', 'Hello');

  network.setOnline(false);
  await advanceTime();

  expect(screen.getByText('Chat unavailable offline')).toBeVisible();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Hello');
});

test('Retry sends a message that failed', async () => {
  const { network, server } = await renderChat();
  await act(async () => network.setOnline(false));
  await sendFirstMessage('Hello');
  await act(async () => network.setOnline(true));

  await pressButton('Not sent · Retry');

  expect(server.chat.getPage({}).messages).toMatchObject([{ text: 'Hello' }]);
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test('Edit returns a filtered message to the composer', async () => {
  const { server } = await renderChat();
  server.chat.addMessage = () => {
    throw new ApiError(400, 'message_blocked');
  };
  await sendFirstMessage('For sale');

  await pressButton('Not sent: this text isn’t allowed · Edit');

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('For sale');
});

test('a 401 returns to the sign-in prompt with a notice', async () => {
  const { server } = await renderChat();

  server.accountsByToken.clear();
  await advanceTime(3000);

  expect(screen.getByText('Your session has ended')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('reporting hides the message and tells the server', async () => {
  const { server } = await renderChat('Offer');

  await pressButton('Offer');
  await pressButton(/Report message/);

  expect(screen.queryByText('Offer')).toBeNull();
  expect(server.chat.reportedIds.size).toBe(1);
});

test('a block is undone in Settings', async () => {
  const services = await renderChat('Offer');
  await pressButton('Offer');
  await pressButton(/Block maduro_fan/);
  await restartApp(services, '/settings');

  await pressButton('Blocked users');
  await pressButton('Unblock maduro_fan');

  expect(screen.getByRole('heading', { name: 'Nobody is blocked' })).toBeVisible();
});

test('a reader who has scrolled up is offered the new messages', async () => {
  const services = await renderChat(...range(100).map(String));
  await scrollListTo(5000);

  postOtherUserMessage(services, 'One');
  postOtherUserMessage(services, 'Two');
  await advanceTime(3000);

  expect(screen.getByRole('button', { name: '2 new messages' })).toBeVisible();
});

test('reaching the oldest message requests the preceding page', async () => {
  const { server } = await renderChat(...range(130).map(String));
  const expected = { before: server.chat.getPage({}).messages[0].id };
  const getPage = jest.spyOn(server.chat, 'getPage');

  fireEvent(getMessageList(), 'endReached');
  await advanceTime();

  expect(getPage).toHaveBeenCalledWith(expected);
});

test.each([
  ['the app is in the background', () => setAppState('background')],
  ['another screen covers the chat', () => act(async () => router.push('/privacy'))],
  ['the user has left the chat', () => pressButton('Back')],
])('nothing is polled while %s', async (_, leaveChat) => {
  const { server } = await renderChat();
  const getPage = jest.spyOn(server.chat, 'getPage');

  await leaveChat();
  await advanceTime(30_000);

  expect(getPage).not.toHaveBeenCalled();
});

test('returning to the foreground polls at once', async () => {
  const services = await renderChat();
  await setAppState('background');
  postOtherUserMessage(services, 'Missed');

  await setAppState('active');
  await advanceTime();

  expect(screen.getByText('Missed')).toBeVisible();
});
