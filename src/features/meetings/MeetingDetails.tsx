import type { ReactElement } from 'react';
import {
  BellIcon,
  BookOpenIcon,
  ChevronRightIcon,
  CopyIcon,
  ExternalLinkIcon,
  LinkIcon,
  MapPinIcon,
  UserIcon,
} from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { showToast } from '@/components/Toasts';
import { findBook } from '@/domain/books/selectBooks';
import { describeReminders } from '@/domain/meetings/describeMeetings';
import { parseMeetingLink } from '@/domain/meetings/parseMeetingLink';
import type { Meeting } from '@/domain/meetings/selectMeetings';
import { useAppNavigation } from '@/navigation/types';
import { useClubValue, useServices } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';
import { useHostLabel } from './useHostLabel';

type Props = { clubId: string; meeting: Meeting; showsReminders: boolean };

export function MeetingDetails({ clubId, meeting, showsReminders }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { clipboard, externalApps } = useServices();
  const book = useClubValue(clubId, (records) => findBook(records, meeting.bookId));
  const hostLabel = useHostLabel(clubId, meeting);
  // The link was written on another device, so it is validated again before it can be opened.
  const link = parseMeetingLink(meeting.link ?? '');

  function copyLocation(): void {
    clipboard.setText(meeting.location);
    showToast('Location copied');
  }

  return (
    <RowGroup>
      {book && (
        <ListRow
          icon={BookOpenIcon}
          title={book.title}
          titleLineCount={2}
          trailingIcon={ChevronRightIcon}
          onPress={() => navigation.navigate('Book', { clubId, bookId: book.id })}
        />
      )}
      <ListRow icon={UserIcon} title={hostLabel} />
      {meeting.location !== '' && (
        <ListRow
          icon={MapPinIcon}
          title={meeting.location}
          aria-label={`Copy location: ${meeting.location}`}
          trailingIcon={CopyIcon}
          onPress={copyLocation}
        />
      )}
      {link && (
        <ListRow
          icon={LinkIcon}
          role="link"
          title={link.replace(/^https?:\/\/|\/$/g, '')}
          titleLineCount={1}
          trailingIcon={ExternalLinkIcon}
          onPress={() => reportErrors(externalApps.openUrl(link))}
        />
      )}
      {!link && meeting.link && (
        <ListRow
          icon={LinkIcon}
          color="textSecondary"
          title="The meeting's link isn't a web address, so it can't be opened"
        />
      )}
      {showsReminders && <ListRow icon={BellIcon} title={describeReminders(meeting)} />}
    </RowGroup>
  );
}
