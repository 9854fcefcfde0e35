import { showToast } from '@/components/Toasts';
import { describeError } from '@/state/errorMessages';

/** Awaits `task` and shows a failure as a toast. Resolves with whether it succeeded. */
export async function reportErrors(
  task: Promise<unknown>,
  successMessage?: string,
): Promise<boolean> {
  try {
    await task;
  } catch (error) {
    const message = describeError(error);
    if (message) showToast(message, { isError: true });
    return false;
  }
  if (successMessage) showToast(successMessage);
  return true;
}
