import { getBookStatus } from '../books/selectBooks';
import type { CommandContext } from '../CommandContext';
import { getNextDecisionTime } from '../getNextDecisionTime';
import { assertOwner } from '../permissions';
import { putRecord, type Change } from '../records/Change';
import { compareByCreation, listValues } from '../records/ZoneRecords';
import { assertRule } from '../UserFacingError';
import { findBallot } from './selectBallots';
import { canCancelPoll, findOpenPoll, type Poll } from './selectPolls';

export const MIN_CANDIDATES = 2;
export const MAX_CANDIDATES = 10;
export const POLL_ALREADY_OPEN_MESSAGE = 'A poll is already open';
export const CANDIDATE_COUNT_MESSAGE = `Choose ${MIN_CANDIDATES} to ${MAX_CANDIDATES} books`;
export const EMPTY_RANKING_MESSAGE = 'Rank at least one book';

const MAX_RETAINED_SUBMISSIONS = 10;

export function getClosingTimeError(closesAt: number | null, now: number): string | undefined {
  return closesAt !== null && closesAt <= now ? 'Choose a closing time in the future' : undefined;
}

function assertClosingTime(closesAt: number | null, now: number): void {
  const error = getClosingTimeError(closesAt, now);
  assertRule(!error, error ?? '');
}

function getOpenPoll({ records, now }: CommandContext, pollId: string): Poll {
  const poll = findOpenPoll(records, now);
  assertRule(poll?.id === pollId, 'This poll is no longer open');
  return poll;
}

export function startPoll(
  context: CommandContext,
  pollId: string,
  bookIds: string[],
  closesAt: number | null,
): Change[] {
  assertOwner(context);
  const { records, userId, now } = context;
  if (records.poll.has(pollId)) return [];
  assertRule(!findOpenPoll(records, now), POLL_ALREADY_OPEN_MESSAGE);
  assertRule(
    bookIds.every((bookId) => getBookStatus(records, bookId) === 'proposed'),
    'One of these books is no longer an open proposal',
  );
  const books = [...new Set(bookIds)].flatMap((bookId) => records.book.get(bookId) ?? []);
  assertRule(
    books.length >= MIN_CANDIDATES && books.length <= MAX_CANDIDATES,
    CANDIDATE_COUNT_MESSAGE,
  );
  assertClosingTime(closesAt, now);
  return [
    putRecord('poll', {
      id: pollId,
      candidateBookIds: books.sort(compareByCreation).map((book) => book.id),
      closesAt,
      closedAt: null,
      cancelledAt: null,
      createdBy: userId,
      createdAt: getNextDecisionTime(context),
    }),
  ];
}

export function setPollClosingTime(
  context: CommandContext,
  pollId: string,
  closesAt: number | null,
): Change[] {
  assertOwner(context);
  assertClosingTime(closesAt, context.now);
  return [putRecord('poll', { ...getOpenPoll(context, pollId), closesAt })];
}

export function closePoll(context: CommandContext, pollId: string): Change[] {
  assertOwner(context);
  const poll = getOpenPoll(context, pollId);
  // A ballot that the owner has already seen must count, even if the owner's clock is slow.
  const submissionTimes = listValues(context.records.ballot.get(pollId)).map(
    (ballot) => ballot.submissions[0]?.submittedAt ?? 0,
  );
  return [putRecord('poll', { ...poll, closedAt: Math.max(context.now, ...submissionTimes) })];
}

export function cancelPoll(context: CommandContext, pollId: string): Change[] {
  assertOwner(context);
  const { records, now } = context;
  const poll = records.poll.get(pollId);
  assertRule(poll && canCancelPoll(records, poll, now), 'This poll can no longer be cancelled');
  return [putRecord('poll', { ...poll, cancelledAt: now })];
}

export function submitBallot(context: CommandContext, pollId: string, bookIds: string[]): Change[] {
  const { records, userId, now } = context;
  const { candidateBookIds } = getOpenPoll(context, pollId);
  const ranking = [...new Set(bookIds)].filter((bookId) => candidateBookIds.includes(bookId));
  assertRule(ranking.length > 0, EMPTY_RANKING_MESSAGE);
  const previous = findBallot(records, pollId, userId);
  const earlierSubmissions = previous?.submissions ?? [];
  const submittedAt = Math.max(now, (earlierSubmissions[0]?.submittedAt ?? 0) + 1);
  return [
    putRecord('ballot', {
      ...previous,
      pollId,
      memberId: userId,
      joinCount: records.member.get(userId)?.joinCount ?? 0,
      submissions: [{ ranking, submittedAt }, ...earlierSubmissions].slice(
        0,
        MAX_RETAINED_SUBMISSIONS,
      ),
    }),
  ];
}
