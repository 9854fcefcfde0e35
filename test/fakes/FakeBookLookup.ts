import { normalizeIsbn } from '@/domain/books/normalizeIsbn';
import { normalizeText } from '@/domain/books/normalizeText';
import {
  MAX_LOOKUP_RESULTS,
  type BookLookup,
  type BookLookupResult,
} from '@/services/bookLookup/BookLookup';
import books from './books.json';

/** Searches `books.json` by title, author or ISBN. It also runs in the browser preview. */
export class FakeBookLookup implements BookLookup {
  mode: 'succeed' | 'slow' | 'refuse' = 'succeed';
  /** The response delay in `slow` mode. The default exceeds the app's search timeout. */
  slowDelayMs = 10_000;
  queries: string[] = [];
  private readonly coverBaseUrl: string;

  constructor(coverBaseUrl = '/covers') {
    this.coverBaseUrl = coverBaseUrl;
  }

  async search(query: string, signal: AbortSignal): Promise<BookLookupResult[]> {
    this.queries.push(query);
    if (this.mode === 'refuse') throw new Error('Search failed because mode is "refuse".');
    if (this.mode === 'slow' && !signal.aborted)
      await waitForDelayOrAbort(this.slowDelayMs, signal);
    if (signal.aborted) throw new Error('Search was aborted by signal.');
    return findBooks(query)
      .slice(0, MAX_LOOKUP_RESULTS)
      .map(({ coverFile, ...book }) => ({
        ...book,
        authors: [...book.authors],
        coverUrl: `${this.coverBaseUrl}/${coverFile}`,
      }));
  }
}

/** Returns the books in which each word of `query` starts a word, in the order of `books.json`. */
function findBooks(query: string): typeof books {
  const isbn = normalizeIsbn(query);
  if (isbn !== null) return books.filter((book) => book.isbn === isbn);
  const queryText = normalizeText(query);
  if (queryText === '') return [];
  return books.filter((book) => {
    const bookText = ` ${normalizeText([book.title, ...book.authors].join(' '))}`;
    return queryText.split(' ').every((word) => bookText.includes(` ${word}`));
  });
}

function waitForDelayOrAbort(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timerId = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timerId);
      resolve();
    });
  });
}
