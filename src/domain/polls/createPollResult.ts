import { selectMembers } from '../clubs/selectClub';
import type { ZoneRecords } from '../records/ZoneRecords';
import { countBallots } from './countBallots';
import { findBallot } from './selectBallots';
import { getClosingTime, type Poll, type PollResult } from './selectPolls';

/** Counts the last ranking that each current member submitted by the closing time. */
export function createPollResult(records: ZoneRecords, poll: Poll): PollResult {
  const closedAt = getClosingTime(poll);
  const ballots = selectMembers(records).flatMap(({ id: memberId }) => {
    const submission = findBallot(records, poll.id, memberId)?.submissions.find(
      ({ submittedAt }) => submittedAt <= closedAt,
    );
    return submission ? [{ memberId, ...submission }] : [];
  });
  const { winnerId, rounds } = countBallots(
    poll.candidateBookIds,
    ballots.map(({ ranking }) => ranking),
  );
  return { pollId: poll.id, winnerBookId: winnerId, rounds, ballots, closedAt };
}
