import {
  composeResultMessage,
  composeVoteReminder,
  describeOwnVote,
  describePollRecord,
  describeWinningMargin,
} from '@/domain/polls/describePolls';
import { DAY } from '../../support/TestDevice';
import { parseRankings } from '../../unit/polls/parseRankings';
import { CLOSING_TIME, createPoll } from './createPoll';

/** In `notation`, D, K and C are Dune, Kindred and Circe. Maya votes first, then Tom. */
async function countPoll(notation: string) {
  const fixture = await createPoll({ memberNames: ['Tom', 'Priya', 'Sam', 'Ana'] });
  const { club, maya, pollId, dune, kindred, circe } = fixture;
  const bookIds = { D: dune, K: kindred, C: circe };
  const rankings = notation ? parseRankings(notation) : [];
  await club.submitBallots(
    pollId,
    rankings.map((ranking) => ranking.map((key) => bookIds[key])),
  );
  await club.closePoll(pollId);
  return { ...fixture, records: maya.getRecords(club.id), result: fixture.getResult() };
}

describe('describeWinningMargin', () => {
  it.each([
    ['KD 2xD 2xC', '3 of 5 votes in round 2'],
    ['K', '1 of 1 vote in round 1'],
    ['2xC 2xK', 'Tied 2–2, won as the earlier proposal'],
    ['', 'No one voted'],
  ])('describes the ballots "%s" as "%s"', async (notation, expected) => {
    expect(describeWinningMargin((await countPoll(notation)).result)).toBe(expected);
  });
});

describe('describeOwnVote', () => {
  it.each([
    ['2xD KD 2xC', 'Your vote went to Dune.'],
    ['KD 2xD 2xC', 'Your vote went to Kindred, then moved to Dune in round 2.'],
    ['K 2xD 2xC', 'Your vote went to Kindred, then had no choice left from round 2.'],
  ])('describes the first of the ballots "%s" as "%s"', async (notation, text) => {
    const { records, result } = await countPoll(notation);
    expect(describeOwnVote(records, result, 'maya')).toEqual({ text, isLate: false });
  });

  it('returns null for a member who did not vote', async () => {
    const { records, result } = await countPoll('D');
    expect(describeOwnVote(records, result, 'tom')).toBeNull();
  });
});

describe('describePollRecord', () => {
  it('distinguishes the winner, the runner-up and the other candidates', async () => {
    const { club, records, dune, kindred, circe } = await countPoll('KD 2xD 2xC');
    expect(
      [dune, circe, kindred].map((id) => describePollRecord(records, id, club.clock.now())),
    ).toEqual(['In 1 poll, winner in January', 'In 1 poll, runner-up in January', 'In 1 poll']);
  });

  it('names no runner-up in a unanimous poll', async () => {
    const { club, records, circe } = await countPoll('2xD');
    expect(describePollRecord(records, circe, club.clock.now())).toBe('In 1 poll');
  });

  it('counts every poll and adds the year of an earlier result', async () => {
    const { club, maya, dune, circe } = await countPoll('2xD C');
    club.clock.advance(365 * DAY);
    await club.closePoll(await club.startPoll([dune, circe]));
    expect(describePollRecord(maya.getRecords(club.id), circe, club.clock.now())).toBe(
      'In 2 polls, runner-up in January 2027',
    );
  });

  it('ignores a cancelled poll', async () => {
    const { club, maya, pollId, dune } = await countPoll('D');
    await maya.actions.cancelPoll(club.id, pollId);
    expect(describePollRecord(maya.getRecords(club.id), dune, club.clock.now())).toBeNull();
  });
});

describe('the texts to share', () => {
  it.each([
    [null, ''],
    [CLOSING_TIME, ' Voting closes Mon, Jan 11 · 1:00 PM.'],
  ])('remind members to vote when closesAt is %s', async (closesAt, deadline) => {
    const { club, maya, pollId, dune, getPoll } = await createPoll({ closesAt });
    await club.submitBallots(pollId, [[dune]]);
    const text = composeVoteReminder(maya.getRecords(club.id), getPoll(), club.clock.now());
    expect(text.replace(/\u202f/g, ' ').split('\n')).toEqual([
      'Tuesday Readers: time to choose our next read! Rank Dune, Kindred and Circe in Longlist.',
      `1 of 3 members voted so far.${deadline}`,
    ]);
  });

  it('announce the winner with each round, naming a book that was deleted since', async () => {
    const { club, maya, result, dune, kindred } = await countPoll('KD 2xD 2xC');
    await maya.actions.deleteBook(club.id, kindred);
    expect(composeResultMessage(maya.getRecords(club.id), result, dune).split('\n')).toEqual([
      'Tuesday Readers chose Dune!',
      '',
      'Round 1: Kindred had the fewest votes. Its 1 vote moves to Dune.',
      'Round 2: Dune wins with 3 of 5 votes, more than half.',
    ]);
  });
});
