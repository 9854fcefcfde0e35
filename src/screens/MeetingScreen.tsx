import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { BellOffIcon, EllipsisIcon, ShareIcon } from '@/components/icons';
import { NumberedList } from '@/components/NumberedList';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { formatWeekdayAndDay } from '@/domain/formatDates';
import { joinDetails } from '@/domain/formatText';
import {
  composeMeetingMessage,
  describeMeetingTiming,
  describeTimeRange,
} from '@/domain/meetings/describeMeetings';
import { isUpcoming } from '@/domain/meetings/selectMeetings';
import { canManage } from '@/domain/permissions';
import { MeetingDetails } from '@/features/meetings/MeetingDetails';
import { RsvpControl } from '@/features/meetings/RsvpControl';
import { RsvpList } from '@/features/meetings/RsvpList';
import { useMeetingMenu } from '@/features/meetings/useMeetingMenu';
import { MissingItemScreen } from '@/features/common/MissingItemScreen';
import { reportErrors } from '@/features/common/reportErrors';
import { SyncStatus } from '@/features/common/SyncStatus';
import type { RouteProps } from '@/navigation/types';
import {
  useActions,
  useAppState,
  useClubContext,
  useNow,
  useServices,
} from '@/state/RuntimeContext';

export function MeetingScreen({ route }: RouteProps<'Meeting'>): ReactElement {
  const { clubId, meetingId, isReadOnly } = route.params;
  const { shareSheet, externalApps } = useServices();
  const { sync } = useActions();
  const context = useClubContext(clubId);
  const now = useNow();
  const areRemindersDenied = useAppState((state) => state.areRemindersDenied);
  const showMenu = useMeetingMenu(clubId);
  const meeting = context.records.meeting.get(meetingId);
  if (!meeting) return <MissingItemScreen noun="meeting" />;
  const isUpcomingMeeting = isUpcoming(meeting, now);

  return (
    <Screen
      title={formatWeekdayAndDay(meeting.startsAt, now, 'long')}
      overline={joinDetails(
        isUpcomingMeeting ? describeMeetingTiming(meeting, now) : 'Past meeting',
        describeTimeRange(meeting),
      )}
      status={<SyncStatus />}
      onRefresh={sync}
      actions={
        <>
          <IconButton
            icon={ShareIcon}
            label="Share meeting"
            onPress={() =>
              reportErrors(
                shareSheet.shareText(composeMeetingMessage(context.records, meeting, now)),
              )
            }
          />
          {!isReadOnly && canManage(context, meeting.hostId) && (
            <IconButton
              icon={EllipsisIcon}
              label="Meeting options"
              onPress={() => showMenu(meeting)}
            />
          )}
        </>
      }
    >
      {isUpcomingMeeting && <RsvpControl clubId={clubId} meetingId={meetingId} showsCounts />}
      {isUpcomingMeeting && areRemindersDenied && (
        <Banner
          tone="warning"
          icon={BellOffIcon}
          message="Reminders are off — enable notifications in Settings"
          action={{
            label: 'Open Settings',
            onPress: () => reportErrors(externalApps.openSettings()),
          }}
        />
      )}
      <MeetingDetails clubId={clubId} meeting={meeting} showsReminders={isUpcomingMeeting} />
      {meeting.agenda.length > 0 && (
        <Section title="Agenda">
          <NumberedList items={meeting.agenda} />
        </Section>
      )}
      <RsvpList clubId={clubId} meetingId={meetingId} />
    </Screen>
  );
}
