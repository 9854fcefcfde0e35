/** Parses "2xAB C" as two ballots ranking A over B, and one ballot ranking only C. */
export function parseRankings(notation: string): string[][] {
  return notation.split(' ').flatMap((group) => {
    const [ranking = '', ballotCount = '1'] = group.split('x').reverse();
    return Array.from({ length: Number(ballotCount) }, () => [...ranking]);
  });
}
