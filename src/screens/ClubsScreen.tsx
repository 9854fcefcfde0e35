import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { CircleAlertIcon, MailOpenIcon, PlusIcon } from '@/components/icons';
import { Screen } from '@/components/screen/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { formatCount } from '@/domain/formatText';
import { ClubCard } from '@/features/clubs/ClubCard';
import { ClubNotices } from '@/features/clubs/ClubNotices';
import { NoAccountBanner } from '@/features/clubs/NoAccountBanner';
import { SyncStatus } from '@/features/common/SyncStatus';
import type { RouteProps } from '@/navigation/types';
import { useActions, useAppState } from '@/state/RuntimeContext';
import { selectClubIds } from '@/state/selectors';

export function ClubsScreen({ navigation }: RouteProps<'Clubs'>): ReactElement {
  const { sync } = useActions();
  const accountStatus = useAppState((state) => state.accountStatus);
  const isFirstSyncPending = useAppState((state) => state.isOnline && state.syncOutcome === null);
  const clubIds = useAppState(useShallow((state) => selectClubIds(state, 'member')));
  const hasClubs = clubIds.length > 0;
  const isDisabled = accountStatus !== 'ready';
  const createClub = (): void => navigation.navigate('NewClub');

  const newClubButton = (
    <Button label="New club" icon={PlusIcon} isDisabled={isDisabled} onPress={createClub} />
  );
  const invitationButton = (
    <Button
      label="Accept invitation"
      variant="secondary"
      icon={MailOpenIcon}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('AcceptInvitation')}
    />
  );

  function renderContent(): ReactElement {
    if (accountStatus === 'failed') {
      return (
        <EmptyState
          icon={CircleAlertIcon}
          title="Couldn't open your clubs"
          message="Longlist couldn't use this phone's storage. Free up some space if it's full."
        >
          <Button label="Try again" onPress={sync} />
        </EmptyState>
      );
    }
    if (hasClubs) {
      return (
        <>
          {clubIds.map((clubId) => (
            <ClubCard key={clubId} clubId={clubId} />
          ))}
          {invitationButton}
        </>
      );
    }
    if (accountStatus === 'loading' || (accountStatus === 'ready' && isFirstSyncPending)) {
      return <SkeletonRows label="Loading your clubs" />;
    }
    return (
      <EmptyState
        title="No clubs yet"
        message="Propose books with friends, rank them, and agree on what to read next."
      >
        {newClubButton}
        {invitationButton}
      </EmptyState>
    );
  }

  return (
    <Screen
      title="Your clubs"
      overline={hasClubs ? formatCount(clubIds.length, 'club') : 'Longlist'}
      backButton="none"
      status={<SyncStatus />}
      onRefresh={sync}
      actions={
        (hasClubs || (!isDisabled && isFirstSyncPending)) && (
          <IconButton icon={PlusIcon} label="New club" onPress={createClub} />
        )
      }
    >
      {accountStatus === 'signedOut' && <NoAccountBanner />}
      <ClubNotices />
      {renderContent()}
    </Screen>
  );
}
