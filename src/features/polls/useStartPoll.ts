import { useSheet } from '@/components/sheet/SheetContext';
import { POLL_ALREADY_OPEN_MESSAGE } from '@/domain/polls/pollCommands';
import { findOpenPoll } from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import { useAppState } from '@/state/RuntimeContext';
import { selectZone } from '@/state/selectors';

export function useOpenPollId(clubId: string): string | undefined {
  return useAppState((state) => findOpenPoll(selectZone(state, clubId), state.now)?.id);
}

/** Returns the function that opens Start poll with `bookId` selected, unless a poll is open. */
export function useStartPoll(clubId: string): (bookId?: string) => void {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const pollId = useOpenPollId(clubId);

  return (bookId) => {
    if (!pollId) return navigation.navigate('StartPoll', { clubId, ...(bookId && { bookId }) });
    sheet.show({
      title: POLL_ALREADY_OPEN_MESSAGE,
      message: 'Close or cancel it before you start another.',
      buttons: [
        { label: 'Go to the poll', onPress: () => navigation.navigate('Poll', { clubId, pollId }) },
      ],
    });
  };
}
