import { toPerson } from '../clubs/selectClub';
import type { ClubContext } from '../CommandContext';
import { formatDate, parseCalendarDate } from '../formatDates';
import { isSameBook } from './isSameBook';
import { selectBooksByStatus, type Book } from './selectBooks';
import { selectFinishedBooks } from './selectHistory';

type Candidate = { id?: string | undefined; title: string; authors: string[]; isbn: string | null };

/** The warning for a book that the club already has, or `null`. A book is not its own duplicate. */
export function describeDuplicate(
  { records, userId }: ClubContext,
  candidate: Candidate,
): string | null {
  const { current, proposed } = selectBooksByStatus(records);
  const isDuplicate = (book: Book): boolean =>
    book.id !== candidate.id && isSameBook(book, candidate);

  if (current.some(isDuplicate)) return 'Reading now';

  const finishedOn = selectFinishedBooks(records).find(({ book }) => isDuplicate(book))?.finishedOn;
  if (finishedOn) {
    return `You read this in ${formatDate(parseCalendarDate(finishedOn), { month: 'long', year: 'numeric' })}`;
  }

  const proposerId = proposed.find(isDuplicate)?.proposerId;
  if (!proposerId) return null;
  const proposer = toPerson(records.member.get(proposerId));
  if (proposer.id === null) return 'Already proposed by a former member';
  return `Already proposed by ${proposer.id === userId ? 'you' : proposer.name}`;
}
