import { useAppState } from '@/state/RuntimeContext';

/** Whether the user's latest ballot in the poll is only on this device. */
export function useIsBallotQueued(pollId: string): boolean {
  return useAppState((state) => state.queuedBallotPollIds.includes(pollId));
}
