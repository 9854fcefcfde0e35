import { useSheet } from '@/components/sheet/SheetContext';
import { selectCurrentBook, SENTENCE_TITLE_LENGTH, type Book } from '@/domain/books/selectBooks';
import { truncateText } from '@/domain/formatText';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useClubValue } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';

/**
 * Returns the function that makes a book the current read and shows it on Now. It asks what becomes
 * of an unfinished current read. With none, it asks for confirmation only if given `confirmation`.
 */
export function useChooseBook(clubId: string): (book: Book, confirmation?: string) => unknown {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const { chooseBook } = useActions();
  const currentBook = useClubValue(clubId, selectCurrentBook);

  return (book, confirmation) => {
    async function setCurrentRead(finishCurrent: boolean): Promise<boolean> {
      const isChosen = await reportErrors(chooseBook(clubId, book.id, { finishCurrent }));
      if (isChosen) navigation.popTo('ClubHome', { clubId, screen: 'Now', params: { clubId } });
      return isChosen;
    }

    if (currentBook) {
      return sheet.show({
        title: `Read ${book.title} now?`,
        message: `The club is reading ${truncateText(currentBook.title, SENTENCE_TITLE_LENGTH)}. Is that one finished, or does it go back to proposals?`,
        buttons: [
          { label: 'Mark it finished', onPress: () => setCurrentRead(true) },
          {
            label: 'Return it to proposals',
            variant: 'secondary',
            onPress: () => setCurrentRead(false),
          },
        ],
      });
    }
    if (!confirmation) return setCurrentRead(false);
    return sheet.show({
      title: `Read ${book.title} now?`,
      message: confirmation,
      buttons: [{ label: 'Make current read', onPress: () => setCurrentRead(false) }],
    });
  };
}
