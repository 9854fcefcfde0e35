import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from './formatText';

export const MINUTE_MS = 60_000;

// Formatters are not cached, because a cached one keeps the time zone it was created in.
export function formatDate(time: number, options: Intl.DateTimeFormatOptions): string {
  return new Date(time).toLocaleDateString(undefined, options);
}

function getYearOption(time: number, now: number): Intl.DateTimeFormatOptions {
  return isSameYear(time, now) ? {} : { year: 'numeric' };
}

/** "7:30 PM" */
export function formatTime(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Jan 8", with the year unless it is the year of `now`. */
export function formatDay(time: number, now: number): string {
  return formatDate(time, { month: 'short', day: 'numeric', ...getYearOption(time, now) });
}

/** "Tue, Jan 26" or "Tuesday, Jan 26", with the year unless it is the year of `now`. */
export function formatWeekdayAndDay(
  time: number,
  now: number,
  weekday: 'short' | 'long' = 'short',
): string {
  return formatDate(time, { weekday, month: 'short', day: 'numeric', ...getYearOption(time, now) });
}

/** "Tue, Jan 26 · 7:30 PM" */
export function formatDateTime(time: number, now: number): string {
  return `${formatWeekdayAndDay(time, now)} · ${formatTime(time)}`;
}

/** "March", with the year unless it is the year of `now`. */
export function formatMonth(time: number, now: number): string {
  return formatDate(time, { month: 'long', ...getYearOption(time, now) });
}

/** "Today", "Tomorrow", "Yesterday", "In 15 days" or "3 days ago". */
export function formatRelativeDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(time, now);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0
    ? `In ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} ago`;
}

/** "Today", "Yesterday", or the date of an earlier day. */
export function formatPastDay(time: number, now: number): string {
  return differenceInCalendarDays(now, time) <= 1
    ? formatRelativeDay(Math.min(time, now), now)
    : formatDay(time, now);
}

/** The device's calendar date at `time`, as YYYY-MM-DD. */
export function toCalendarDate(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** The start of a YYYY-MM-DD date in the device's time zone. */
export function parseCalendarDate(calendarDate: string): number {
  return parseISO(calendarDate).getTime();
}
