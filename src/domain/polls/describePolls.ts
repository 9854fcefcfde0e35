import { getBookTitle } from '../books/selectBooks';
import { selectClub } from '../clubs/selectClub';
import { formatDateTime, formatMonth } from '../formatDates';
import { formatCount, formatList } from '../formatText';
import type { ZoneRecords } from '../records/ZoneRecords';
import { countActiveBallots, getVoteCount, summarizeRounds } from './describeRounds';
import { findBallot, getTurnout, type Turnout } from './selectBallots';
import { selectPollResults, type Poll, type PollResult } from './selectPolls';

export function describeTurnout({ voters, nonVoters }: Turnout): string {
  return `${voters.length} of ${formatCount(voters.length + nonVoters.length, 'member')} voted`;
}

/** "3 of 5 votes in round 2" */
export function describeWinningMargin({ rounds, winnerBookId }: PollResult): string {
  const finalRound = rounds.at(-1);
  if (!finalRound) return 'No one voted';
  const voteCount = getVoteCount(finalRound, winnerBookId);
  if (finalRound.tieBreak) return `Tied ${voteCount}–${voteCount}, won as the earlier proposal`;
  return `${voteCount} of ${formatCount(countActiveBallots(finalRound), 'vote')} in round ${rounds.length}`;
}

/** Where the vote of `userId` went in each round, or `null` if they did not vote. */
export function describeOwnVote(
  records: ZoneRecords,
  result: PollResult,
  userId: string,
): { text: string; isLate: boolean } | null {
  const counted = result.ballots.find(({ memberId }) => memberId === userId);
  const latest = findBallot(records, result.pollId, userId)?.submissions[0];
  if (!counted) {
    return latest
      ? { text: "Your ballot arrived after the poll closed, so it wasn't counted.", isLate: true }
      : null;
  }

  const steps: string[] = [];
  let previousBookId: string | undefined;
  result.rounds.forEach((round, index) => {
    const bookId = counted.ranking.find((id) =>
      round.tallies.some(({ candidateId }) => candidateId === id),
    );
    if (bookId === previousBookId) return;
    previousBookId = bookId;
    if (!bookId) steps.push(`had no choice left from round ${index + 1}`);
    else if (index === 0) steps.push(`went to ${getBookTitle(records, bookId)}`);
    else steps.push(`moved to ${getBookTitle(records, bookId)} in round ${index + 1}`);
  });
  const isLate = latest !== undefined && latest.submittedAt > counted.submittedAt;
  const lateNotice = isLate
    ? 'Your last change arrived after the poll closed, so your earlier ranking was counted. '
    : '';
  return { text: `${lateNotice}Your vote ${steps.join(', then ')}.`, isLate };
}

function isRunnerUp({ rounds, winnerBookId }: PollResult, bookId: string): boolean {
  const finalRound = rounds.at(-1);
  if (!finalRound) return false;
  const voteCount = getVoteCount(finalRound, bookId);
  return (
    voteCount > 0 &&
    finalRound.tallies.every(
      (tally) => tally.candidateId === winnerBookId || tally.voteCount <= voteCount,
    )
  );
}

/** "In 2 polls, runner-up in March", or `null` for a book that has been in no counted poll. */
export function describePollRecord(
  records: ZoneRecords,
  bookId: string,
  now: number,
): string | null {
  const results = selectPollResults(records).filter(({ pollId }) =>
    records.poll.get(pollId)?.candidateBookIds.includes(bookId),
  );
  if (results.length === 0) return null;
  const summary = `In ${formatCount(results.length, 'poll')}`;
  const win = results.find(({ winnerBookId }) => winnerBookId === bookId);
  const best = win ?? results.find((result) => isRunnerUp(result, bookId));
  return best
    ? `${summary}, ${win ? 'winner' : 'runner-up'} in ${formatMonth(best.closedAt, now)}`
    : summary;
}

export function composeVoteReminder(records: ZoneRecords, poll: Poll, now: number): string {
  const titles = poll.candidateBookIds.map((bookId) => getBookTitle(records, bookId));
  const deadline =
    poll.closesAt === null ? '' : ` Voting closes ${formatDateTime(poll.closesAt, now)}.`;
  return [
    `${selectClub(records)?.name}: time to choose our next read! Rank ${formatList(titles)} in Longlist.`,
    `${describeTurnout(getTurnout(records, poll.id))} so far.${deadline}`,
  ].join('\n');
}

export function composeResultMessage(
  records: ZoneRecords,
  result: PollResult,
  winnerBookId: string,
): string {
  const getTitle = (bookId: string): string => getBookTitle(records, bookId);
  return [
    `${selectClub(records)?.name} chose ${getTitle(winnerBookId)}!`,
    '',
    ...summarizeRounds(result.rounds, winnerBookId, getTitle).map(
      ({ label, explanation }) => `${label}: ${explanation}`,
    ),
  ].join('\n');
}
