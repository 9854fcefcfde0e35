import { createSelector } from 'reselect';
import { selectMembers, type Member } from '../clubs/selectClub';
import { MINUTE_MS } from '../formatDates';
import type { RecordData } from '../records/recordSchemas';
import { listValues, type ZoneRecords } from '../records/ZoneRecords';

export type Meeting = RecordData<'meeting'>;
export type RsvpAnswer = RecordData<'rsvp'>['answer'];

/** Earliest first. */
export const selectMeetings = createSelector(
  [(records: ZoneRecords) => records.meeting],
  (meetings): Meeting[] =>
    listValues(meetings).sort(
      (first, second) => first.startsAt - second.startsAt || (first.id < second.id ? -1 : 1),
    ),
);

export function getEndTime(meeting: Meeting): number {
  return meeting.startsAt + meeting.durationMin * MINUTE_MS;
}

/** A meeting in progress is still upcoming. */
export function isUpcoming(meeting: Meeting, now: number): boolean {
  return getEndTime(meeting) > now;
}

export function findNextMeeting(records: ZoneRecords, now: number): Meeting | undefined {
  return selectMeetings(records).find((meeting) => isUpcoming(meeting, now));
}

/** Splits `meetings`, given earliest first. Each list starts with the meeting nearest to `now`. */
export function partitionMeetings(
  meetings: Meeting[],
  now: number,
): { upcoming: Meeting[]; past: Meeting[] } {
  return {
    upcoming: meetings.filter((meeting) => isUpcoming(meeting, now)),
    past: meetings.filter((meeting) => !isUpcoming(meeting, now)).reverse(),
  };
}

/** The current members who gave `answer`; `undefined` selects those who have not answered. */
export function listMembersByAnswer(
  records: ZoneRecords,
  meetingId: string,
  answer: RsvpAnswer | undefined,
): Member[] {
  const rsvps = records.rsvp.get(meetingId);
  return selectMembers(records).filter((member) => rsvps?.get(member.id)?.answer === answer);
}
