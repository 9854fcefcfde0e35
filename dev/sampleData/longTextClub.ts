import { addDays } from 'date-fns/addDays';
import { BOOK_LIMITS } from '@/domain/books/bookInput';
import { rateBook } from '@/domain/books/ratings';
import { addPastBook, chooseBook } from '@/domain/books/readingCommands';
import { toBookInput } from '@/domain/books/bookInput';
import { CLUB_LIMITS } from '@/domain/clubs/clubInput';
import { answerMeeting } from '@/domain/meetings/meetingCommands';
import { MEETING_LIMITS } from '@/domain/meetings/meetingInput';
import { createNote, MAX_NOTE_LENGTH } from '@/domain/notes/noteCommands';
import { createPrompt, MAX_PROMPT_LENGTH } from '@/domain/notes/promptCommands';
import type { FakeCloud } from '../cloud/FakeCloud';
import { ClubSeeder } from './ClubSeeder';

const OWNER_ID = 'long-texts';
const MEMBER_COUNT = 30;
const PROPOSAL_COUNT = 500;
const UNUSUAL_TITLES = [
  '🐋 Whale',
  '百年の孤独',
  'موسم الهجرة إلى الشمال',
  'Donaudampfschifffahrtsgesellschaftskapitänswitwe',
];

function createText(prefix: string, length: number): string {
  return `${prefix} `
    .padEnd(length, 'wonderfully extraordinary and interminable circumstances of ')
    .trim();
}

/** A club at every limit: the longest texts, 30 members, 500 proposals and polls of ten books. */
export function seedLongTextClub(cloud: FakeCloud, now: number): void {
  const club = new ClubSeeder(cloud, 'sample-long-texts', OWNER_ID, addDays(now, -9).getTime());
  const memberIds = [
    OWNER_ID,
    ...Array.from({ length: MEMBER_COUNT - 1 }, (_, index) => `member-${index}`),
  ];
  club.createClub(
    {
      name: createText('The Society of', CLUB_LIMITS.name),
      description: createText('About the', CLUB_LIMITS.description),
    },
    Object.fromEntries(
      memberIds.map((id, index) => [
        id,
        createText(['Wilhelmina', 'Bartholomew', 'Oluwaseun'][index % 3]!, CLUB_LIMITS.displayName),
      ]),
    ),
  );

  for (let index = 0; index < PROPOSAL_COUNT - 10; index++)
    club.proposeBook(OWNER_ID, { title: `Proposal ${index + 1}` });
  const details = {
    authors: createText('Maximiliana', BOOK_LIMITS.authors),
    pitch: createText('Read the', BOOK_LIMITS.pitch),
    year: '1999',
    pageCount: '99999',
  };
  const titles = [
    ...UNUSUAL_TITLES,
    ...['Seven', 'Nine', 'Many', 'Ten', 'Twelve', 'Forty', 'Countless'].map((word) =>
      createText(word, BOOK_LIMITS.title),
    ),
  ];
  const bookIds = titles.map((title, index) =>
    club.proposeBook(memberIds[index]!, { ...details, title }),
  );
  const currentId = bookIds.pop()!;
  const createRankings = (voterIds: string[]): Record<string, string[]> =>
    Object.fromEntries(
      voterIds.map((id, index) => [
        id,
        [bookIds[9 - ((index * index) % 7)]!, bookIds[4 + (index % 3)]!],
      ]),
    );
  club.closePoll(club.startPoll(bookIds, createRankings(memberIds)));
  club.runCommand(OWNER_ID, chooseBook, currentId);
  club.startPoll(bookIds, createRankings(memberIds.slice(12)), addDays(now, 400).getTime());

  const pastId = club.createId();
  club.runCommand(
    OWNER_ID,
    addPastBook,
    pastId,
    { ...toBookInput({}), ...details, title: createText('Former', BOOK_LIMITS.title) },
    club.time,
  );
  club.runCommand(OWNER_ID, rateBook, pastId, 3);
  club.runCommand('member-0', createNote, currentId, club.createId(), {
    text: createText('On the', MAX_NOTE_LENGTH),
    isPrivate: false,
  });
  club.runCommand(OWNER_ID, createNote, currentId, club.createId(), {
    text: 'W'.repeat(80),
    isPrivate: true,
  });
  club.runCommand(
    'member-1',
    createPrompt,
    currentId,
    club.createId(),
    createText('Why the', MAX_PROMPT_LENGTH),
  );
  const meetingId = club.scheduleMeeting('member-0', {
    startsAt: addDays(now, 380).getTime(),
    location: createText('The hall of', MEETING_LIMITS.location),
    link: `https://meet.example.org/${'x'.repeat(300)}`,
    agenda: Array.from({ length: MEETING_LIMITS.agendaItemCount }, () => ({
      text: createText('Discuss', MEETING_LIMITS.agendaItem),
    })),
    reminderOffsetsMin: [10_080, 1440, 120, 30],
  });
  for (const [index, memberId] of memberIds.entries()) {
    club.runCommand(
      memberId,
      answerMeeting,
      meetingId,
      (['going', 'maybe', 'no'] as const)[index % 3]!,
    );
    club.runCommand(memberId, rateBook, currentId, 1 + (index % 5));
  }
}
