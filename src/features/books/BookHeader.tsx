import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { getBookTint } from '@/components/BookCover';
import { IconButton } from '@/components/IconButton';
import { EllipsisIcon } from '@/components/icons';
import type { FrameProps } from '@/components/screen/ScreenFrame';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/books/selectBooks';
import { joinDetails } from '@/domain/formatText';
import { useIsNarrow } from '@/theme/useIsNarrow';
import { ClubBookCover } from './ClubBookCover';
import { describePageCount } from './describeBook';
import type { BookControls } from './useBookControls';

/** A title longer than this goes below the cover, at a smaller size. */
const LONG_TITLE_LENGTH = 60;

export function getBookFrame(book: Book, { canEdit, showMenu }: BookControls): FrameProps {
  return {
    title: book.title,
    titleMode: 'custom',
    tint: getBookTint(book.title),
    actions: canEdit && <IconButton icon={EllipsisIcon} label="Book options" onPress={showMenu} />,
  };
}

type Props = { clubId: string; book: Book; badge: ComponentProps<typeof Badge> };

export function BookHeader({ clubId, book, badge }: Props): ReactElement {
  const isNarrow = useIsNarrow();
  const isLong = book.title.length > (isNarrow ? LONG_TITLE_LENGTH / 3 : LONG_TITLE_LENGTH);
  const figures = joinDetails(book.year, describePageCount(book));
  const Container = isLong ? Column : Row;
  return (
    <Container gap="lg" align={isLong ? 'stretch' : 'flex-end'}>
      <ClubBookCover clubId={clubId} book={book} size="large" />
      <Column fill={!isLong} gap="xs">
        <Row>
          <Badge {...badge} />
        </Row>
        <Text
          variant="heading"
          role="heading"
          selectable
          style={!isLong && !isNarrow && styles.title}
        >
          {book.title}
        </Text>
        {book.authors.length > 0 && <Text>{book.authors.join(', ')}</Text>}
        {figures !== '' && <Text variant="figure">{figures}</Text>}
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 25, lineHeight: 30 },
});
