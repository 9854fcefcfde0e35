import type { Clock } from '../../clock/Clock';
import { CloudError } from '../CloudError';

/** Rejects with `offline` and aborts `signal` if `task` is still pending after `timeoutMs`. */
export function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => {
      reject(new CloudError('offline', `The request timed out after ${timeoutMs} ms.`));
      controller.abort();
    }, timeoutMs);
    task(controller.signal).finally(cancelTimer).then(resolve, reject);
  });
}
