import { findBook } from '../books/selectBooks';
import { isActiveMember, selectClub } from '../clubs/selectClub';
import { MINUTE_MS } from '../formatDates';
import { joinDetails } from '../formatText';
import type { ZoneRecords } from '../records/ZoneRecords';
import { REMINDER_OPTIONS } from './meetingInput';
import { selectMeetings } from './selectMeetings';

/** Android's limit on pending trigger notifications. iOS allows 64. */
export const MAX_PENDING_REMINDERS = 50;

export type ExpectedReminder = {
  id: string;
  clubId: string;
  meetingId: string;
  at: number;
  title: string;
  body: string;
};

function computeClubReminders(
  records: ZoneRecords,
  userId: string,
  now: number,
): ExpectedReminder[] {
  const club = selectClub(records);
  if (!club || !isActiveMember(records, userId)) return [];
  return selectMeetings(records)
    .filter(
      (meeting) =>
        meeting.startsAt > now && records.rsvp.get(meeting.id)?.get(userId)?.answer !== 'no',
    )
    .flatMap((meeting) =>
      REMINDER_OPTIONS.filter(({ offsetMin }) =>
        meeting.reminderOffsetsMin.includes(offsetMin),
      ).map(({ offsetMin, label }) => ({
        id: `${meeting.id}.${offsetMin}`,
        clubId: club.id,
        meetingId: meeting.id,
        at: meeting.startsAt - offsetMin * MINUTE_MS,
        title: `${club.name} meets in ${label}`,
        body:
          joinDetails(findBook(records, meeting.bookId)?.title, meeting.location) ||
          'Tap for the details',
      })),
    );
}

/** The notifications that should be pending on this device at `now`, nearest first. */
export function computeReminders(
  zones: Iterable<ZoneRecords>,
  userId: string,
  now: number,
): ExpectedReminder[] {
  return Array.from(zones)
    .flatMap((records) => computeClubReminders(records, userId, now))
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_PENDING_REMINDERS);
}
