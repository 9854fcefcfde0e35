import { selectMembers, type Member } from '../clubs/selectClub';
import { hashText } from '../formatText';
import type { RecordData } from '../records/recordSchemas';
import type { ZoneRecords } from '../records/ZoneRecords';
import type { Poll } from './selectPolls';

export type Ballot = RecordData<'ballot'>;

/** The member's ballot. One from before the member left is discarded, even after a rejoin. */
export function findBallot(
  records: ZoneRecords,
  pollId: string,
  memberId: string,
): Ballot | undefined {
  const member = records.member.get(memberId);
  const ballot = records.ballot.get(pollId)?.get(memberId);
  return member?.leftAt === null && ballot?.joinCount === member.joinCount ? ballot : undefined;
}

export type Turnout = { voters: Member[]; nonVoters: Member[] };

export function getTurnout(records: ZoneRecords, pollId: string): Turnout {
  const turnout: Turnout = { voters: [], nonVoters: [] };
  for (const member of selectMembers(records)) {
    (findBallot(records, pollId, member.id) ? turnout.voters : turnout.nonVoters).push(member);
  }
  return turnout;
}

/** The candidates in an order that is stable for `memberId` and differs between members. */
export function shuffleCandidates(poll: Poll, memberId: string): string[] {
  const getSortKey = (bookId: string): number => hashText(`${poll.id}${memberId}${bookId}`);
  return [...poll.candidateBookIds].sort((first, second) => getSortKey(first) - getSortKey(second));
}
