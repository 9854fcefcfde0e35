import { LogOutIcon, PencilIcon, TrashIcon, UsersIcon } from '@/components/icons';
import { useSheet } from '@/components/sheet/SheetContext';
import { showToast } from '@/components/Toasts';
import { createClubNameConfirmationSchema } from '@/domain/clubs/clubInput';
import { selectClub } from '@/domain/clubs/selectClub';
import { formatCount } from '@/domain/formatText';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useClubValue } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';
import { SingleFieldForm } from '../common/SingleFieldForm';
import { useIsOwner } from './useIsOwner';

/** Returns the function that opens the header menu of Club home. */
export function useClubMenu(clubId: string): () => void {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const actions = useActions();
  const { name = '', description } = useClubValue(clubId, selectClub) ?? {};
  const isOwner = useIsOwner(clubId);

  function showClubs(message: string): void {
    navigation.popTo('Clubs');
    showToast(message);
  }

  async function leaveClub(discardQueued: boolean): Promise<void> {
    const { hasLeft, queuedCount } = await actions.leaveClub(clubId, { discardQueued });
    if (hasLeft) return showClubs(`You left ${name}`);
    sheet.show({
      title: `${formatCount(queuedCount, 'change')} couldn't be uploaded`,
      message: `If you leave now, ${name} won't get ${queuedCount === 1 ? 'it' : 'them'}.`,
      buttons: [
        { label: 'Leave anyway', variant: 'danger', onPress: () => reportErrors(leaveClub(true)) },
      ],
      cancelLabel: 'Stay',
    });
  }

  function confirmLeave(): void {
    sheet.show({
      title: `Leave ${name}?`,
      message:
        "Your shared notes and ratings stay, shown as “Former member”. You'll need a new invitation to come back.",
      buttons: [
        { label: 'Leave club', variant: 'danger', onPress: () => reportErrors(leaveClub(false)) },
      ],
    });
  }

  function confirmDelete(): void {
    sheet.show({
      title: `Delete ${name}?`,
      message:
        "This removes the club, with its books, meetings and notes, for everyone. It can't be undone.",
      content: (
        <SingleFieldForm
          label="Type the club's name to confirm"
          autoCorrect={false}
          schema={createClubNameConfirmationSchema(name)}
          button={{ label: 'Delete for everyone', variant: 'danger' }}
          onSubmit={(typedName) =>
            actions.deleteClub(clubId, typedName).then(() => showClubs(`${name} was deleted`))
          }
        />
      ),
    });
  }

  return () =>
    sheet.show({
      title: name,
      message: description,
      options: [
        {
          label: 'Members',
          icon: UsersIcon,
          onPress: () => navigation.navigate('Members', { clubId }),
        },
        isOwner && {
          label: 'Edit club',
          icon: PencilIcon,
          onPress: () => navigation.navigate('EditClub', { clubId }),
        },
        isOwner
          ? { label: 'Delete club', icon: TrashIcon, isDestructive: true, onPress: confirmDelete }
          : { label: 'Leave club', icon: LogOutIcon, isDestructive: true, onPress: confirmLeave },
      ],
    });
}
