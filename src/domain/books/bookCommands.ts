import type { ClubContext, CommandContext } from '../CommandContext';
import { canManage, isOwner } from '../permissions';
import { isInUndecidedPoll } from '../polls/selectPolls';
import { deleteRecord, putRecord, type Change } from '../records/Change';
import type { ZoneRecords } from '../records/ZoneRecords';
import { assertRule } from '../UserFacingError';
import { parseInput } from '../validation';
import { bookInputSchema, type BookInput } from './bookInput';
import { findBook, getBookStatus, isReadStatus, type Book } from './selectBooks';

export const BOOK_IN_POLL_MESSAGE =
  "It's in the open poll. You can withdraw it after the poll closes";

export function getExistingBook(records: ZoneRecords, bookId: string): Book {
  const book = findBook(records, bookId);
  assertRule(book, 'This book was deleted');
  return book;
}

function getManagedBook(context: ClubContext, bookId: string): Book {
  const book = getExistingBook(context.records, bookId);
  assertRule(canManage(context, book.proposerId), 'You can only change your own proposals');
  return book;
}

function getCoverChanges(
  records: ZoneRecords,
  bookId: string,
  photo: BookInput['coverPhoto'],
): Change[] {
  if (photo === 'unchanged') return [];
  if (photo) return [putRecord('coverImage', { bookId, ...photo })];
  const storedImage = records.coverImage.get(bookId);
  return storedImage ? [deleteRecord('coverImage', storedImage)] : [];
}

export function proposeBook(
  { records, userId, now }: CommandContext,
  bookId: string,
  input: BookInput,
): Change[] {
  if (records.book.has(bookId)) return [];
  const { coverPhoto, ...details } = parseInput(bookInputSchema, input);
  return [
    putRecord('book', {
      ...details,
      id: bookId,
      proposerId: userId,
      createdAt: now,
      withdrawnAt: null,
      deletedAt: null,
    }),
    ...getCoverChanges(records, bookId, coverPhoto),
  ];
}

export function updateBook(context: CommandContext, bookId: string, input: BookInput): Change[] {
  const { coverPhoto, ...details } = parseInput(bookInputSchema, input);
  return [
    putRecord('book', { ...getManagedBook(context, bookId), ...details }),
    ...getCoverChanges(context.records, bookId, coverPhoto),
  ];
}

export function withdrawBook(context: CommandContext, bookId: string): Change[] {
  const { records, now } = context;
  const book = getManagedBook(context, bookId);
  assertRule(
    getBookStatus(records, bookId) === 'proposed',
    'This book is no longer an open proposal',
  );
  assertRule(!isInUndecidedPoll(records, bookId, now), BOOK_IN_POLL_MESSAGE);
  return [putRecord('book', { ...book, withdrawnAt: now })];
}

export function restoreBook(context: CommandContext, bookId: string): Change[] {
  return [putRecord('book', { ...getManagedBook(context, bookId), withdrawnAt: null })];
}

/** Retains the title and authors, so that a poll or a reading that raced the deletion can name it. */
export function deleteBook(context: CommandContext, bookId: string): Change[] {
  const { records, now } = context;
  const book = getManagedBook(context, bookId);
  const reading = isReadStatus(getBookStatus(records, bookId))
    ? records.reading.get(bookId)
    : undefined;
  assertRule(
    !reading || isOwner(context),
    "Only the club's owner can delete a book the club chose",
  );
  assertRule(!isInUndecidedPoll(records, bookId, now), BOOK_IN_POLL_MESSAGE);
  return [
    putRecord('book', { ...book, pitch: '', deletedAt: now }),
    ...getCoverChanges(records, bookId, null),
    ...(reading ? [putRecord('reading', { ...reading, cancelledAt: now })] : []),
  ];
}
