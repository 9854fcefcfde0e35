import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '@/components/Toasts';
import { useAppNavigation } from '@/navigation/types';
import { describeError } from '@/state/errorMessages';
import { useActions, useAppState } from '@/state/RuntimeContext';

const FAILURE_MESSAGES = {
  invalid: "This invitation isn't valid, or it was revoked. Ask the club's owner for a new one.",
  offline: "Joining needs a connection. Try again when you're online.",
  cancelled: null,
};

type Acceptance = {
  isJoining: boolean;
  failure: string | null;
  acceptUrl: (url: string) => Promise<void>;
};

/** Accepts invitations and opens the club. `receivedUrl` is accepted as soon as there is an account. */
export function useInvitationAcceptance(receivedUrl: string | undefined): Acceptance {
  const navigation = useAppNavigation();
  const { acceptInvitation } = useActions();
  const hasAccount = useAppState((state) => state.accountStatus === 'ready');
  const [status, setStatus] = useState<Omit<Acceptance, 'acceptUrl'>>({
    isJoining: hasAccount && Boolean(receivedUrl),
    failure: null,
  });

  function requestAcceptance(url: string): Promise<void> {
    return acceptInvitation(url).then(
      (outcome) => {
        if (!('clubId' in outcome))
          return setStatus({ isJoining: false, failure: FAILURE_MESSAGES[outcome.status] });
        showToast(
          outcome.status === 'joined'
            ? 'Welcome to the club'
            : "You're already a member of this club",
        );
        if (navigation.isFocused()) navigation.replace('ClubHome', { clubId: outcome.clubId });
      },
      (error) => setStatus({ isJoining: false, failure: describeError(error) }),
    );
  }

  const acceptReceivedUrl = useEffectEvent(requestAcceptance);
  useEffect(() => {
    if (receivedUrl && hasAccount) void acceptReceivedUrl(receivedUrl);
  }, [receivedUrl, hasAccount]);

  return {
    ...status,
    acceptUrl(url) {
      setStatus({ isJoining: true, failure: null });
      return requestAcceptance(url);
    },
  };
}
