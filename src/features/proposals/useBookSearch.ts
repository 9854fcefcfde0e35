import { useEffect, useState } from 'react';
import { normalizeIsbn } from '@/domain/books/normalizeIsbn';
import { MAX_LOOKUP_RESULTS, type BookLookupResult } from '@/services/bookLookup/BookLookup';
import { useServices } from '@/state/RuntimeContext';

export const SEARCH_DEBOUNCE_MS = 300;
export const SEARCH_TIMEOUT_MS = 8000;
const MAX_QUERY_LENGTH = 200;

export type BookSearch =
  { status: 'idle' | 'loading' | 'failed' } | { status: 'done'; results: BookLookupResult[] };

/** Searches the catalog for `text`. A response is shown only for the text that requested it. */
export function useBookSearch(text: string): BookSearch & { retrySearch: () => void } {
  const { bookLookup, clock } = useServices();
  const query = normalizeIsbn(text) ?? text.trim().replace(/\s+/g, ' ').slice(0, MAX_QUERY_LENGTH);
  const [attempt, setAttempt] = useState(0);
  const [response, setResponse] = useState<BookSearch | null>(null);

  useEffect(() => {
    if (!bookLookup || query === '') return;
    const controller = new AbortController();
    function settleSearch(search: BookSearch | null): void {
      if (controller.signal.aborted) return;
      controller.abort();
      cancelTimer();
      setResponse(search);
    }
    let cancelTimer = clock.startTimer(() => {
      cancelTimer = clock.startTimer(() => settleSearch({ status: 'failed' }), SEARCH_TIMEOUT_MS);
      bookLookup.search(query, controller.signal).then(
        (results) =>
          settleSearch({ status: 'done', results: results.slice(0, MAX_LOOKUP_RESULTS) }),
        () => settleSearch({ status: 'failed' }),
      );
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      settleSearch(null);
      setResponse(null);
    };
  }, [bookLookup, clock, query, attempt]);

  const search =
    query === '' ? { status: 'idle' as const } : (response ?? { status: 'loading' as const });
  return { ...search, retrySearch: () => setAttempt(attempt + 1) };
}
