import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { countBallots } from '@/domain/polls/countBallots';
import { countActiveBallots, getVoteCount } from '@/domain/polls/describeRounds';

const PARAMETERS = { seed: 1965, numRuns: 500 };

function generateElections(maxCandidateCount: number, maxBallotCount: number) {
  return fc.integer({ min: 2, max: maxCandidateCount }).chain((candidateCount) => {
    const candidateIds = [...'ABCDEFGHIJ'.slice(0, candidateCount)];
    const rankings = fc.array(fc.shuffledSubarray(candidateIds, { minLength: 1 }), {
      minLength: 1,
      maxLength: maxBallotCount,
      size: 'max',
    });
    return fc.record({ candidateIds: fc.constant(candidateIds), rankings });
  });
}

/** Runs in a child process, because `votes` depends on an ES module that Jest does not transform. */
function rankWithVotes(
  elections: { candidateIds: string[]; rankings: string[][] }[],
): string[][][] {
  const script = `
    import { json } from 'node:stream/consumers';
    import { InstantRunoff } from 'votes';
    const inputs = await json(process.stdin);
    console.log(JSON.stringify(inputs.map((input) => new InstantRunoff(input).ranking())));`;
  const inputs = elections.map(({ candidateIds, rankings }) => ({
    candidates: candidateIds,
    ballots: rankings.map((ranking) => ({ ranking: ranking.map((id) => [id]), weight: 1 })),
  }));
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: __dirname,
    encoding: 'utf8',
    input: JSON.stringify(inputs),
  });
  return JSON.parse(output);
}

const elections = generateElections(10, 20);

describe('countBallots on generated elections', () => {
  it('does not depend on the order of the ballots', () => {
    const shuffledElections = elections.chain((election) =>
      fc.tuple(
        fc.constant(election),
        fc.shuffledSubarray(election.rankings, { minLength: election.rankings.length }),
      ),
    );
    fc.assert(
      fc.property(shuffledElections, ([{ candidateIds, rankings }, shuffledRankings]) => {
        expect(countBallots(candidateIds, shuffledRankings)).toEqual(
          countBallots(candidateIds, rankings),
        );
      }),
      PARAMETERS,
    );
  });

  it('accounts for every ballot as a vote or as exhausted in each round', () => {
    fc.assert(
      fc.property(elections, ({ candidateIds, rankings }) => {
        for (const round of countBallots(candidateIds, rankings).rounds) {
          expect(countActiveBallots(round) + round.exhaustedCount).toBe(rankings.length);
        }
      }),
      PARAMETERS,
    );
  });

  it('transfers exactly the votes of the eliminated candidate', () => {
    fc.assert(
      fc.property(elections, ({ candidateIds, rankings }) => {
        for (const round of countBallots(candidateIds, rankings).rounds) {
          const transferCount = round.transfers.reduce((sum, { voteCount }) => sum + voteCount, 0);
          expect(transferCount).toBe(getVoteCount(round, round.eliminatedId));
        }
      }),
      PARAMETERS,
    );
  });

  it('elects a candidate with a majority of first choices in the first round', () => {
    fc.assert(
      fc.property(elections, fc.nat(), ({ candidateIds, rankings }, index) => {
        const expectedId = candidateIds[index % candidateIds.length];
        const majorityRankings = Array(rankings.length + 1).fill([expectedId]);
        const { winnerId, rounds } = countBallots(candidateIds, [...rankings, ...majorityRankings]);
        expect([winnerId, rounds.length]).toEqual([expectedId, 1]);
      }),
      PARAMETERS,
    );
  });

  it('has the winner and the eliminations of the votes package in counts without ties', () => {
    const counts = fc.sample(
      generateElections(6, 80)
        .map((election) => ({
          ...election,
          ...countBallots(election.candidateIds, election.rankings),
        }))
        .filter(({ rounds }) => rounds.every(({ tieBreak }) => tieBreak === null)),
      PARAMETERS,
    );
    const expectedRankings = rankWithVotes(counts);
    counts.forEach(({ winnerId, rounds }, index) => {
      const expectedRanking = expectedRankings[index];
      const eliminations = rounds.slice(0, -1).map(({ eliminatedId }) => [eliminatedId]);
      expect([winnerId]).toEqual(expectedRanking[0]);
      expect(eliminations).toEqual(expectedRanking.reverse().slice(0, eliminations.length));
    });
  });
});
