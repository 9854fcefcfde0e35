import { memo, type ReactElement } from 'react';
import { ChevronRightIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { findBook } from '@/domain/books/selectBooks';
import { formatWeekdayAndDay } from '@/domain/formatDates';
import { joinDetails } from '@/domain/formatText';
import type { Meeting } from '@/domain/meetings/selectMeetings';
import { useAppNavigation } from '@/navigation/types';
import { useClubValue, useNow } from '@/state/RuntimeContext';
import { DateTile } from './DateTile';
import { useHostLabel } from './useHostLabel';

type Props = { clubId: string; meeting: Meeting; isReadOnly?: boolean };

export const PastMeetingRow = memo(function PastMeetingRow({
  clubId,
  meeting,
  isReadOnly = false,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const hostLabel = useHostLabel(clubId, meeting);
  const bookTitle = useClubValue(clubId, (records) => findBook(records, meeting.bookId)?.title);
  return (
    <ListRow
      title={bookTitle ?? 'Club meeting'}
      titleVariant="itemTitle"
      subtitle={joinDetails(formatWeekdayAndDay(meeting.startsAt, now), hostLabel)}
      leading={<DateTile time={meeting.startsAt} isPast />}
      trailingIcon={ChevronRightIcon}
      onPress={() => navigation.navigate('Meeting', { clubId, meetingId: meeting.id, isReadOnly })}
    />
  );
});
