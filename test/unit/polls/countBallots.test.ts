import { countBallots, type Round } from '@/domain/polls/countBallots';
import { parseRankings } from './parseRankings';

const countVotes = (candidates: string, notation: string) =>
  countBallots([...candidates], parseRankings(notation));
const getTallies = ({ tallies }: Round) =>
  Object.fromEntries(tallies.map(({ candidateId, voteCount }) => [candidateId, voteCount]));

describe('countBallots', () => {
  it('eliminates the last candidate and transfers its vote', () => {
    const { winnerId, rounds } = countVotes('ABC', 'AB AC BA 2xCB');
    expect(winnerId).toBe('A');
    expect(rounds.map(getTallies)).toEqual([
      { A: 2, B: 1, C: 2 },
      { A: 3, C: 2 },
    ]);
    expect(rounds).toMatchObject([
      { eliminatedId: 'B', transfers: [{ candidateId: 'A', voteCount: 1 }], tieBreak: null },
      { eliminatedId: null, transfers: [], tieBreak: null },
    ]);
  });

  it('excludes exhausted ballots from the majority', () => {
    const { winnerId, rounds } = countVotes('ABC', '3xA 2xB C');
    expect(winnerId).toBe('A');
    expect(rounds.map(getTallies)).toEqual([
      { A: 3, B: 2, C: 1 },
      { A: 3, B: 2 },
    ]);
    expect(rounds).toMatchObject([
      { exhaustedCount: 0, transfers: [{ candidateId: null, voteCount: 1 }] },
      { exhaustedCount: 1 },
    ]);
  });

  it('eliminates only the later proposal when votes and first choices are tied', () => {
    const { winnerId, rounds } = countVotes('ABC', '3xA 2xBC 2xCB');
    expect(winnerId).toBe('B');
    expect(rounds[0]).toMatchObject({
      eliminatedId: 'C',
      tieBreak: { rule: 'proposalOrder', tiedIds: ['B', 'C'] },
    });
    expect(getTallies(rounds[1])).toEqual({ A: 3, B: 4 });
  });

  it('eliminates the earlier proposal when it has fewer first choices', () => {
    expect(countVotes('ABCD', '4xA 2xB 3xC DB').rounds[1]).toMatchObject({
      eliminatedId: 'B',
      tieBreak: { rule: 'firstChoices', tiedIds: ['B', 'C'] },
    });
  });

  it('applies proposal order only to the candidates that are also tied on first choices', () => {
    expect(countVotes('ABCDE', '3xA 3xB 4xC 5xD EA EB').rounds[1]).toMatchObject({
      eliminatedId: 'B',
      tieBreak: { rule: 'proposalOrder', tiedIds: ['A', 'B'] },
    });
  });

  it('gives a tie between two candidates to the earlier proposal in one round', () => {
    expect(countVotes('AB', 'B A')).toMatchObject({
      winnerId: 'A',
      rounds: [{ tieBreak: { rule: 'finalTie', tiedIds: ['A', 'B'] } }],
    });
  });

  it('gives a final tie to the earlier proposal although it has fewer first choices', () => {
    const { winnerId, rounds } = countVotes('ABC', '4xB 3xA CA');
    expect(winnerId).toBe('A');
    expect(getTallies(rounds[1])).toEqual({ A: 4, B: 4 });
    expect(rounds[1].tieBreak.rule).toBe('finalTie');
  });

  it('skips eliminated candidates in a transfer', () => {
    expect(countVotes('ABCD', '2xA 2xB CDB').winnerId).toBe('B');
  });

  it('has no winner without ballots', () => {
    expect(countBallots(['A', 'B'], [])).toEqual({ winnerId: null, rounds: [] });
  });

  it('has no winner when no ballot names a candidate', () => {
    expect(countBallots(['A', 'B'], [[], ['Z']])).toEqual({ winnerId: null, rounds: [] });
  });

  it('ignores unknown and repeated ids in a ranking', () => {
    expect(countVotes('ABC', 'ZAAB AC BBZA 2xCCB')).toEqual(countVotes('ABC', 'AB AC BA 2xCB'));
  });
});
