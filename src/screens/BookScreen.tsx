import type { ReactElement } from 'react';
import { findBook, getBookStatus, isReadStatus } from '@/domain/books/selectBooks';
import { ReadDetail } from '@/features/books/ReadDetail';
import { ProposalDetail } from '@/features/proposals/ProposalDetail';
import { MissingItemScreen } from '@/features/common/MissingItemScreen';
import type { RouteProps } from '@/navigation/types';
import { useClubValue } from '@/state/RuntimeContext';

export function BookScreen({ route }: RouteProps<'Book'>): ReactElement {
  const { clubId, bookId } = route.params;
  const book = useClubValue(clubId, (records) => findBook(records, bookId));
  const isRead = useClubValue(clubId, (records) => isReadStatus(getBookStatus(records, bookId)));
  if (!book) return <MissingItemScreen noun="book" />;
  return isRead ? (
    <ReadDetail clubId={clubId} book={book} />
  ) : (
    <ProposalDetail clubId={clubId} book={book} />
  );
}
