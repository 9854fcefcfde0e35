import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { CircleAlertIcon, ClipboardPasteIcon, MailOpenIcon } from '@/components/icons';
import { Screen } from '@/components/screen/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { invitationLinkSchema } from '@/domain/clubs/clubInput';
import { NoAccountBanner } from '@/features/clubs/NoAccountBanner';
import { useInvitationAcceptance } from '@/features/members/useInvitationAcceptance';
import { reportErrors } from '@/features/common/reportErrors';
import type { RouteProps } from '@/navigation/types';
import { useAppState, useServices } from '@/state/RuntimeContext';

export function AcceptInvitationScreen({ route }: RouteProps<'AcceptInvitation'>): ReactElement {
  const receivedUrl = route.params?.url;
  const { clipboard } = useServices();
  const hasAccount = useAppState((state) => state.accountStatus === 'ready');
  const { isJoining, failure, acceptUrl } = useInvitationAcceptance(receivedUrl);
  const [text, setText] = useState(receivedUrl ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const link = invitationLinkSchema.safeParse(text);

  async function submitLink(): Promise<void> {
    setHasSubmitted(true);
    if (link.success && hasAccount) await acceptUrl(link.data);
  }

  return (
    <Screen
      title="Accept invitation"
      titleMode="compact"
      backButton="close"
      footer={
        !isJoining && <Button label="Join club" isDisabled={!hasAccount} onPress={submitLink} />
      }
    >
      {isJoining ? (
        <Column>
          <EmptyState
            icon={MailOpenIcon}
            title="Joining the club…"
            message="Getting its books, polls and meetings."
          />
          <SkeletonRows label="Joining the club" />
        </Column>
      ) : (
        <Column gap="lg">
          {!hasAccount && <NoAccountBanner />}
          {failure && <Banner tone="danger" icon={CircleAlertIcon} message={failure} />}
          <Text color="textSecondary">
            Open the invitation that the club's owner sent you, or paste its link here.
          </Text>
          <TextField
            label="Invitation link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="join"
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitLink}
            error={hasSubmitted ? link.error?.issues[0]?.message : undefined}
            accessory={
              <IconButton
                icon={ClipboardPasteIcon}
                label="Paste"
                isPlain
                onPress={() => reportErrors(clipboard.getText().then(setText))}
              />
            }
          />
        </Column>
      )}
    </Screen>
  );
}
