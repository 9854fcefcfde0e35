import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { toBookInput, type BookInput } from '@/domain/books/bookInput';
import { normalizeIsbn } from '@/domain/books/normalizeIsbn';
import type { BookLookupResult } from '@/services/bookLookup/BookLookup';
import { useAppState, useServices } from '@/state/RuntimeContext';
import { useBookSearch } from './useBookSearch';

export type BookFormSearch = {
  isAvailable: boolean;
  isOnline: boolean;
  /** Whether results replace the form's fields, which keep their values meanwhile. */
  showsResults: boolean;
  query: string;
  search: ReturnType<typeof useBookSearch>;
  changeQuery(query: string): void;
  retrySearch(): void;
  selectResult(result: BookLookupResult): void;
  enterManually(): void;
};

const FILLED_FIELDS = ['title', 'authors', 'year', 'pageCount', 'isbn', 'coverUrl'] as const;

/** Connects the catalog search to the book form. A new book starts on search if that can work. */
export function useBookFormSearch(
  form: UseFormReturn<BookInput>,
  isNewBook: boolean,
): BookFormSearch {
  const isAvailable = useServices().bookLookup !== null;
  const isOnline = useAppState((state) => state.isOnline);
  const [query, setQuery] = useState('');
  const [showsResults, setShowsResults] = useState(isAvailable && isOnline && isNewBook);
  const search = useBookSearch(isOnline ? query : '');
  // The fields stay open after the connection returns, because the user may be typing in them.
  if (showsResults && !isOnline) setShowsResults(false);

  return {
    isAvailable,
    isOnline,
    showsResults: showsResults && search.status !== 'failed',
    query,
    search,
    changeQuery(text) {
      setQuery(text);
      setShowsResults(text !== '' || form.getValues('title') === '');
    },
    retrySearch() {
      setShowsResults(true);
      search.retrySearch();
    },
    selectResult(result) {
      const values = toBookInput(result);
      for (const name of FILLED_FIELDS)
        form.setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
      Keyboard.dismiss();
      setQuery('');
      setShowsResults(false);
    },
    enterManually() {
      const name = normalizeIsbn(query) ? 'isbn' : 'title';
      if (form.getValues(name) === '') form.setValue(name, query.trim(), { shouldDirty: true });
      setQuery('');
      setShowsResults(false);
    },
  };
}
