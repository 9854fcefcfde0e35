import { CloudError } from '../CloudError';
import type { DriveDependencies } from './DriveDependencies';

export const POLL_INTERVAL_MS = 20_000;
const MAX_POLL_INTERVAL_MS = 300_000;

/** Calls `poll` periodically while the app is in the foreground. Returns the stop function. */
export function startForegroundPolling(
  { appLifecycle, clock }: DriveDependencies,
  poll: () => Promise<void>,
): () => void {
  let isStopped = false;
  let cancelTimer = (): void => {};

  function schedulePoll(delayMs: number): void {
    cancelTimer();
    if (isStopped || !appLifecycle.isForeground()) return;
    cancelTimer = clock.startTimer(() => void runPoll(delayMs), delayMs);
  }

  async function runPoll(previousDelayMs: number): Promise<void> {
    if (!appLifecycle.isForeground()) return;
    try {
      await poll();
      schedulePoll(POLL_INTERVAL_MS);
    } catch (error) {
      // The sync engine reports failures of its own calls, so a failed poll only backs off.
      const retryAfterMs = error instanceof CloudError ? (error.retryAfterMs ?? 0) : 0;
      schedulePoll(Math.max(Math.min(previousDelayMs * 2, MAX_POLL_INTERVAL_MS), retryAfterMs));
    }
  }

  const removeListener = appLifecycle.addForegroundListener(() => schedulePoll(POLL_INTERVAL_MS));
  schedulePoll(POLL_INTERVAL_MS);
  return () => {
    isStopped = true;
    cancelTimer();
    removeListener();
  };
}
