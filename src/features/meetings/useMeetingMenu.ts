import { PencilIcon, TrashIcon } from '@/components/icons';
import { useSheet } from '@/components/sheet/SheetContext';
import { formatDateTime } from '@/domain/formatDates';
import type { Meeting } from '@/domain/meetings/selectMeetings';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useNow } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';

/** Returns the function that opens the menu of the owner or the host. */
export function useMeetingMenu(clubId: string): (meeting: Meeting) => void {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const { deleteMeeting } = useActions();
  const now = useNow();

  return ({ id: meetingId, startsAt }) => {
    const title = formatDateTime(startsAt, now);
    const confirmDelete = (): void =>
      sheet.show({
        title: 'Delete this meeting?',
        message: `The meeting on ${title} is removed for everyone, with its RSVPs and reminders.`,
        buttons: [
          {
            label: 'Delete meeting',
            variant: 'danger',
            onPress: () =>
              reportErrors(
                deleteMeeting(clubId, meetingId).then(() => navigation.goBack()),
                'Meeting deleted',
              ),
          },
        ],
      });
    sheet.show({
      title,
      options: [
        {
          label: 'Edit',
          icon: PencilIcon,
          onPress: () => navigation.navigate('MeetingForm', { clubId, meetingId }),
        },
        { label: 'Delete', icon: TrashIcon, isDestructive: true, onPress: confirmDelete },
      ],
    });
  };
}
