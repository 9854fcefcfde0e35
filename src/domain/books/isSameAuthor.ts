import { normalizeText } from './normalizeText';

/** Generational suffixes, titles, and the life dates of catalog entries. */
const IGNORED_WORD = /^(?:jr|sr|dr|phd|\d{4})$/;
/** Capitals without a vowel, as in "JRR". With a vowel they may be a family name, as in "LIU". */
const JOINED_INITIALS = /\b[B-DF-HJ-NP-TV-XZ]{2,3}(?=[\s.,]|$)/g;

/** Returns the normalized words of `name`, with the family name last and initials separated. */
export function splitAuthorName(name: string): string[] {
  const hasLowerCase = name !== name.toUpperCase();
  const spacedName = hasLowerCase
    ? name.replace(JOINED_INITIALS, (initials) => [...initials].join(' '))
    : name;
  const [firstPart = '', ...otherParts] = spacedName.replace(/\(.*?\)/g, '').split(',');
  return normalizeText([...otherParts, firstPart].join(' '))
    .split(' ')
    .filter((word) => word !== '' && !IGNORED_WORD.test(word));
}

/** Compares two results of `splitAuthorName`. Given names may be abbreviated or omitted. */
export function isSameAuthor(first: string[], second: string[]): boolean {
  if (first.join('') === second.join('')) return true;
  if ([...first].sort().join(' ') === [...second].sort().join(' ')) return true;
  if (first.at(-1) !== second.at(-1)) return false;
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  return containsGivenNames(longer.slice(0, -1), shorter.slice(0, -1));
}

/** Whether `subsequence` occurs in `names` in order, with an initial matching its full name. */
function containsGivenNames(names: string[], subsequence: string[]): boolean {
  let matchCount = 0;
  for (const name of names) {
    const expectedName = subsequence[matchCount];
    if (expectedName === undefined) break;
    if (name === expectedName || name === expectedName[0] || name[0] === expectedName) matchCount++;
  }
  return matchCount === subsequence.length;
}
