import { delay } from 'es-toolkit';

import { createPoller, type PollOutcome } from '@/services/chat/poller';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

/** Polls have `outcomes` in turn, then are up to date. `startTimes` is in seconds. */
function startPoller({ outcomes = [] as PollOutcome[], durationMs = 0 } = {}) {
  const startTimes: number[] = [];
  const poller = createPoller(async () => {
    startTimes.push(Math.round(Date.now() / 1000));
    if (durationMs > 0) await delay(durationMs);
    return outcomes.shift() ?? 'upToDate';
  });
  poller.startPolling();
  return { poller, startTimes };
}

test('polls at once and then every 3 seconds', async () => {
  const { startTimes } = startPoller();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(startTimes).toEqual([0, 3, 6, 9]);
});

test('starts the interval when a slow poll ends', async () => {
  const { startTimes } = startPoller({ durationMs: 10_000 });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(startTimes).toEqual([0, 13, 26]);
});

test('a restart during a poll starts no second one', async () => {
  const { poller, startTimes } = startPoller({ durationMs: 10_000 });

  poller.stopPolling();
  poller.startPolling();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(startTimes).toEqual([0, 13]);
});

test('doubles the interval after each failure, up to 30 seconds, until a poll succeeds', async () => {
  const { startTimes } = startPoller({ outcomes: Array(5).fill('failed') });

  await jest.advanceTimersByTimeAsync(106_000);

  expect(startTimes).toEqual([0, 6, 18, 42, 72, 102, 105]);
});

test('polls again at once while more changes remain', async () => {
  const { startTimes } = startPoller({ outcomes: ['hasMore', 'hasMore'] });

  await jest.advanceTimersByTimeAsync(4000);

  expect(startTimes).toEqual([0, 0, 0, 3]);
});

test('pollNow replaces the scheduled poll', async () => {
  const { poller, startTimes } = startPoller({ outcomes: ['failed'] });
  await jest.advanceTimersByTimeAsync(1000);

  poller.pollNow();
  await jest.advanceTimersByTimeAsync(7000);

  expect(startTimes).toEqual([0, 1, 4, 7]);
});

test('a poll that began before pollNow and fails is repeated without backoff', async () => {
  const { poller, startTimes } = startPoller({ outcomes: ['failed', 'failed'], durationMs: 1000 });

  poller.pollNow();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(startTimes).toEqual([0, 1]);
});

test.each([
  ['between polls', 0],
  ['during a poll', 2000],
])('polls no more once stopped %s', async (_, durationMs) => {
  const { poller, startTimes } = startPoller({ durationMs });
  await jest.advanceTimersByTimeAsync(1000);

  poller.stopPolling();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(startTimes).toEqual([0]);
});
