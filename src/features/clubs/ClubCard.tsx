import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { BookCover } from '@/components/BookCover';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { CalendarDaysIcon } from '@/components/icons';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { selectCurrentBook } from '@/domain/books/selectBooks';
import { selectClub, selectMembers } from '@/domain/clubs/selectClub';
import { formatDateTime } from '@/domain/formatDates';
import { findNextMeeting } from '@/domain/meetings/selectMeetings';
import { findBallot } from '@/domain/polls/selectBallots';
import { findOpenPoll } from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import { useClubContext, useNow } from '@/state/RuntimeContext';
import { spacing } from '@/theme/dimensions';
import { ClubBookCover } from '../books/ClubBookCover';

export function ClubCard({ clubId }: { clubId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { records, userId } = useClubContext(clubId);
  const now = useNow();
  const name = selectClub(records)?.name ?? '';
  const book = selectCurrentBook(records);
  const meeting = findNextMeeting(records, now);
  const poll = findOpenPoll(records, now);

  return (
    <Card onPress={() => navigation.navigate('ClubHome', { clubId })}>
      <Row gap="lg">
        {book ? (
          <ClubBookCover clubId={clubId} book={book} size="medium" />
        ) : (
          <BookCover title={name} size="medium" />
        )}
        <Column fill gap="xs">
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {book ? 'Reading ' : 'No current read'}
            <Text variant="caption" color="textPrimary">
              {book?.title}
            </Text>
          </Text>
          <Row style={styles.meeting}>
            <Icon icon={CalendarDaysIcon} size={14} color="textSecondary" />
            <Text variant="caption">
              {meeting ? formatDateTime(meeting.startsAt, now) : 'No meeting planned'}
            </Text>
          </Row>
          <Row spread wrap style={styles.members}>
            <AvatarStack members={selectMembers(records)} />
            {poll && !findBallot(records, poll.id, userId) && (
              <Badge label="Vote now" tone="accent" />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 20, lineHeight: 25 },
  meeting: { gap: 6 },
  members: { paddingTop: spacing.xs },
});
