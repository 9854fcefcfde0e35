import { PencilIcon, TrashIcon } from '@/components/icons';
import { useSheet, type SheetOption } from '@/components/sheet/SheetContext';
import { truncateText } from '@/domain/formatText';
import { canManage } from '@/domain/permissions';
import { useClubValue } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';

type Target = {
  noun: 'note' | 'prompt';
  item: { authorId: string; text: string };
  onEdit: () => void;
  onDelete: () => Promise<void>;
};

const EXCERPT_LENGTH = 80;

/** The Edit and Delete options of a note or prompt. Empty unless the user may change it. */
export function useEditOptions(
  clubId: string,
  { noun, item, onEdit, onDelete }: Target,
): SheetOption[] {
  const sheet = useSheet();
  const canEdit = useClubValue(clubId, (records, userId) =>
    canManage({ records, userId }, item.authorId),
  );

  function confirmDelete(): void {
    sheet.show({
      title: `Delete this ${noun}?`,
      message: `“${truncateText(item.text, EXCERPT_LENGTH)}” will be deleted. This can't be undone.`,
      buttons: [
        { label: `Delete ${noun}`, variant: 'danger', onPress: () => reportErrors(onDelete()) },
      ],
    });
  }

  if (!canEdit) return [];
  return [
    { label: 'Edit', icon: PencilIcon, onPress: onEdit },
    { label: 'Delete', icon: TrashIcon, isDestructive: true, onPress: confirmDelete },
  ];
}
