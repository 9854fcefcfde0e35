import { formatCount, formatList } from '../formatText';
import { getMajority, type Round } from './countBallots';

export type GetTitle = (bookId: string) => string;

/** One card of the results screen: a round, or consecutive rounds that moved no votes. */
export type RoundSummary = {
  label: string;
  activeBallotCount: number;
  majority: number;
  exhaustedCount: number;
  /** Most votes first. `gainedCount` is the part of `voteCount` transferred by the previous round. */
  bars: { bookId: string; voteCount: number; gainedCount: number; isEliminated: boolean }[];
  explanation: string;
};

export function getVoteCount(round: Round, bookId: string | null): number {
  return round.tallies.find(({ candidateId }) => candidateId === bookId)?.voteCount ?? 0;
}

export function countActiveBallots(round: Round): number {
  return round.tallies.reduce((sum, { voteCount }) => sum + voteCount, 0);
}

function describeTransfers({ transfers }: Round, getTitle: GetTitle): string {
  const [first] = transfers;
  if (first && transfers.length === 1) {
    const isSingle = first.voteCount === 1;
    const subject = `Its ${formatCount(first.voteCount, 'vote')}`;
    return first.candidateId
      ? `${subject} ${isSingle ? 'moves' : 'move'} to ${getTitle(first.candidateId)}.`
      : `${subject} ${isSingle ? 'has' : 'have'} no next choice.`;
  }
  const parts = transfers.map(({ candidateId, voteCount }) =>
    candidateId
      ? `${voteCount} ${voteCount === 1 ? 'moves' : 'move'} to ${getTitle(candidateId)}`
      : `${voteCount} ${voteCount === 1 ? 'has' : 'have'} no next choice`,
  );
  return `Of its votes, ${formatList(parts)}.`;
}

function describeElimination(round: Round, eliminatedId: string, getTitle: GetTitle): string {
  const title = getTitle(eliminatedId);
  if (!round.tieBreak) return `${title} had the fewest votes.`;
  const tiedTitles = formatList(round.tieBreak.tiedIds.map(getTitle));
  return round.tieBreak.rule === 'firstChoices'
    ? `${tiedTitles} tied for the fewest votes. ${title} is out because fewer members ranked it first.`
    : `${tiedTitles} tied on votes and on first choices. ${title} is out because it was proposed last.`;
}

function describeWin(round: Round, winnerId: string, getTitle: GetTitle): string {
  const voteCount = getVoteCount(round, winnerId);
  if (round.tieBreak) {
    const tiedTitles = formatList(round.tieBreak.tiedIds.map(getTitle));
    return `${tiedTitles} tied with ${formatCount(voteCount, 'vote')} each. ${getTitle(winnerId)} wins because it was proposed first.`;
  }
  return `${getTitle(winnerId)} wins with ${voteCount} of ${formatCount(countActiveBallots(round), 'vote')}, more than half.`;
}

function isEmptyElimination(round: Round | undefined): boolean {
  return Boolean(round?.eliminatedId) && round?.transfers.length === 0;
}

/** Explains each round. Books with no votes leave one per round, so those rounds share a summary. */
export function summarizeRounds(
  rounds: Round[],
  winnerId: string,
  getTitle: GetTitle,
): RoundSummary[] {
  return rounds.flatMap((round, index): RoundSummary[] => {
    const previousRound = rounds[index - 1];
    if (isEmptyElimination(round) && isEmptyElimination(previousRound)) return [];
    let lastIndex = index;
    while (isEmptyElimination(round) && isEmptyElimination(rounds[lastIndex + 1])) lastIndex++;
    const eliminatedIds = rounds
      .slice(index, lastIndex + 1)
      .flatMap(({ eliminatedId }) => eliminatedId ?? []);

    let explanation: string;
    if (!round.eliminatedId) {
      explanation = describeWin(round, winnerId, getTitle);
    } else if (isEmptyElimination(round)) {
      const pronoun = eliminatedIds.length === 1 ? 'it is' : 'they are';
      explanation = `No one ranked ${formatList(eliminatedIds.map(getTitle))} first, so ${pronoun} out.`;
    } else {
      explanation = `${describeElimination(round, round.eliminatedId, getTitle)} ${describeTransfers(round, getTitle)}`;
    }

    const activeBallotCount = countActiveBallots(round);
    const bars = round.tallies.map(({ candidateId, voteCount }) => ({
      bookId: candidateId,
      voteCount,
      gainedCount: previousRound ? voteCount - getVoteCount(previousRound, candidateId) : 0,
      isEliminated: eliminatedIds.includes(candidateId),
    }));
    bars.sort(
      (first, second) =>
        second.voteCount - first.voteCount ||
        Number(first.isEliminated) - Number(second.isEliminated),
    );
    return [
      {
        label: lastIndex === index ? `Round ${index + 1}` : `Rounds ${index + 1}–${lastIndex + 1}`,
        activeBallotCount,
        majority: getMajority(activeBallotCount),
        exhaustedCount: round.exhaustedCount,
        bars,
        explanation,
      },
    ];
  });
}
