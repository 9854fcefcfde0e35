import type { CommandContext } from '../CommandContext';
import { deleteRecord, putRecord, type Change } from '../records/Change';
import { listValues, type Table } from '../records/ZoneRecords';
import { assertRule } from '../UserFacingError';
import { getExistingBook } from './bookCommands';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function getAverageRating(ratings: Table<'rating'> | undefined): number | null {
  if (!ratings?.size) return null;
  return listValues(ratings).reduce((sum, rating) => sum + rating.stars, 0) / ratings.size;
}

/** Sets the user's own rating, or removes it if `stars` is `null`. */
export function rateBook(
  { records, userId }: CommandContext,
  bookId: string,
  stars: number | null,
): Change[] {
  getExistingBook(records, bookId);
  const previous = records.rating.get(bookId)?.get(userId);
  if (stars === null) return previous ? [deleteRecord('rating', previous)] : [];
  assertRule(STAR_VALUES.includes(stars), 'Choose 1 to 5 stars');
  return [putRecord('rating', { ...previous, bookId, memberId: userId, stars })];
}
