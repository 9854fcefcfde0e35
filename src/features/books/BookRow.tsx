import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import type { Book } from '@/domain/books/selectBooks';
import { ClubBookCover } from './ClubBookCover';
import { describeBook } from './describeBook';

type Props = Omit<ComponentProps<typeof ListRow>, 'title'> & { clubId: string; book: Book };

/** A `ListRow` with a book's cover, title, author and length. `leading` precedes the cover. */
export function BookRow({ clubId, book, leading, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      title={book.title}
      titleVariant="itemTitle"
      subtitle={describeBook(book)}
      leading={
        <>
          {leading}
          <ClubBookCover clubId={clubId} book={book} size="small" />
        </>
      }
      {...rowProps}
    />
  );
}
