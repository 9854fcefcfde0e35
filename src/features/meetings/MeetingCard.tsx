import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AvatarStack } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate, formatTime } from '@/domain/formatDates';
import { joinDetails } from '@/domain/formatText';
import { describeMeetingTiming } from '@/domain/meetings/describeMeetings';
import { listMembersByAnswer, type Meeting } from '@/domain/meetings/selectMeetings';
import type { ZoneRecords } from '@/domain/records/ZoneRecords';
import { useAppNavigation } from '@/navigation/types';
import { useClubValue, useNow } from '@/state/RuntimeContext';
import { spacing } from '@/theme/dimensions';
import { useIsNarrow } from '@/theme/useIsNarrow';
import { DateTile } from './DateTile';
import { RsvpControl } from './RsvpControl';
import { useHostLabel } from './useHostLabel';

/** An upcoming meeting, with one-tap RSVP. */
export const MeetingCard = memo(function MeetingCard({
  clubId,
  meeting,
}: {
  clubId: string;
  meeting: Meeting;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const hostLabel = useHostLabel(clubId, meeting);
  const attendees = useClubValue(
    clubId,
    useShallow((records: ZoneRecords) => listMembersByAnswer(records, meeting.id, 'going')),
  );
  const isNarrow = useIsNarrow();
  const venue = meeting.location || (meeting.link && 'Online');

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Meeting', { clubId, meetingId: meeting.id })}
        style={styles.summary}
      >
        <DateTile time={meeting.startsAt} />
        <Column fill>
          <Row spread gap="xs">
            <Text variant="itemTitle">
              {formatDate(meeting.startsAt, { weekday: 'long' })}, {formatTime(meeting.startsAt)}
            </Text>
            {!isNarrow && <AvatarStack members={attendees} maxCount={3} />}
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(describeMeetingTiming(meeting, now), hostLabel)}
          </Text>
          {venue ? (
            <Text variant="caption" numberOfLines={1}>
              {venue}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      <View style={styles.rsvp}>
        <RsvpControl clubId={clubId} meetingId={meeting.id} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  rsvp: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
