import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CheckIcon, MessageCircleQuestionMarkIcon, NotebookPenIcon } from '@/components/icons';
import { DragListScreen } from '@/components/screen/DragListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Row } from '@/components/Stack';
import { showToast } from '@/components/Toasts';
import type { Book } from '@/domain/books/selectBooks';
import { formatDay, parseCalendarDate } from '@/domain/formatDates';
import { listNotes, listPrompts, type Prompt } from '@/domain/notes/selectNotes';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useAppState, useClubValue, useNow } from '@/state/RuntimeContext';
import { selectPrivateZone } from '@/state/selectors';
import { NoteCard } from '../notes/NoteCard';
import { PastPromptList } from '../notes/PastPromptList';
import { PromptCard } from '../notes/PromptCard';
import { reportErrors } from '../common/reportErrors';
import { BookHeader, getBookFrame } from './BookHeader';
import { RatingCard } from './RatingCard';
import { useBookControls } from './useBookControls';

/** The screen of the current read or a finished book. */
export function ReadDetail({ clubId, book }: { clubId: string; book: Book }): ReactElement {
  const bookId = book.id;
  const navigation = useAppNavigation();
  const actions = useActions();
  const now = useNow();
  const controls = useBookControls(clubId, book);
  const [tab, setTab] = useState<'notes' | 'prompts'>('notes');
  const finishedOn = useClubValue(clubId, (records) => records.reading.get(bookId)?.finishedOn);
  const sharedNotes = useClubValue(clubId, (records) => records.note.get(bookId));
  const privateNotes = useAppState((state) => selectPrivateZone(state).privateNote.get(bookId));
  const notes = useMemo(() => listNotes(sharedNotes, privateNotes), [sharedNotes, privateNotes]);
  const prompts = listPrompts(
    useClubValue(clubId, (records) => records.prompt.get(bookId)),
    useClubValue(clubId, (records) => records.promptOrder.get(bookId)?.promptIds),
  );
  const showsNotes = tab === 'notes';
  const editsPrompts = !showsNotes && !finishedOn;
  const canFinish = controls.isOwner && !finishedOn;

  function reorderPrompts(reordered: Prompt[]): void {
    void reportErrors(
      actions.reorderPrompts(
        clubId,
        bookId,
        reordered.map(({ id }) => id),
      ),
    );
  }

  async function finishBook(): Promise<void> {
    if (!(await reportErrors(actions.finishBook(clubId, bookId)))) return;
    showToast('Moved to History', {
      action: {
        label: 'Undo',
        onPress: () => reportErrors(actions.undoFinishBook(clubId, bookId)),
      },
    });
  }

  function renderBelowItems(): ReactElement | ReactElement[] | null {
    if (!showsNotes && finishedOn) return <PastPromptList prompts={prompts} />;
    if (!showsNotes) {
      return prompts.length > 0 ? null : (
        <EmptyState
          icon={MessageCircleQuestionMarkIcon}
          title="No prompts yet"
          message="Add a question to get the discussion going."
        />
      );
    }
    if (notes.length === 0)
      return (
        <EmptyState
          icon={NotebookPenIcon}
          title="No notes yet"
          message="Keep a thought for yourself, or share it with the club."
        />
      );
    return notes.map((note) => (
      <NoteCard key={`${note.id}.${note.isPrivate}`} clubId={clubId} note={note} />
    ));
  }

  return (
    <DragListScreen
      {...getBookFrame(book, controls)}
      items={editsPrompts ? prompts : []}
      onReorder={reorderPrompts}
      renderItem={({ item, drag, isActive }) => (
        <PromptCard
          clubId={clubId}
          prompt={item}
          prompts={prompts}
          isActive={isActive}
          onDragStart={drag}
          onReorder={reorderPrompts}
        />
      )}
      belowItems={renderBelowItems()}
      footer={
        <Row wrap>
          <Button
            label={editsPrompts ? 'Add a prompt' : 'Add a note'}
            variant={canFinish ? 'secondary' : 'primary'}
            fill
            onPress={() =>
              navigation.navigate(editsPrompts ? 'PromptForm' : 'NoteForm', { clubId, bookId })
            }
          />
          {canFinish && <Button label="Finished" icon={CheckIcon} fill onPress={finishBook} />}
        </Row>
      }
    >
      <BookHeader
        clubId={clubId}
        book={book}
        badge={
          finishedOn
            ? {
                label: `Finished ${formatDay(parseCalendarDate(finishedOn), now)}`,
                tone: 'success',
              }
            : { label: 'Reading now', tone: 'accent' }
        }
      />
      <RatingCard clubId={clubId} bookId={bookId} />
      <SegmentedControl
        label="Notes or prompts"
        value={tab}
        onChange={setTab}
        options={[
          { value: 'notes', label: `Notes ${notes.length}` },
          { value: 'prompts', label: `Prompts ${prompts.length}` },
        ]}
      />
    </DragListScreen>
  );
}
