import { createSelector } from 'reselect';
import { truncateText } from '../formatText';
import type { RecordData } from '../records/recordSchemas';
import { listValues, type ZoneRecords } from '../records/ZoneRecords';

export type Book = RecordData<'book'>;
export type Reading = RecordData<'reading'>;
export type BookStatus = 'proposed' | 'current' | 'finished' | 'withdrawn' | 'deleted';

export const SENTENCE_TITLE_LENGTH = 60;

/** The reading chosen last, even if it has ended: an earlier one must never become current again. */
export const selectLatestReading = createSelector(
  [(records: ZoneRecords) => records.reading],
  (readings) => {
    let latest: Reading | undefined;
    for (const reading of readings.values()) {
      if (reading.chosenAt === null) continue;
      const difference = reading.chosenAt - (latest?.chosenAt ?? -1);
      if (difference > 0 || (difference === 0 && latest && reading.bookId > latest.bookId))
        latest = reading;
    }
    return latest;
  },
);

function deriveStatus(
  book: Book,
  reading: Reading | undefined,
  latestReading: Reading | undefined,
): BookStatus {
  // The owner's reading takes precedence over a deletion or withdrawal that raced it.
  if (reading && reading.cancelledAt === null) {
    if (reading.finishedOn !== null) return 'finished';
    if (reading === latestReading) return 'current';
  }
  if (book.deletedAt !== null) return 'deleted';
  return book.withdrawnAt === null ? 'proposed' : 'withdrawn';
}

export function getBookStatus(records: ZoneRecords, bookId: string): BookStatus {
  const book = records.book.get(bookId);
  return book
    ? deriveStatus(book, records.reading.get(bookId), selectLatestReading(records))
    : 'deleted';
}

export function isReadStatus(status: BookStatus): boolean {
  return status === 'current' || status === 'finished';
}

/** The book, unless it is unknown or deleted. */
export function findBook(
  records: ZoneRecords,
  bookId: string | null | undefined,
): Book | undefined {
  return bookId && getBookStatus(records, bookId) !== 'deleted'
    ? records.book.get(bookId)
    : undefined;
}

/** A title short enough for a sentence. It also names a deleted book that a poll still refers to. */
export function getBookTitle(records: ZoneRecords, bookId: string): string {
  return truncateText(records.book.get(bookId)?.title ?? 'Unknown book', SENTENCE_TITLE_LENGTH);
}

export const selectBooksByStatus = createSelector(
  [
    (records: ZoneRecords) => records.book,
    (records: ZoneRecords) => records.reading,
    selectLatestReading,
  ],
  (books, readings, latestReading) => {
    const groups: Record<BookStatus, Book[]> = {
      proposed: [],
      current: [],
      finished: [],
      withdrawn: [],
      deleted: [],
    };
    for (const book of listValues(books)) {
      groups[deriveStatus(book, readings.get(book.id), latestReading)].push(book);
    }
    return groups;
  },
);

export function selectCurrentBook(records: ZoneRecords): Book | undefined {
  const bookId = selectLatestReading(records)?.bookId;
  return bookId && getBookStatus(records, bookId) === 'current'
    ? records.book.get(bookId)
    : undefined;
}
