import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/books/selectBooks';
import { describeBook } from './describeBook';

/** The authors and page count. Renders nothing for a book that has neither. */
export function BookCaption({ book }: { book: Book }): ReactElement | null {
  const details = describeBook(book);
  if (details === '') return null;
  return (
    <Text variant="caption" numberOfLines={2}>
      {details}
    </Text>
  );
}

export function BookPitch({
  book,
  selectable,
}: {
  book: Book;
  selectable?: boolean;
}): ReactElement {
  return (
    <Text selectable={selectable} color={book.pitch ? 'textPrimary' : 'textSecondary'}>
      {book.pitch || 'Proposed without a pitch.'}
    </Text>
  );
}
