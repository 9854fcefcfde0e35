import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon, ListOrderedIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroupItem } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { RatingSummary } from '@/components/Stars';
import { Text } from '@/components/Text';
import { getAverageRating } from '@/domain/books/ratings';
import type { FinishedBook } from '@/domain/books/selectHistory';
import { formatDate, parseCalendarDate } from '@/domain/formatDates';
import { describeWinningMargin } from '@/domain/polls/describePolls';
import type { PollResult } from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import { useClubValue } from '@/state/RuntimeContext';
import { spacing } from '@/theme/dimensions';
import { BookRow } from '../books/BookRow';
import { PastMeetingRow } from '../meetings/PastMeetingRow';
import type { HistoryItem } from './useHistoryItems';

function formatDayInYear(time: number): string {
  return formatDate(time, { month: 'short', day: 'numeric' });
}

function FinishedBookRow({
  clubId,
  book,
  finishedOn,
}: FinishedBook & { clubId: string }): ReactElement {
  const navigation = useAppNavigation();
  const rating = useClubValue(clubId, (records) => getAverageRating(records.rating.get(book.id)));
  return (
    <BookRow
      clubId={clubId}
      book={book}
      subtitle={book.authors.join(', ')}
      trailing={rating !== null && <RatingSummary rating={rating} isCompact />}
      onPress={() => navigation.navigate('Book', { clubId, bookId: book.id })}
    >
      <Text variant="caption">Finished {formatDayInYear(parseCalendarDate(finishedOn))}</Text>
    </BookRow>
  );
}

function PollResultRow({ clubId, result }: { clubId: string; result: PollResult }): ReactElement {
  const navigation = useAppNavigation();
  const winner = useClubValue(clubId, (records) => records.book.get(result.winnerBookId ?? ''));
  const rowProps = {
    subtitle: describeWinningMargin(result),
    children: <Text variant="caption">Closed {formatDayInYear(result.closedAt)}</Text>,
    trailingIcon: ChevronRightIcon,
    onPress: () => navigation.navigate('Poll', { clubId, pollId: result.pollId }),
  };
  return winner ? (
    <BookRow clubId={clubId} book={winner} {...rowProps} />
  ) : (
    <ListRow icon={ListOrderedIcon} title="No winner" titleVariant="itemTitle" {...rowProps} />
  );
}

export const HistoryRow = memo(function HistoryRow({
  clubId,
  item,
}: {
  clubId: string;
  item: HistoryItem;
}): ReactElement {
  if (item.type === 'year') {
    return (
      <View style={styles.year}>
        <Section title={String(item.year)} />
      </View>
    );
  }
  return (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'book' && <FinishedBookRow clubId={clubId} {...item.finishedBook} />}
      {item.type === 'meeting' && (
        <PastMeetingRow clubId={clubId} meeting={item.meeting} isReadOnly />
      )}
      {item.type === 'poll' && <PollResultRow clubId={clubId} result={item.result} />}
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  year: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
