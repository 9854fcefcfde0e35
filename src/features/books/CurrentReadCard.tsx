import { memo, type ReactElement } from 'react';
import { RatingSummary } from '@/components/Stars';
import { Text } from '@/components/Text';
import { getAverageRating } from '@/domain/books/ratings';
import type { Book } from '@/domain/books/selectBooks';
import { formatCount, joinDetails } from '@/domain/formatText';
import { useAppNavigation } from '@/navigation/types';
import { useAppState, useClubValue } from '@/state/RuntimeContext';
import { selectPrivateZone } from '@/state/selectors';
import { FeaturedBookCard } from './FeaturedBookCard';

export const CurrentReadCard = memo(function CurrentReadCard({
  clubId,
  book,
}: {
  clubId: string;
  book: Book;
}): ReactElement {
  const navigation = useAppNavigation();
  const rating = useClubValue(clubId, (records) => getAverageRating(records.rating.get(book.id)));
  const promptCount = useClubValue(clubId, (records) => records.prompt.get(book.id)?.size ?? 0);
  const noteCount =
    useClubValue(clubId, (records) => records.note.get(book.id)?.size ?? 0) +
    useAppState((state) => selectPrivateZone(state).privateNote.get(book.id)?.size ?? 0);

  return (
    <FeaturedBookCard
      clubId={clubId}
      book={book}
      overline={<Text variant="overline">Reading now</Text>}
      onPress={() => navigation.navigate('Book', { clubId, bookId: book.id })}
    >
      {rating !== null && <RatingSummary rating={rating} />}
      <Text variant="caption">
        {joinDetails(
          promptCount && formatCount(promptCount, 'prompt'),
          noteCount && formatCount(noteCount, 'note'),
        ) || 'Add notes and prompts as you read'}
      </Text>
    </FeaturedBookCard>
  );
});
