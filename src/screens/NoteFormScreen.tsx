import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { FormTextField } from '@/components/FormTextField';
import { LockIcon, UsersIcon } from '@/components/icons';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getBookTitle } from '@/domain/books/selectBooks';
import { findNote, MAX_NOTE_LENGTH, noteInputSchema } from '@/domain/notes/noteCommands';
import { DeletedWhileEditingBanner } from '@/features/common/DeletedWhileEditingBanner';
import { FormScreen, useSchemaForm } from '@/features/common/FormScreen';
import type { RouteProps } from '@/navigation/types';
import { createId } from '@/state/createId';
import { useActions, useAppState, useClubContext } from '@/state/RuntimeContext';
import { selectPrivateZone } from '@/state/selectors';

export function NoteFormScreen({ route }: RouteProps<'NoteForm'>): ReactElement {
  const { clubId, bookId, note: noteRef } = route.params;
  const { createNote, updateNote } = useActions();
  const { records, userId } = useClubContext(clubId);
  const privateRecords = useAppState(selectPrivateZone);
  const note = noteRef && findNote({ records, privateRecords }, noteRef);
  const [newNoteId] = useState(createId);
  const form = useSchemaForm(noteInputSchema, {
    text: note?.text ?? '',
    isPrivate: noteRef?.isPrivate ?? true,
  });
  const { field: privacy } = useController({ control: form.control, name: 'isPrivate' });
  // Saving with another visibility deletes the original record, which is not someone else's doing.
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <FormScreen
      title={noteRef ? 'Edit note' : 'New note'}
      form={form}
      submitLabel={privacy.value ? 'Save for only me' : 'Share with the club'}
      submitIcon={privacy.value ? LockIcon : UsersIcon}
      onSubmit={(input) =>
        noteRef ? updateNote(clubId, noteRef, input) : createNote(clubId, bookId, newNoteId, input)
      }
    >
      {noteRef && !note && !isSubmitting && <DeletedWhileEditingBanner noun="note" />}
      {(!note || note.authorId === userId) && (
        <SegmentedControl
          label="Who can see this note"
          value={privacy.value}
          onChange={privacy.onChange}
          options={[
            { value: true, label: 'Only me', icon: LockIcon },
            { value: false, label: 'The club', icon: UsersIcon },
          ]}
        />
      )}
      <FormTextField
        name="text"
        label="Note"
        placeholder="A thought, a favourite line, a page to come back to"
        hint={`On ${getBookTitle(records, bookId)}`}
        autoFocus
        minHeight={150}
        limit={MAX_NOTE_LENGTH}
      />
    </FormScreen>
  );
}
