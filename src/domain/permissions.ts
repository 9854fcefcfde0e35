import { isActiveMember, selectClub } from './clubs/selectClub';
import type { ClubContext } from './CommandContext';
import { assertRule } from './UserFacingError';

export function isOwner({ records, userId }: ClubContext): boolean {
  return selectClub(records)?.ownerId === userId;
}

/** Whether the user may edit or delete a record that belongs to `memberId`. */
export function canManage(context: ClubContext, memberId: string): boolean {
  return context.userId === memberId || isOwner(context);
}

export function assertMember({ records, userId }: ClubContext): void {
  assertRule(isActiveMember(records, userId), "You're no longer a member of this club");
}

export function assertOwner(context: ClubContext): void {
  assertRule(isOwner(context), "Only the club's owner can do this");
}
