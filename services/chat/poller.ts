const POLL_INTERVAL_MS = 3000;
const MAX_BACKOFF_MS = 30_000;

export type PollOutcome = 'upToDate' | 'hasMore' | 'failed';

interface Poller {
  /** Polls at once, then at intervals. */
  startPolling: () => void;
  stopPolling: () => void;
  /** Skips the current wait, or the backoff if the pending poll fails. Does nothing while stopped. */
  pollNow: () => void;
}

/** Each interval starts when a poll ends, so polls never overlap. `poll` must not reject. */
export function createPoller(poll: () => Promise<PollOutcome>): Poller {
  let isStarted = false;
  let isPollPending = false;
  // The pending poll began before a reconnect or a resume, so its failure is out of date.
  let shouldSkipBackoff = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextPoll(outcome: PollOutcome): void {
    isPollPending = false;
    failureCount = outcome === 'failed' ? failureCount + 1 : 0;
    const intervalMs = Math.min(POLL_INTERVAL_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    const isImmediate = outcome === 'hasMore' || (outcome === 'failed' && shouldSkipBackoff);
    if (isStarted) timer = setTimeout(pollNow, isImmediate ? 0 : intervalMs);
  }

  function pollNow(): void {
    shouldSkipBackoff = isPollPending;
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
