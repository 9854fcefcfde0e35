import { useState, type ReactElement } from 'react';
import { Ballot } from '@/features/polls/Ballot';
import { PollResults } from '@/features/polls/PollResults';
import { useOpenPollId } from '@/features/polls/useStartPoll';
import { MissingItemScreen } from '@/features/common/MissingItemScreen';
import type { RouteProps } from '@/navigation/types';
import { useClubValue } from '@/state/RuntimeContext';

/** The ballot while the poll is open, and its results from the moment it closes. */
export function PollScreen({ route }: RouteProps<'Poll'>): ReactElement {
  const { clubId, pollId } = route.params;
  const poll = useClubValue(clubId, (records) => records.poll.get(pollId));
  const isOpen = useOpenPollId(clubId) === pollId;
  const [draft, setDraft] = useState<string[] | null>(null);

  if (!poll) return <MissingItemScreen noun="poll" />;
  if (isOpen) return <Ballot clubId={clubId} poll={poll} draft={draft} onDraftChange={setDraft} />;
  return <PollResults clubId={clubId} poll={poll} hasUnsubmittedRanking={draft !== null} />;
}
