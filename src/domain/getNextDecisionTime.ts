import type { CommandContext } from './CommandContext';
import { listValues } from './records/ZoneRecords';

/**
 * The timestamp for starting a poll or choosing a book. Timestamps determine which poll is open and
 * which book is current, so a new decision must follow every known one even if the clock is slow.
 */
export function getNextDecisionTime({ records, now }: CommandContext): number {
  const decisionTimes = [
    ...listValues(records.reading).map((reading) => reading.chosenAt ?? 0),
    ...listValues(records.poll).map((poll) => Math.max(poll.createdAt, poll.closedAt ?? 0)),
  ];
  return decisionTimes.reduce((time, decisionTime) => Math.max(time, decisionTime + 1), now);
}
