import type { CommandContext } from '../CommandContext';
import { toCalendarDate } from '../formatDates';
import { getNextDecisionTime } from '../getNextDecisionTime';
import { assertOwner } from '../permissions';
import { putRecord, type Change } from '../records/Change';
import { listValues } from '../records/ZoneRecords';
import { assertRule } from '../UserFacingError';
import { proposeBook } from './bookCommands';
import type { BookInput } from './bookInput';
import { getBookStatus, selectCurrentBook, type Reading } from './selectBooks';

function getReading(
  context: CommandContext,
  bookId: string,
  expectedStatus: 'current' | 'finished',
): Reading {
  assertOwner(context);
  const reading = context.records.reading.get(bookId);
  assertRule(
    reading && getBookStatus(context.records, bookId) === expectedStatus,
    expectedStatus === 'current'
      ? 'This book is no longer the current read'
      : 'This book is no longer in History',
  );
  return reading;
}

function toFinishDate(finishedAt: number, now: number): string {
  const finishedOn = toCalendarDate(finishedAt);
  assertRule(finishedOn <= toCalendarDate(now), "The finish date can't be in the future");
  return finishedOn;
}

/** Makes the book the current read. The previous one returns to proposals unless it is finished. */
export function chooseBook(
  context: CommandContext,
  bookId: string,
  { finishCurrent } = { finishCurrent: false },
): Change[] {
  assertOwner(context);
  const { records } = context;
  const status = getBookStatus(records, bookId);
  if (status === 'current') return [];
  const isWinner = listValues(records.pollResult).some((result) => result.winnerBookId === bookId);
  assertRule(
    status === 'proposed' || (isWinner && status !== 'finished'),
    'This book is no longer an open proposal',
  );
  const currentBook = selectCurrentBook(records);
  return [
    ...(currentBook && finishCurrent ? finishBook(context, currentBook.id) : []),
    putRecord('reading', {
      ...records.reading.get(bookId),
      bookId,
      chosenAt: getNextDecisionTime(context),
      finishedOn: null,
      cancelledAt: null,
    }),
  ];
}

export function finishBook(context: CommandContext, bookId: string): Change[] {
  const reading = getReading(context, bookId, 'current');
  return [putRecord('reading', { ...reading, finishedOn: toCalendarDate(context.now) })];
}

/** The book becomes current again, or a proposal if another has been chosen since. */
export function undoFinishBook(context: CommandContext, bookId: string): Change[] {
  return [putRecord('reading', { ...getReading(context, bookId, 'finished'), finishedOn: null })];
}

export function returnBookToProposals(context: CommandContext, bookId: string): Change[] {
  return [
    putRecord('reading', { ...getReading(context, bookId, 'current'), cancelledAt: context.now }),
  ];
}

export function setFinishDate(
  context: CommandContext,
  bookId: string,
  finishedAt: number,
): Change[] {
  const reading = getReading(context, bookId, 'finished');
  return [putRecord('reading', { ...reading, finishedOn: toFinishDate(finishedAt, context.now) })];
}

export function addPastBook(
  context: CommandContext,
  bookId: string,
  input: BookInput,
  finishedAt: number,
): Change[] {
  assertOwner(context);
  const finishedOn = toFinishDate(finishedAt, context.now);
  return [
    putRecord('reading', { bookId, chosenAt: null, finishedOn, cancelledAt: null }),
    ...proposeBook(context, bookId, input),
  ];
}
