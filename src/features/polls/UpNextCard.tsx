import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/books/selectBooks';
import type { Poll } from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import { ClubBookCover } from '../books/ClubBookCover';
import { describeBook } from '../books/describeBook';
import { useChooseBook } from '../books/useChooseBook';
import { useIsOwner } from '../clubs/useIsOwner';

/** A poll's winner that is not the current read yet. */
export function UpNextCard({
  clubId,
  book,
  poll,
}: {
  clubId: string;
  book: Book;
  poll: Poll;
}): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useIsOwner(clubId);
  const chooseBook = useChooseBook(clubId);
  return (
    <Card>
      <Row gap="md">
        <ClubBookCover clubId={clubId} book={book} size="small" />
        <Column fill>
          <Text variant="overline" color="accentText">
            Up next
          </Text>
          <Text variant="itemTitle" numberOfLines={2}>
            {book.title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {describeBook(book)}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Button
          label="See results"
          variant="secondary"
          fill
          onPress={() => navigation.navigate('Poll', { clubId, pollId: poll.id })}
        />
        {isOwner && <Button label="Make current read" fill onPress={() => chooseBook(book)} />}
      </Row>
    </Card>
  );
}
