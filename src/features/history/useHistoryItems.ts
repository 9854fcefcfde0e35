import { useMemo } from 'react';
import { selectFinishedBooks, type FinishedBook } from '@/domain/books/selectHistory';
import { partitionMeetings, selectMeetings, type Meeting } from '@/domain/meetings/selectMeetings';
import { selectPollResults, type PollResult } from '@/domain/polls/selectPolls';
import { useClubValue, useNow } from '@/state/RuntimeContext';

export type HistoryView = 'books' | 'meetings' | 'polls';

type Entry = { key: string; year: number } & (
  | { type: 'book'; finishedBook: FinishedBook }
  | { type: 'meeting'; meeting: Meeting }
  | { type: 'poll'; result: PollResult }
);

export type HistoryItem =
  { type: 'year'; key: string; year: number } | (Entry & { isFirst: boolean; isLast: boolean });

/** Inserts a heading before each run of entries that share a year. */
function groupByYear(entries: Entry[]): HistoryItem[] {
  return entries.flatMap((entry, index): HistoryItem[] => {
    const { year } = entry;
    const item = {
      ...entry,
      isFirst: entries[index - 1]?.year !== year,
      isLast: entries[index + 1]?.year !== year,
    };
    return item.isFirst ? [{ type: 'year', key: `year.${entry.key}`, year }, item] : [item];
  });
}

/** The rows of one view of History, newest first. */
export function useHistoryItems(clubId: string, view: HistoryView): HistoryItem[] {
  const now = useNow();
  const books = useClubValue(clubId, selectFinishedBooks);
  const meetings = useClubValue(clubId, selectMeetings);
  const results = useClubValue(clubId, selectPollResults);

  return useMemo(() => {
    const getYear = (time: number): number => new Date(time).getFullYear();
    switch (view) {
      case 'books':
        return groupByYear(
          books.map((finishedBook) => ({
            type: 'book',
            key: finishedBook.book.id,
            year: Number(finishedBook.finishedOn.slice(0, 4)),
            finishedBook,
          })),
        );
      case 'meetings':
        return groupByYear(
          partitionMeetings(meetings, now).past.map((meeting) => ({
            type: 'meeting',
            key: meeting.id,
            year: getYear(meeting.startsAt),
            meeting,
          })),
        );
      case 'polls':
        return groupByYear(
          results.map((result) => ({
            type: 'poll',
            key: result.pollId,
            year: getYear(result.closedAt),
            result,
          })),
        );
    }
  }, [view, books, meetings, results, now]);
}
