const POLL_INTERVAL_MS = 3000;
const MAX_BACKOFF_MS = 30_000;

export type PollOutcome = 'upToDate' | 'hasMore' | 'failed';

interface Poller {
  /** Polls at once, then at intervals. */
  startPolling: () => void;
  stopPolling: () => void;
  /** Skips the current wait. Does nothing while stopped or during a poll. */
  pollNow: () => void;
}

/** Each interval starts when a poll ends, so polls never overlap. `poll` must not reject. */
export function createPoller(poll: () => Promise<PollOutcome>): Poller {
  let isStarted = false;
  let isPollPending = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextPoll(outcome: PollOutcome): void {
    isPollPending = false;
    failureCount = outcome === 'failed' ? failureCount + 1 : 0;
    const intervalMs = Math.min(POLL_INTERVAL_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    if (isStarted) timer = setTimeout(pollNow, outcome === 'hasMore' ? 0 : intervalMs);
  }

  function pollNow(): void {
    if (!isStarted || isPollPending) return;
    clearTimeout(timer);
    isPollPending = true;
    void poll().then(scheduleNextPoll);
  }

  return {
    pollNow,
    startPolling() {
      isStarted = true;
      pollNow();
    },
    stopPolling() {
      isStarted = false;
      clearTimeout(timer);
    },
  };
}
