import { createSelector } from 'reselect';
import { getBookStatus, type Book } from '../books/selectBooks';
import type { RecordData } from '../records/recordSchemas';
import { compareByCreation, listValues, type ZoneRecords } from '../records/ZoneRecords';

export type Poll = RecordData<'poll'>;
export type PollResult = RecordData<'pollResult'>;

/** `counting`: the poll takes no more ballots, and its result has not reached this device. */
export type PollStatus = 'open' | 'counting' | 'closed' | 'cancelled';

/** Newest first. */
export const selectPolls = createSelector(
  [(records: ZoneRecords) => records.poll],
  (polls): Poll[] => listValues(polls).sort((first, second) => compareByCreation(second, first)),
);

/** The time after which a ballot is late; `Infinity` if the poll has no end yet. */
export function getClosingTime(poll: Poll): number {
  return Math.min(poll.closedAt ?? Infinity, poll.closesAt ?? Infinity);
}

export function getPollStatus(records: ZoneRecords, poll: Poll, now: number): PollStatus {
  if (poll.cancelledAt !== null) return 'cancelled';
  if (records.pollResult.has(poll.id)) return 'closed';
  const polls = selectPolls(records);
  const nextPoll = polls[polls.findIndex(({ id }) => id === poll.id) - 1];
  // Two devices can each start a poll offline. The newer one supersedes one that was still open.
  if (nextPoll) return getClosingTime(poll) <= nextPoll.createdAt ? 'counting' : 'cancelled';
  return poll.closedAt !== null || getClosingTime(poll) <= now ? 'counting' : 'open';
}

/** The polls that are open or waiting for their count, newest first. */
export function listUndecidedPolls(records: ZoneRecords, now: number): Poll[] {
  return selectPolls(records).filter((poll) => {
    const status = getPollStatus(records, poll, now);
    return status === 'open' || status === 'counting';
  });
}

export function listPollsAwaitingCount(records: ZoneRecords, now: number): Poll[] {
  return selectPolls(records).filter((poll) => getPollStatus(records, poll, now) === 'counting');
}

export function findOpenPoll(records: ZoneRecords, now: number): Poll | undefined {
  const [latestPoll] = selectPolls(records);
  return latestPoll && getPollStatus(records, latestPoll, now) === 'open' ? latestPoll : undefined;
}

export function isInUndecidedPoll(records: ZoneRecords, bookId: string, now: number): boolean {
  return listUndecidedPolls(records, now).some((poll) => poll.candidateBookIds.includes(bookId));
}

/** The results of the polls that were counted and not cancelled, newest first. */
export const selectPollResults = createSelector(
  [selectPolls, (records: ZoneRecords) => records.pollResult],
  (polls, results): PollResult[] =>
    polls.flatMap((poll) => (poll.cancelledAt === null ? (results.get(poll.id) ?? []) : [])),
);

/** Whether the poll's winner has been made the current read since the poll started. */
export function wasWinnerChosen(records: ZoneRecords, poll: Poll): boolean {
  const winnerBookId = records.pollResult.get(poll.id)?.winnerBookId;
  return (records.reading.get(winnerBookId ?? '')?.chosenAt ?? -1) >= poll.createdAt;
}

export function canCancelPoll(records: ZoneRecords, poll: Poll, now: number): boolean {
  return getPollStatus(records, poll, now) !== 'cancelled' && !wasWinnerChosen(records, poll);
}

/** The latest winner, while it is a proposal that has not yet been the current read. */
export function findUpNext(records: ZoneRecords): { book: Book; poll: Poll } | undefined {
  const result = selectPollResults(records).find(({ winnerBookId }) => winnerBookId !== null);
  const book = records.book.get(result?.winnerBookId ?? '');
  const poll = records.poll.get(result?.pollId ?? '');
  if (!book || !poll || wasWinnerChosen(records, poll)) return undefined;
  return getBookStatus(records, book.id) === 'proposed' ? { book, poll } : undefined;
}
