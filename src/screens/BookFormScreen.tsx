import { useState, type ReactElement } from 'react';
import { showToast } from '@/components/Toasts';
import { bookInputSchema, toBookInput, type BookInput } from '@/domain/books/bookInput';
import { findBook } from '@/domain/books/selectBooks';
import { BookFields } from '@/features/proposals/BookFields';
import { BookSearchField } from '@/features/proposals/BookSearchField';
import { SearchResults } from '@/features/proposals/SearchResults';
import { useBookFormSearch } from '@/features/proposals/useBookFormSearch';
import { DateField } from '@/features/common/DateField';
import { DeletedWhileEditingBanner } from '@/features/common/DeletedWhileEditingBanner';
import { FormScreen, useSchemaForm } from '@/features/common/FormScreen';
import type { RouteProps } from '@/navigation/types';
import { createId } from '@/state/createId';
import { useActions, useClubValue, useNow } from '@/state/RuntimeContext';

const LABELS = {
  propose: { title: 'Propose a book', submit: 'Add proposal' },
  pastRead: { title: 'Add a past read', submit: 'Add to History' },
  edit: { title: 'Edit book', submit: 'Save changes' },
};

export function BookFormScreen({ route }: RouteProps<'BookForm'>): ReactElement {
  const { clubId, bookId: editedBookId, isPastRead } = route.params;
  const actions = useActions();
  const [bookId] = useState(() => editedBookId ?? createId());
  const book = useClubValue(clubId, (records) => findBook(records, editedBookId));
  const form = useSchemaForm(bookInputSchema, toBookInput(book ?? {}));
  const formSearch = useBookFormSearch(form, !editedBookId);
  const [finishedAt, setFinishedAt] = useState(useNow());
  const labels = editedBookId ? LABELS.edit : LABELS[isPastRead ? 'pastRead' : 'propose'];

  async function saveBook(input: BookInput): Promise<void> {
    if (editedBookId) return actions.updateBook(clubId, bookId, input);
    if (isPastRead) return actions.addPastBook(clubId, bookId, input, finishedAt);
    await actions.proposeBook(clubId, bookId, input);
    showToast('Added to proposals');
  }

  return (
    <FormScreen
      title={labels.title}
      form={form}
      submitLabel={formSearch.showsResults ? null : labels.submit}
      onSubmit={saveBook}
    >
      {editedBookId && !book && <DeletedWhileEditingBanner noun="book" />}
      {formSearch.isAvailable && <BookSearchField {...formSearch} />}
      {formSearch.showsResults ? (
        <SearchResults
          clubId={clubId}
          search={formSearch.search}
          onSelect={formSearch.selectResult}
          onEnterManually={formSearch.enterManually}
        />
      ) : (
        <>
          {isPastRead && (
            <DateField
              label="Finished on"
              mode="date"
              range="past"
              value={finishedAt}
              onChange={setFinishedAt}
            />
          )}
          <BookFields clubId={clubId} bookId={bookId} hasPitch={!isPastRead} />
        </>
      )}
    </FormScreen>
  );
}
