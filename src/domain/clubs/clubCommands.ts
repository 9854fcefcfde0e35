import type { CommandContext } from '../CommandContext';
import { assertOwner, isOwner } from '../permissions';
import { putRecord, type Change } from '../records/Change';
import { listValues } from '../records/ZoneRecords';
import { assertRule } from '../UserFacingError';
import { parseInput } from '../validation';
import { clubInputSchema, displayNameSchema, type ClubInput } from './clubInput';
import { isActiveMember, selectClub, type Member } from './selectClub';

function getOwnMember({ records, userId }: CommandContext): Member {
  const member = records.member.get(userId);
  assertRule(member, "You're no longer a member of this club");
  return member;
}

export function createClub(
  context: CommandContext,
  clubId: string,
  input: ClubInput,
  displayName: string,
): Change[] {
  if (selectClub(context.records)) return [];
  const club = {
    ...parseInput(clubInputSchema, input),
    id: clubId,
    ownerId: context.userId,
    createdAt: context.now,
  };
  return [putRecord('club', club), ...joinClub(context, displayName)];
}

export function updateClub(context: CommandContext, input: ClubInput): Change[] {
  assertOwner(context);
  const club = selectClub(context.records);
  return club ? [putRecord('club', { ...club, ...parseInput(clubInputSchema, input) })] : [];
}

export function joinClub({ records, userId, now }: CommandContext, displayName: string): Change[] {
  if (isActiveMember(records, userId)) return [];
  const previous = records.member.get(userId);
  return [
    putRecord('member', {
      ...previous,
      id: userId,
      displayName: previous?.displayName || displayName,
      joinedAt: now,
      joinCount: (previous?.joinCount ?? 0) + 1,
      leftAt: null,
      isRevocationPending: false,
    }),
  ];
}

export function setDisplayName(context: CommandContext, name: string): Change[] {
  const displayName = parseInput(displayNameSchema, name);
  return [putRecord('member', { ...getOwnMember(context), displayName })];
}

export function leaveClub(context: CommandContext): Change[] {
  assertRule(!isOwner(context), "The owner can't leave the club, only delete it");
  return [
    putRecord('member', {
      ...getOwnMember(context),
      leftAt: context.now,
      isRevocationPending: true,
    }),
  ];
}

/** Records that the members in `memberIds` have no cloud access. */
export function markAccessRevoked(context: CommandContext, memberIds: string[]): Change[] {
  assertOwner(context);
  return listValues(context.records.member)
    .filter((member) => memberIds.includes(member.id) && member.id !== context.userId)
    .map((member) =>
      putRecord('member', {
        ...member,
        leftAt: member.leftAt ?? context.now,
        isRevocationPending: false,
      }),
    );
}
