import { toPerson, type Person } from '@/domain/clubs/selectClub';
import { useClubValue, useUserId } from '@/state/RuntimeContext';

/** The member `memberId`. `label` is their name, or "You" for the user. */
export function usePerson(clubId: string, memberId: string): Person & { label: string } {
  const person = toPerson(useClubValue(clubId, (records) => records.member.get(memberId)));
  return { ...person, label: memberId === useUserId() ? 'You' : person.name };
}
