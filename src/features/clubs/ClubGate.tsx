import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { UsersIcon } from '@/components/icons';
import { Screen } from '@/components/screen/Screen';
import { getMembershipStatus } from '@/domain/clubs/selectClub';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useAppState, useClubValue } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';

/** Shows a club's screen only while the user is a member of that club. */
export function ClubGate({
  clubId,
  children,
}: {
  clubId: string;
  children: ReactElement;
}): ReactElement {
  const navigation = useAppNavigation();
  const { dismissRemovalNotice } = useActions();
  const isMember = useClubValue(
    clubId,
    (records, userId) => getMembershipStatus(records, userId) === 'member',
  );
  const notice = useAppState((state) => state.removalNotices[clubId]);
  if (isMember) return children;

  function showClubs(): void {
    navigation.popToTop();
    if (notice) void reportErrors(dismissRemovalNotice(clubId));
  }

  return (
    <Screen title="" titleMode="custom" backButton="none">
      <EmptyState
        icon={UsersIcon}
        title="This club is no longer here"
        message={notice ?? "It was deleted, or you're no longer a member."}
      >
        <Button label="Back to your clubs" onPress={showClubs} />
      </EmptyState>
    </Screen>
  );
}
