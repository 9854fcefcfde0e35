import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { UserPlusIcon } from '@/components/icons';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { selectClub, selectMembers } from '@/domain/clubs/selectClub';
import { formatCount, joinDetails } from '@/domain/formatText';
import { useIsOwner } from '@/features/clubs/useIsOwner';
import { MemberRow } from '@/features/members/MemberRow';
import { useInvite } from '@/features/members/useInvite';
import { SyncStatus } from '@/features/common/SyncStatus';
import type { RouteProps } from '@/navigation/types';
import { useActions, useClubValue } from '@/state/RuntimeContext';

export function MembersScreen({ route }: RouteProps<'Members'>): ReactElement {
  const { clubId } = route.params;
  const { sync } = useActions();
  const club = useClubValue(clubId, selectClub);
  const members = useClubValue(clubId, selectMembers);
  const isOwner = useIsOwner(clubId);
  const startInvitation = useInvite(clubId);
  const ownerHint =
    members.length > 1
      ? 'Swipe a row to remove a member.'
      : "It's just you so far. People you invite appear here once they join.";

  return (
    <Screen
      title="Members"
      overline={joinDetails(club?.name, formatCount(members.length, 'member'))}
      status={<SyncStatus />}
      onRefresh={sync}
      footer={isOwner && <Button label="Invite" icon={UserPlusIcon} onPress={startInvitation} />}
    >
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} clubId={clubId} member={member} />
        ))}
      </RowGroup>
      <Text variant="caption">
        {isOwner ? ownerHint : "To add someone, ask the club's owner to invite them."}
      </Text>
    </Screen>
  );
}
