import type { Round } from '../records/recordSchemas';

export type { Round };

type Candidate = {
  id: string;
  /** The rankings that currently count for this candidate. */
  ballots: string[][];
  firstChoiceCount: number;
};

export function getMajority(activeBallotCount: number): number {
  return Math.floor(activeBallotCount / 2) + 1;
}

/** Gives each ballot to its highest-ranked remaining candidate. Returns the exhausted count. */
function assignBallots(ballots: string[][], remaining: Map<string, Candidate>): number {
  let exhaustedCount = 0;
  for (const ranking of ballots) {
    let candidate: Candidate | undefined;
    for (let rank = 0; !candidate && rank < ranking.length; rank++) {
      candidate = remaining.get(ranking[rank] as string);
    }
    if (candidate) candidate.ballots.push(ranking);
    else exhaustedCount++;
  }
  return exhaustedCount;
}

/** Fewest votes, then fewest first choices, then the latest proposal. */
function findLastCandidate(candidates: Candidate[]): {
  last: Candidate;
  tieBreak: Round['tieBreak'];
} {
  const last = candidates.reduce((lowest, candidate) =>
    (candidate.ballots.length - lowest.ballots.length ||
      candidate.firstChoiceCount - lowest.firstChoiceCount) <= 0
      ? candidate
      : lowest,
  );
  const tiedOnVotes = candidates.filter(({ ballots }) => ballots.length === last.ballots.length);
  if (tiedOnVotes.length === 1) return { last, tieBreak: null };
  const tiedOnBoth = tiedOnVotes.filter(
    ({ firstChoiceCount }) => firstChoiceCount === last.firstChoiceCount,
  );
  return {
    last,
    tieBreak:
      tiedOnBoth.length === 1
        ? { rule: 'firstChoices', tiedIds: tiedOnVotes.map(({ id }) => id) }
        : { rule: 'proposalOrder', tiedIds: tiedOnBoth.map(({ id }) => id) },
  };
}

/**
 * Counts `rankings` by instant runoff. `candidateIds` lists the earliest proposal first. Unknown
 * and repeated ids in a ranking are ignored. With no usable ballot there is no winner and no round.
 */
export function countBallots(
  candidateIds: string[],
  rankings: string[][],
): { winnerId: string | null; rounds: Round[] } {
  const remaining = new Map<string, Candidate>();
  for (const id of candidateIds) remaining.set(id, { id, ballots: [], firstChoiceCount: 0 });
  let exhaustedCount = assignBallots(rankings, remaining);
  if (exhaustedCount === rankings.length) return { winnerId: null, rounds: [] };

  const candidates = Array.from(remaining.values());
  for (const candidate of candidates) candidate.firstChoiceCount = candidate.ballots.length;

  const rounds: Round[] = [];
  for (;;) {
    const tallies = candidates.map(({ id, ballots }) => ({
      candidateId: id,
      voteCount: ballots.length,
    }));
    const round: Round = {
      tallies,
      exhaustedCount,
      eliminatedId: null,
      transfers: [],
      tieBreak: null,
    };
    rounds.push(round);

    const majority = getMajority(rankings.length - exhaustedCount);
    const winner = tallies.find(({ voteCount }) => voteCount >= majority);
    if (winner) return { winnerId: winner.candidateId, rounds };
    if (candidates.length === 2) {
      const tiedIds = candidates.map(({ id }) => id);
      round.tieBreak = { rule: 'finalTie', tiedIds };
      return { winnerId: tiedIds[0] ?? null, rounds };
    }

    const { last, tieBreak } = findLastCandidate(candidates);
    round.eliminatedId = last.id;
    round.tieBreak = tieBreak;
    remaining.delete(last.id);
    candidates.splice(candidates.indexOf(last), 1);
    if (last.ballots.length === 0) continue;

    const newlyExhaustedCount = assignBallots(last.ballots, remaining);
    exhaustedCount += newlyExhaustedCount;
    for (const { candidateId, voteCount } of tallies) {
      const gainedCount = (remaining.get(candidateId)?.ballots.length ?? 0) - voteCount;
      if (gainedCount > 0) round.transfers.push({ candidateId, voteCount: gainedCount });
    }
    if (newlyExhaustedCount > 0)
      round.transfers.push({ candidateId: null, voteCount: newlyExhaustedCount });
  }
}
