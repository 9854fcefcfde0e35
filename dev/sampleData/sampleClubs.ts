import { addDays } from 'date-fns/addDays';
import { nextTuesday } from 'date-fns/nextTuesday';
import { set } from 'date-fns/set';
import { withdrawBook } from '@/domain/books/bookCommands';
import { toBookInput } from '@/domain/books/bookInput';
import { rateBook } from '@/domain/books/ratings';
import { chooseBook, finishBook } from '@/domain/books/readingCommands';
import { answerMeeting } from '@/domain/meetings/meetingCommands';
import { createNote } from '@/domain/notes/noteCommands';
import { createPrompt } from '@/domain/notes/promptCommands';
import catalog from '../../test/fakes/books.json';
import type { FakeCloud } from '../cloud/FakeCloud';
import { ClubSeeder } from './ClubSeeder';

const MEMBERS = { maya: 'Maya', tom: 'Tom', priya: 'Priya', jo: 'Jo', amir: 'Amir' };
const MEMBER_IDS = Object.keys(MEMBERS);

const PAST_READS = [
  { title: 'Never Let Me Go', stars: [5, 4, 4, 3, 5] },
  { title: 'Pachinko', stars: [4, 5, 5, 4] },
  { title: 'Middlemarch', stars: [4, 3, 5, 3, 3] },
  { title: 'Circe', stars: [4, 4, 3, 5] },
  { title: 'Small Things Like These', stars: [5, 5, 5, 4, 5] },
];

function getEveningTime(time: number, dayOffset: number, minutes = 30): number {
  return set(addDays(time, dayOffset), {
    hours: 19,
    minutes,
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}

function proposeFromCatalog(club: ClubSeeder, userId: string, title: string, pitch = ''): string {
  const book = catalog.find((entry) => entry.title === title)!;
  return club.proposeBook(
    userId,
    toBookInput({ ...book, pitch, coverUrl: `/covers/${book.coverFile}` }),
  );
}

function seedPastReads(club: ClubSeeder): void {
  for (const [index, { title, stars }] of PAST_READS.entries()) {
    const hostId = MEMBER_IDS[index]!;
    const bookId = proposeFromCatalog(club, hostId, title);
    club.runCommand('maya', chooseBook, bookId);
    const startsAt = getEveningTime(club.time, 28);
    const meetingId = club.scheduleMeeting(hostId, {
      startsAt,
      location: '14 Alder Street',
      reminderOffsetsMin: [1440, 120],
    });
    for (const [memberIndex, value] of stars.entries()) {
      club.runCommand(MEMBER_IDS[memberIndex]!, answerMeeting, meetingId, 'going');
      club.runCommand(MEMBER_IDS[memberIndex]!, rateBook, bookId, value);
    }
    club.time = startsAt;
    club.runCommand('maya', finishBook, bookId);
  }
}

function seedDiscussion(club: ClubSeeder, bookId: string, now: number): void {
  club.runCommand('maya', rateBook, bookId, 4);
  club.runCommand('tom', rateBook, bookId, 4);
  club.runCommand('priya', rateBook, bookId, 5);
  club.runCommand(
    'priya',
    createPrompt,
    bookId,
    club.createId(),
    'Is the House a prison or a refuge?',
  );
  club.runCommand(
    'tom',
    createPrompt,
    bookId,
    club.createId(),
    'When did you stop trusting the Other?',
  );
  club.runCommand('maya', createPrompt, bookId, club.createId(), 'Would you have gone back?');
  const notes = [
    [
      'priya',
      'Read the first fifty pages in one sitting. I keep drawing maps of the halls.',
      false,
    ],
    ['tom', 'The capital letters stop feeling strange after twenty pages.', false],
    ['maya', 'Reread the albatross chapter before we meet.', true],
  ] as const;
  for (const [index, [userId, text, isPrivate]] of notes.entries()) {
    club.time = getEveningTime(now, 2 * index - 5);
    club.runCommand(userId, createNote, bookId, club.createId(), { text, isPrivate });
  }
}

/** A club with history, a current read, proposals, an open poll and a meeting. Maya owns it. */
export function seedTuesdayReaders(cloud: FakeCloud, now: number): void {
  const club = new ClubSeeder(
    cloud,
    'sample-tuesday',
    'maya',
    nextTuesday(addDays(now, -168)).getTime(),
  );
  club.createClub(
    { name: 'Tuesday Readers', description: 'Mostly novels, every fourth Tuesday. Bring snacks.' },
    MEMBERS,
  );
  seedPastReads(club);

  const eleven = proposeFromCatalog(
    club,
    'jo',
    'Station Eleven',
    'Shakespeare after the end of the world. Far more hopeful than it sounds.',
  );
  const piranesi = proposeFromCatalog(
    club,
    'priya',
    'Piranesi',
    'Short, strange, and best read knowing nothing.',
  );
  const dune = proposeFromCatalog(
    club,
    'maya',
    'Dune',
    'We keep saying we will. This is the year.',
  );
  const mobyDick = proposeFromCatalog(club, 'tom', 'Moby-Dick', 'Hear me out.');
  const rankings = {
    maya: [dune, piranesi],
    tom: [dune],
    priya: [piranesi, eleven],
    jo: [eleven, piranesi],
    amir: [piranesi],
  };
  club.closePoll(club.startPoll([eleven, piranesi, dune, mobyDick], rankings));
  club.runCommand('maya', chooseBook, piranesi);
  club.runCommand('tom', withdrawBook, mobyDick);

  proposeFromCatalog(
    club,
    'amir',
    'The Left Hand of Darkness',
    'A winter book, and an argument waiting to happen.',
  );
  const remains = proposeFromCatalog(
    club,
    'tom',
    'The Remains of the Day',
    'Quiet, funny, and then it breaks your heart.',
  );
  const kindred = proposeFromCatalog(
    club,
    'priya',
    'Kindred',
    'Time travel with real stakes. I could not put it down.',
  );
  seedDiscussion(club, piranesi, now);
  club.startPoll(
    [eleven, dune, remains, kindred],
    { priya: [kindred, remains], jo: [remains, kindred], amir: [dune] },
    getEveningTime(now, 4, 0),
  );

  const meetingId = club.scheduleMeeting('maya', {
    startsAt: getEveningTime(nextTuesday(now).getTime(), 7),
    link: 'https://meet.example.org/tuesday',
    agenda: [
      { text: 'First impressions' },
      { text: 'Who is the House for?' },
      { text: 'Plan the spring picnic' },
    ],
  });
  for (const userId of ['maya', 'priya', 'amir'])
    club.runCommand(userId, answerMeeting, meetingId, 'going');
  club.runCommand('jo', answerMeeting, meetingId, 'maybe');
}

/** A smaller club in which Maya is a member, and whose poll ended in a tie. Jo owns it. */
export function seedBigBooks(cloud: FakeCloud, now: number): void {
  const club = new ClubSeeder(cloud, 'sample-big-books', 'jo', getEveningTime(now, -40));
  club.createClub(
    { name: 'Big Books Only', description: '' },
    { jo: 'Jo', sam: 'Sam', maya: 'Maya', amir: 'Amir' },
  );
  club.runCommand('jo', chooseBook, proposeFromCatalog(club, 'sam', 'The Overstory'));
  const first = proposeFromCatalog(
    club,
    'maya',
    'The Secret History',
    'Six students, one body, a great deal of Greek.',
  );
  const second = club.proposeBook('amir', {
    title: 'A Suitable Boy',
    authors: 'Vikram Seth',
    pageCount: '1349',
  });
  club.time = getEveningTime(now, -2);
  club.closePoll(
    club.startPoll([first, second], {
      jo: [second],
      sam: [first],
      maya: [first, second],
      amir: [second, first],
    }),
  );
  club.scheduleMeeting('sam', {
    startsAt: getEveningTime(now, 27, 0),
    location: 'The reading room, Central Library',
  });
}
