import { countBallots } from '@/domain/polls/countBallots';
import { summarizeRounds } from '@/domain/polls/describeRounds';
import { parseRankings } from './parseRankings';

const TITLES = { A: 'Atonement', B: 'Beloved', C: 'Circe', D: 'Dune' };

function summarizeCount(candidates: string, notation: string) {
  const { winnerId, rounds } = countBallots([...candidates], parseRankings(notation));
  return summarizeRounds(rounds, winnerId, (bookId) => TITLES[bookId]);
}

describe('summarizeRounds', () => {
  it.each([
    ['a majority', 'AB', '2xA B', 0, 'Atonement wins with 2 of 3 votes, more than half.'],
    ['a win with one ballot', 'AB', 'B', 0, 'Beloved wins with 1 of 1 vote, more than half.'],
    [
      'one transferred vote',
      'ABC',
      '2xA BA 2xC',
      0,
      'Beloved had the fewest votes. Its 1 vote moves to Atonement.',
    ],
    [
      'several transferred votes',
      'ABC',
      '3xA 2xBA 3xC',
      0,
      'Beloved had the fewest votes. Its 2 votes move to Atonement.',
    ],
    [
      'one exhausted ballot',
      'ABC',
      '3xA 2xB C',
      0,
      'Circe had the fewest votes. Its 1 vote has no next choice.',
    ],
    [
      'several exhausted ballots',
      'ABC',
      '4xA 3xB 2xC',
      0,
      'Circe had the fewest votes. Its 2 votes have no next choice.',
    ],
    [
      'a transfer to several books',
      'ABC',
      '6xA 5xB 2xCA CB C',
      0,
      'Circe had the fewest votes. Of its votes, 2 move to Atonement, 1 moves to Beloved and 1 has no next choice.',
    ],
    [
      'a transfer with several exhausted ballots',
      'ABC',
      '5xA 4xB CA 2xC',
      0,
      'Circe had the fewest votes. Of its votes, 1 moves to Atonement and 2 have no next choice.',
    ],
    [
      'a tie decided by first choices',
      'ABCD',
      '4xA 2xB 3xC DB',
      1,
      'Beloved and Circe tied for the fewest votes. Beloved is out because fewer members ranked it first. Its 3 votes have no next choice.',
    ],
    [
      'a tie decided by proposal order',
      'ABC',
      '3xA 2xBC 2xCB',
      0,
      'Beloved and Circe tied on votes and on first choices. Circe is out because it was proposed last. Its 2 votes move to Beloved.',
    ],
    [
      'a tie of three books',
      'ABC',
      'A B CA',
      0,
      'Atonement, Beloved and Circe tied on votes and on first choices. Circe is out because it was proposed last. Its 1 vote moves to Atonement.',
    ],
    [
      'a final tie',
      'ABC',
      '4xB 3xA CA',
      1,
      'Atonement and Beloved tied with 4 votes each. Atonement wins because it was proposed first.',
    ],
    [
      'a final tie of one vote each',
      'AB',
      'A B',
      0,
      'Atonement and Beloved tied with 1 vote each. Atonement wins because it was proposed first.',
    ],
    ['one book without votes', 'ABC', 'A B', 0, 'No one ranked Circe first, so it is out.'],
    [
      'several books without votes',
      'ABCD',
      'A B',
      0,
      'No one ranked Dune and Circe first, so they are out.',
    ],
  ])('explains %s', (_description, candidates, notation, index, expected) => {
    expect(summarizeCount(candidates, notation)[index].explanation).toBe(expected);
  });

  it('merges consecutive rounds that move no votes', () => {
    expect(summarizeCount('ABCD', 'A B').map(({ label }) => label)).toEqual([
      'Rounds 1–2',
      'Round 3',
    ]);
  });

  it('lowers the majority as ballots are exhausted', () => {
    expect(summarizeCount('ABC', '3xA 2xB C')).toMatchObject([
      { activeBallotCount: 6, majority: 4, exhaustedCount: 0 },
      { activeBallotCount: 5, majority: 3, exhaustedCount: 1 },
    ]);
  });

  it('sorts the bars by votes and reports the transferred part', () => {
    expect(summarizeCount('ABC', '3xA 2xBC 2xCB')[1].bars).toEqual([
      { bookId: 'B', voteCount: 4, gainedCount: 2, isEliminated: false },
      { bookId: 'A', voteCount: 3, gainedCount: 0, isEliminated: false },
    ]);
  });

  it('sorts the eliminated book after the book it tied with', () => {
    expect(summarizeCount('ABCD', '4xA 2xB 3xC DB')[1].bars).toMatchObject([
      { bookId: 'A' },
      { bookId: 'C', isEliminated: false },
      { bookId: 'B', isEliminated: true },
    ]);
  });
});
