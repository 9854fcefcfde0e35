import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/Banner';
import { InfoIcon, MailOpenIcon } from '@/components/icons';
import { selectClub } from '@/domain/clubs/selectClub';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useAppState, useClubValue } from '@/state/RuntimeContext';
import { selectClubIds } from '@/state/selectors';
import { reportErrors } from '../common/reportErrors';

function InvitationBanner({ clubId }: { clubId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { joinClub } = useActions();
  const name = useClubValue(clubId, (records) => selectClub(records)?.name);

  async function joinInvitedClub(): Promise<void> {
    if (await reportErrors(joinClub(clubId))) navigation.navigate('ClubHome', { clubId });
  }

  return (
    <Banner
      tone="accent"
      icon={MailOpenIcon}
      message={`You're invited to ${name}.`}
      action={{ label: 'Join club', onPress: joinInvitedClub }}
    />
  );
}

/** Clubs that were removed from the device, and clubs that the user can access but has not joined. */
export function ClubNotices(): ReactElement {
  const { dismissRemovalNotice } = useActions();
  const removalNotices = useAppState((state) => state.removalNotices);
  const memberClubIds = useAppState(useShallow((state) => selectClubIds(state, 'member')));
  const invitedClubIds = useAppState(useShallow((state) => selectClubIds(state, 'invited')));
  return (
    <>
      {Object.entries(removalNotices)
        .filter(([clubId]) => !memberClubIds.includes(clubId))
        .map(([clubId, message]) => (
          <Banner
            key={clubId}
            tone="warning"
            icon={InfoIcon}
            message={message}
            action={{ label: 'Dismiss', onPress: () => reportErrors(dismissRemovalNotice(clubId)) }}
          />
        ))}
      {invitedClubIds.map((clubId) => (
        <InvitationBanner key={clubId} clubId={clubId} />
      ))}
    </>
  );
}
