import { useSheet } from '@/components/sheet/SheetContext';
import { inviteeEmailSchema } from '@/domain/clubs/clubInput';
import { useActions, useServices } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';
import { SingleFieldForm } from '../common/SingleFieldForm';

/** Returns the function that starts an invitation, asking for an address if the provider needs one. */
export function useInvite(clubId: string): () => unknown {
  const sheet = useSheet();
  const { cloudSync } = useServices();
  const { inviteMember } = useActions();
  if (!cloudSync.requiresInviteeEmail) return () => reportErrors(inviteMember(clubId));
  return () =>
    sheet.show({
      title: 'Invite a member',
      message:
        "Enter the address of their cloud account. Next, you'll choose how to send them the link.",
      content: (
        <SingleFieldForm
          label="Email address"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          schema={inviteeEmailSchema}
          button={{ label: 'Create invitation' }}
          onSubmit={(email) => inviteMember(clubId, email)}
        />
      ),
    });
}
