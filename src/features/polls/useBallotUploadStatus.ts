import { useAppState } from '@/state/RuntimeContext';
import { selectIsOffline } from '@/state/selectors';

export type BallotUploadStatus = 'uploaded' | 'uploading' | 'delayed';

export const BALLOT_UPLOAD_MESSAGES: Record<BallotUploadStatus, string> = {
  uploaded: 'Your ballot is in',
  uploading: 'Uploading your ballot…',
  delayed: "Your ballot isn't uploaded yet",
};

/** Whether the user's latest ballot in the poll has reached the cloud. */
export function useBallotUploadStatus(pollId: string): BallotUploadStatus {
  return useAppState((state) => {
    if (!state.queuedBallotPollIds.includes(pollId)) return 'uploaded';
    return selectIsOffline(state) || state.syncOutcome === 'failed' ? 'delayed' : 'uploading';
  });
}
