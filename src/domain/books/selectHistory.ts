import { createSelector } from 'reselect';
import type { ZoneRecords } from '../records/ZoneRecords';
import { getAverageRating } from './ratings';
import { selectBooksByStatus, type Book } from './selectBooks';

export type FinishedBook = { book: Book; finishedOn: string };

/** Latest finish date first. */
export const selectFinishedBooks = createSelector(
  [selectBooksByStatus, (records: ZoneRecords) => records.reading],
  ({ finished }, readings): FinishedBook[] =>
    finished
      .map((book) => ({ book, finishedOn: readings.get(book.id)?.finishedOn ?? '' }))
      .sort((first, second) => {
        if (first.finishedOn !== second.finishedOn)
          return first.finishedOn < second.finishedOn ? 1 : -1;
        return second.book.createdAt - first.book.createdAt;
      }),
);

export const selectHistoryTotals = createSelector(
  [selectBooksByStatus, (records: ZoneRecords) => records.rating],
  ({ finished }, ratings) => {
    const averages = finished.flatMap((book) => getAverageRating(ratings.get(book.id)) ?? []);
    return {
      bookCount: finished.length,
      pageCount: finished.reduce((sum, book) => sum + (book.pageCount ?? 0), 0),
      /** The mean of the books' averages, so that each book has the same weight. */
      averageRating: averages.length
        ? averages.reduce((sum, average) => sum + average) / averages.length
        : null,
    };
  },
);
