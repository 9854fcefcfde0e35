import { createSelector } from 'reselect';
import type { RecordData } from '../records/recordSchemas';
import { listValues, type ZoneRecords } from '../records/ZoneRecords';

export type Club = RecordData<'club'>;
export type Member = RecordData<'member'>;

/** A member as displayed. A former member has no `id`, so nothing on screen identifies them. */
export type Person = { id: string | null; name: string };

export function selectClub(records: ZoneRecords): Club | undefined {
  return records.club.values().next().value;
}

export function isActiveMember(records: ZoneRecords, userId: string): boolean {
  return records.member.get(userId)?.leftAt === null;
}

/** The current members, in the order in which they joined. */
export const selectMembers = createSelector(
  [(records: ZoneRecords) => records.member],
  (members): Member[] =>
    listValues(members)
      .filter((member) => member.leftAt === null)
      .sort((first, second) => first.joinedAt - second.joinedAt || (first.id < second.id ? -1 : 1)),
);

export function toPerson(member: Member | undefined): Person {
  if (member?.leftAt !== null) return { id: null, name: 'Former member' };
  return { id: member.id, name: member.displayName || 'New member' };
}

/**
 * - `member`: the club is listed.
 * - `invited`: the account can access the zone but has not joined the club.
 * - `hidden`: the club has not downloaded yet, or the user left and access is not yet revoked.
 */
export function getMembershipStatus(
  records: ZoneRecords,
  userId: string,
): 'member' | 'invited' | 'hidden' {
  if (!selectClub(records) || records.member.get(userId)?.isRevocationPending) return 'hidden';
  return isActiveMember(records, userId) ? 'member' : 'invited';
}

/** The name that the user has in the club they joined last, or an empty string. */
export function findKnownDisplayName(zones: Iterable<ZoneRecords>, userId: string): string {
  const memberships = Array.from(zones)
    .flatMap((records) => records.member.get(userId) ?? [])
    .filter((member) => member.displayName)
    .sort((first, second) => second.joinedAt - first.joinedAt);
  return memberships[0]?.displayName ?? '';
}
