import type { ReactElement, ReactNode } from 'react';
import { getBookTint } from '@/components/BookCover';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/books/selectBooks';
import { useIsNarrow } from '@/theme/useIsNarrow';
import { BookCaption } from './BookTexts';
import { ClubBookCover } from './ClubBookCover';

type Props = {
  clubId: string;
  book: Book;
  overline: ReactNode;
  onPress: () => void;
  children: ReactNode;
};

/** A tinted card with a large cover, for the current read and a poll's winner. */
export function FeaturedBookCard({
  clubId,
  book,
  overline,
  onPress,
  children,
}: Props): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card tint={getBookTint(book.title)} onPress={onPress}>
      <Row gap="lg">
        <ClubBookCover clubId={clubId} book={book} size={isNarrow ? 'medium' : 'large'} />
        <Column fill gap="sm">
          <Column gap="xs">
            {overline}
            <Text variant="heading" numberOfLines={3}>
              {book.title}
            </Text>
            <BookCaption book={book} />
          </Column>
          {children}
        </Column>
      </Row>
    </Card>
  );
}
