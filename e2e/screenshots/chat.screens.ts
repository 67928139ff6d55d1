import { expect, type Page } from '@playwright/test';
import { subMinutes } from 'date-fns';
import { noop, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { buildAccount } from '@/__tests__/support/builders';
import { createFakeChat } from '@/dev/fakes/fakeChat';

import { stubApiError } from '../support/apiStubs';
import { test } from '../support/appPreview';

const MESSAGES_URL = '**/chat/messages*';

/** Gives the page a room of its own to read, since scenarios share the server. Sends stay real. */
async function stubRoom(page: Page) {
  const chat = createFakeChat();
  await page.route(MESSAGES_URL, (route, request) => {
    if (request.method() !== 'GET') return route.fallback();
    return route.fulfill({
      json: chat.getPage(Object.fromEntries(new URL(request.url()).searchParams)),
    });
  });

  return function postMessage(nickname: string, text: string, ageMinutes = 0) {
    const message = chat.addMessage(
      { id: nickname, nickname, email: '' },
      { id: randomUUID(), text },
    );
    message.sentAt = subMinutes(new Date(), ageMinutes).toISOString();
  };
}

function openChat(app) {
  return app.openApp('/chat', { isPremium: true, account: buildAccount() });
}

async function sendMessage(app, text: string) {
  await app.typeText('Write a message', text);
  await app.pressButton('Send');
}

async function scrollUpTo(page: Page, text: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('conversation', async ({ app, page }) => {
  const postMessage = await stubRoom(page);
  postMessage('maduro_fan', 'How long do you rest a new box before the first one?', 3);
  postMessage('lancero38', 'A month at 65%. Cubans get three if I can wait that long.', 1);
  await openChat(app);
  await sendMessage(app, 'Same here. My D4s only opened up after a year.');
  await app.captureScreen('chat/rules');
  await app.pressButton('Accept and send');
  await app.captureScreen('chat/conversation');
  await stubApiError(page, 'POST /chat/messages', 503, 'unavailable');
  await sendMessage(app, 'Aged rum, no ice.');
  await app.captureScreen('chat/not-sent');
  await app.pressButton('Aged rum, no ice.');
  await app.captureScreen('chat/unsent-menu');
  await app.pressButton('Close');
  await stubApiError(page, 'POST /chat/messages', 400, 'message_blocked');
  await sendMessage(app, 'Two boxes for sale');
  await page.getByText(/isn’t allowed/).waitFor();
  await stubApiError(page, 'POST /chat/messages', 403, 'user_banned');
  await app.pressButton(/Retry/);
  await app.captureScreen('chat/refused-and-banned');
  await page.route(MESSAGES_URL, (route) => route.abort());
  await app.typeText('Write a message', 'Cedar, cocoa and a little pepper. '.repeat(15));
  await page.getByText('Chat unavailable offline').waitFor();
  await app.captureScreen('chat/offline-with-long-draft');
});

test('a notice leaves the composer in the space above a keyboard', async ({ app, page }) => {
  const postMessage = await stubRoom(page);
  postMessage('maduro_fan', 'Good evening');
  await openChat(app);
  await page.getByText('Good evening').waitFor();
  await page.route(MESSAGES_URL, (route) => route.abort());
  await app.typeText('Write a message', 'Cedar, cocoa and a little pepper. '.repeat(14));
  await page.getByText('Chat unavailable offline').waitFor();

  await page.setViewportSize({ width: 320, height: 310 });

  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
});

test('states without messages', async ({ app, page }) => {
  await page.route(MESSAGES_URL, noop);
  await openChat(app);
  await app.captureScreen('chat/loading');
  await page.route(MESSAGES_URL, (route) => route.abort());
  await page.reload();
  await page.getByText('Chat unavailable offline').waitFor();
  await app.captureScreen('chat/offline');
  await stubRoom(page);
  await page.reload();
  await page.getByText('No messages yet').waitFor();
  await app.captureScreen('chat/empty');
  await stubApiError(page, 'GET /chat/messages', 503, 'unavailable');
  await page.getByText('The chat isn’t responding').waitFor();
  await app.captureScreen('chat/server-error');
  await stubApiError(page, 'GET /chat/messages', 401, 'unauthorized');
  await page.getByText('Your session has ended', { exact: true }).waitFor();
  await app.captureScreen('chat/signed-out');
});

test('reading older messages', async ({ app, page }) => {
  const postMessage = await stubRoom(page);
  for (const index of range(130)) postMessage('lancero38', `Message ${index}`, (130 - index) * 30);
  await openChat(app);
  await expect(page.getByText('Message 129')).toBeInViewport({ timeout: 30_000 });
  postMessage('maduro_fan', 'A long message. '.repeat(30));
  await expect(page.getByText(/A long message/)).toBeInViewport({ ratio: 1, timeout: 30_000 });

  await scrollUpTo(page, 'Message 25');
  postMessage('maduro_fan', 'What did you pair them with?');
  await page.getByText('1 new message').waitFor();
  await expect(page.getByText('Message 25')).toBeInViewport();
  await app.captureScreen('chat/new-messages');
  await app.pressButton('1 new message');
  await expect(page.getByText('What did you pair them with?')).toBeInViewport();
});

test('waiting for the rate limit, and older messages that fail to load', async ({ app, page }) => {
  const postMessage = await stubRoom(page);
  for (const index of range(100)) postMessage('lancero38', `Message ${index}`);
  await page.route(/before=/, (route) => route.abort());
  await stubApiError(page, 'POST /chat/messages', 429, 'rate_limited');
  await openChat(app);
  await page.getByText('Message 99').waitFor();
  await scrollUpTo(page, 'Couldn’t load more');
  await app.scrollToText('Couldn’t load more');
  await app.captureScreen('chat/history-failed');
  await sendMessage(app, 'Aged rum, no ice.');
  await app.pressButton('Accept and send');
  await expect(page.getByText('sending…')).toBeInViewport();
  await app.captureScreen('chat/sending');
});

test('blocking', async ({ app, page }) => {
  const postMessage = await stubRoom(page);
  postMessage('box_dealer', 'Two boxes for sale');
  await openChat(app);
  await app.pressButton('Two boxes for sale');
  await app.captureScreen('chat/message-menu');
  await app.pressButton(/Block box_dealer/);
  await page.getByText('You blocked box_dealer.').waitFor();
  await app.captureScreen('chat/user-blocked');
  await app.openApp('/blocked-users');
  await app.captureScreen('chat/blocked-users');
  await app.pressButton('Unblock box_dealer');
  await app.captureScreen('chat/blocked-users-empty');
});
