import { useEffect, useState, type ReactElement } from 'react';
import { BookCover, type COVER_WIDTHS } from '@/components/BookCover';
import type { Book } from '@/domain/books/selectBooks';
import { useActions, useClubValue } from '@/state/RuntimeContext';

/** The data URI of the book's cover photo, read from storage on demand. */
export function useCoverPhoto(clubId: string, bookId: string): string | null {
  const { readCoverImage } = useActions();
  const imageId = useClubValue(clubId, (records) => records.coverImage.get(bookId)?.imageId);
  const [photo, setPhoto] = useState<{ imageId: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!imageId) return;
    let isCurrent = true;
    // An unreadable photo leaves the placeholder visible.
    void readCoverImage(clubId, bookId)
      .catch(() => null)
      .then((uri) => isCurrent && setPhoto({ imageId, uri }));
    return () => {
      isCurrent = false;
    };
  }, [readCoverImage, clubId, bookId, imageId]);

  // A recycled list row still holds the previous book's photo.
  return photo && photo.imageId === imageId ? photo.uri : null;
}

type Props = { clubId: string; book: Book; size: keyof typeof COVER_WIDTHS };

/** A club's book: its photo, else the catalog's cover, else the placeholder. */
export function ClubBookCover({ clubId, book, size }: Props): ReactElement {
  const photoUri = useCoverPhoto(clubId, book.id);
  return (
    <BookCover
      title={book.title}
      author={book.authors[0]}
      uri={photoUri ?? book.coverUrl}
      size={size}
    />
  );
}
