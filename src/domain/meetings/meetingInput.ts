import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { z } from 'zod';
import { selectCurrentBook } from '../books/selectBooks';
import type { ClubContext } from '../CommandContext';
import { timestampSchema } from '../records/recordSchemas';
import { createTextSchema } from '../validation';
import { parseMeetingLink } from './parseMeetingLink';
import { selectMeetings, type Meeting } from './selectMeetings';

export const MEETING_LIMITS = { location: 200, link: 2000, agendaItem: 200, agendaItemCount: 20 };

export const REMINDER_OPTIONS = [
  { offsetMin: 10_080, label: '1 week' },
  { offsetMin: 1440, label: '1 day' },
  { offsetMin: 120, label: '2 hours' },
  { offsetMin: 30, label: '30 minutes' },
];

const DURATION_MESSAGE = 'Enter 15 to 480 minutes';

export const meetingInputSchema = z.object({
  startsAt: timestampSchema,
  durationMin: z
    .string()
    .trim()
    .regex(/^\d+$/, DURATION_MESSAGE)
    .transform(Number)
    .pipe(z.number(DURATION_MESSAGE).min(15, DURATION_MESSAGE).max(480, DURATION_MESSAGE)),
  hostId: z.string(),
  bookId: z.string().nullable(),
  location: createTextSchema(MEETING_LIMITS.location),
  link: createTextSchema(MEETING_LIMITS.link)
    .refine(
      (text) => text === '' || parseMeetingLink(text) !== null,
      'Enter a full link that starts with http:// or https://',
    )
    .transform(parseMeetingLink),
  /** Blank items are dropped. */
  agenda: z
    .array(z.object({ text: createTextSchema(MEETING_LIMITS.agendaItem) }))
    .refine(
      (items) => items.filter(({ text }) => text).length <= MEETING_LIMITS.agendaItemCount,
      `An agenda has up to ${MEETING_LIMITS.agendaItemCount} items`,
    )
    .transform((items) => items.map(({ text }) => text).filter(Boolean)),
  reminderOffsetsMin: z
    .array(z.number())
    .transform((offsets) =>
      REMINDER_OPTIONS.map(({ offsetMin }) => offsetMin).filter((offset) =>
        offsets.includes(offset),
      ),
    ),
});

export type MeetingInput = z.input<typeof meetingInputSchema>;

export function toMeetingInput(meeting: Meeting): MeetingInput {
  return {
    startsAt: meeting.startsAt,
    durationMin: String(meeting.durationMin),
    hostId: meeting.hostId,
    bookId: meeting.bookId,
    location: meeting.location,
    link: meeting.link ?? '',
    agenda: meeting.agenda.map((text) => ({ text })),
    reminderOffsetsMin: meeting.reminderOffsetsMin,
  };
}

/** A meeting in a week that repeats the last one's time of day, duration, location, link and reminders. */
export function getNewMeetingInput({ records, userId }: ClubContext, now: number): MeetingInput {
  const last = selectMeetings(records).at(-1);
  const lastStart = last && new Date(last.startsAt);
  const timeOfDay = {
    hours: lastStart?.getHours() ?? 19,
    minutes: lastStart?.getMinutes() ?? 0,
    seconds: 0,
    milliseconds: 0,
  };
  return {
    startsAt: set(addDays(now, 7), timeOfDay).getTime(),
    durationMin: String(last?.durationMin ?? 120),
    hostId: userId,
    bookId: selectCurrentBook(records)?.id ?? null,
    location: last?.location ?? '',
    link: last?.link ?? '',
    agenda: [],
    reminderOffsetsMin: last?.reminderOffsetsMin ?? [1440],
  };
}
