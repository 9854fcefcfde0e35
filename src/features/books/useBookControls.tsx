import {
  ArchiveIcon,
  ArchiveRestoreIcon,
  BookCheckIcon,
  CalendarDaysIcon,
  ListOrderedIcon,
  PencilIcon,
  TrashIcon,
  Undo2Icon,
} from '@/components/icons';
import { useSheet, type SheetOption } from '@/components/sheet/SheetContext';
import { BOOK_IN_POLL_MESSAGE } from '@/domain/books/bookCommands';
import {
  getBookStatus,
  isReadStatus,
  selectLatestReading,
  type Book,
  type BookStatus,
} from '@/domain/books/selectBooks';
import { canManage } from '@/domain/permissions';
import { isInUndecidedPoll } from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useAppState, useClubValue } from '@/state/RuntimeContext';
import { selectZone } from '@/state/selectors';
import { useIsOwner } from '../clubs/useIsOwner';
import { useStartPoll } from '../polls/useStartPoll';
import { reportErrors } from '../common/reportErrors';
import { FinishDateForm } from './FinishDateForm';
import { useChooseBook } from './useChooseBook';

export type BookControls = {
  status: BookStatus;
  isInPoll: boolean;
  isOwner: boolean;
  canEdit: boolean;
  showMenu(): void;
  pickDirectly(): unknown;
  startPoll(): void;
  restoreBook(): Promise<boolean>;
};

/** What the user can do with a book, by its status and their role. */
export function useBookControls(clubId: string, book: Book): BookControls {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const actions = useActions();
  const chooseBook = useChooseBook(clubId);
  const openStartPoll = useStartPoll(clubId);
  const isOwner = useIsOwner(clubId);
  const status = useClubValue(clubId, (records) => getBookStatus(records, book.id));
  const isManaged = useClubValue(clubId, (records, userId) =>
    canManage({ records, userId }, book.proposerId),
  );
  const isLatestReading = useClubValue(
    clubId,
    (records) => selectLatestReading(records)?.bookId === book.id,
  );
  const isInPoll = useAppState((state) =>
    isInUndecidedPoll(selectZone(state, clubId), book.id, state.now),
  );
  const canEdit = status === 'finished' ? isOwner : isManaged;
  const isRead = isReadStatus(status);
  const disabledReason = isInPoll ? BOOK_IN_POLL_MESSAGE : undefined;

  const startPoll = (): void => openStartPoll(book.id);
  const restoreBook = (): Promise<boolean> =>
    reportErrors(actions.restoreBook(clubId, book.id), 'Back in proposals');
  const pickDirectly = (): unknown =>
    chooseBook(
      book,
      `It becomes the club's current read without a vote.${isInPoll ? ' The poll stays open.' : ''}`,
    );

  async function deleteBook(): Promise<boolean> {
    const isDeleted = await reportErrors(actions.deleteBook(clubId, book.id), 'Book deleted');
    const { routes, index } = navigation.getState();
    if (isDeleted && routes[index]?.name === 'Book') navigation.goBack();
    return isDeleted;
  }

  function confirmDelete(): void {
    sheet.show({
      title: `Delete ${book.title}?`,
      message: isRead
        ? "It's removed for everyone, with its ratings, notes and prompts. This can't be undone."
        : "It's removed for everyone, with its pitch. This can't be undone.",
      buttons: [{ label: 'Delete book', variant: 'danger', onPress: deleteBook }],
    });
  }

  const optionsByStatus: Record<BookStatus, (SheetOption | false)[]> = {
    proposed: [
      isOwner && { label: 'Start ranked poll', icon: ListOrderedIcon, onPress: startPoll },
      isOwner && { label: 'Pick directly', icon: BookCheckIcon, onPress: pickDirectly },
      {
        label: 'Withdraw',
        icon: ArchiveIcon,
        disabledReason,
        onPress: () => reportErrors(actions.withdrawBook(clubId, book.id), 'Moved to Withdrawn'),
      },
    ],
    withdrawn: [{ label: 'Restore', icon: ArchiveRestoreIcon, onPress: restoreBook }],
    current: [
      isOwner && {
        label: 'Return to proposals',
        icon: Undo2Icon,
        onPress: () => reportErrors(actions.returnBookToProposals(clubId, book.id)),
      },
    ],
    finished: [
      isOwner && {
        label: 'Change finish date',
        icon: CalendarDaysIcon,
        onPress: () =>
          sheet.show({
            title: 'Change finish date',
            content: <FinishDateForm clubId={clubId} bookId={book.id} />,
          }),
      },
      isOwner && {
        label: isLatestReading ? 'Not finished: keep reading' : 'Not finished: return to proposals',
        icon: Undo2Icon,
        onPress: () => reportErrors(actions.undoFinishBook(clubId, book.id)),
      },
    ],
    deleted: [],
  };

  function showMenu(): void {
    sheet.show({
      title: book.title,
      options: [
        {
          label: 'Edit',
          icon: PencilIcon,
          onPress: () => navigation.navigate('BookForm', { clubId, bookId: book.id }),
        },
        ...optionsByStatus[status],
        (isOwner || !isRead) && {
          label: 'Delete',
          icon: TrashIcon,
          isDestructive: true,
          disabledReason,
          onPress: confirmDelete,
        },
      ],
    });
  }

  return { status, isInPoll, isOwner, canEdit, showMenu, pickDirectly, startPoll, restoreBook };
}
