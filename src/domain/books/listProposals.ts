import { compareByCreation } from '../records/ZoneRecords';
import { normalizeText } from './normalizeText';
import type { Book } from './selectBooks';

export type ProposalSort = 'newest' | 'oldest' | 'shortest';
export type ProposalFilter = { sort: ProposalSort; proposerId?: string | null; query?: string };

const UNKNOWN_PAGE_COUNT = Number.MAX_SAFE_INTEGER;

const comparators: Record<ProposalSort, (first: Book, second: Book) => number> = {
  newest: (first, second) => compareByCreation(second, first),
  oldest: compareByCreation,
  shortest: (first, second) =>
    (first.pageCount ?? UNKNOWN_PAGE_COUNT) - (second.pageCount ?? UNKNOWN_PAGE_COUNT) ||
    compareByCreation(second, first),
};

const searchTexts = new WeakMap<Book, string>();

function getSearchText(book: Book): string {
  const text = searchTexts.get(book) ?? normalizeText(`${book.title} ${book.authors.join(' ')}`);
  searchTexts.set(book, text);
  return text;
}

/** Filters and sorts `books`. Every word of `query` must occur in the title or the authors. */
export function listProposals(
  books: readonly Book[],
  { sort, proposerId, query = '' }: ProposalFilter,
): Book[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  return books
    .filter((book) => !proposerId || book.proposerId === proposerId)
    .filter((book) => words.every((word) => getSearchText(book).includes(word)))
    .sort(comparators[sort]);
}
