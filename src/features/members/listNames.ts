import { toPerson, type Member } from '@/domain/clubs/selectClub';

/** The names of `members` for use inside a sentence. The user comes first, as "you". */
export function listNames(members: Member[], userId: string): string[] {
  const otherNames = members
    .filter(({ id }) => id !== userId)
    .map((member) => toPerson(member).name);
  return otherNames.length < members.length ? ['you', ...otherNames] : otherNames;
}
