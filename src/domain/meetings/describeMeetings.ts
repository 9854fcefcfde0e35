import { findBook } from '../books/selectBooks';
import { selectClub, toPerson } from '../clubs/selectClub';
import { formatDateTime, formatRelativeDay, formatTime } from '../formatDates';
import { formatList } from '../formatText';
import type { ZoneRecords } from '../records/ZoneRecords';
import { REMINDER_OPTIONS } from './meetingInput';
import { parseMeetingLink } from './parseMeetingLink';
import { getEndTime, isUpcoming, type Meeting } from './selectMeetings';

/** "In 15 days", or "Happening now" during the meeting. */
export function describeMeetingTiming(meeting: Meeting, now: number): string {
  return meeting.startsAt <= now && isUpcoming(meeting, now)
    ? 'Happening now'
    : formatRelativeDay(meeting.startsAt, now);
}

export function describeTimeRange(meeting: Meeting): string {
  return `${formatTime(meeting.startsAt)} – ${formatTime(getEndTime(meeting))}`;
}

/** "1 day and 2 hours before" */
export function describeReminders({ reminderOffsetsMin }: Meeting): string {
  const labels = REMINDER_OPTIONS.filter(({ offsetMin }) =>
    reminderOffsetsMin.includes(offsetMin),
  ).map(({ label }) => label);
  return labels.length ? `${formatList(labels)} before` : 'No reminders';
}

export function composeMeetingMessage(records: ZoneRecords, meeting: Meeting, now: number): string {
  const book = findBook(records, meeting.bookId);
  return [
    `${selectClub(records)?.name} meeting`,
    `${formatDateTime(meeting.startsAt, now)} – ${formatTime(getEndTime(meeting))}`,
    book && `Book: ${book.title}`,
    `Host: ${toPerson(records.member.get(meeting.hostId)).name}`,
    meeting.location && `Where: ${meeting.location}`,
    meeting.link && parseMeetingLink(meeting.link),
    ...meeting.agenda.map((item, index) => `${index + 1}. ${item}`),
  ]
    .filter(Boolean)
    .join('\n');
}
