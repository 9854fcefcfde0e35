import { CalendarClockIcon, CircleXIcon, MegaphoneIcon, TrophyIcon } from '@/components/icons';
import { useSheet } from '@/components/sheet/SheetContext';
import { composeVoteReminder, describeTurnout } from '@/domain/polls/describePolls';
import { getTurnout } from '@/domain/polls/selectBallots';
import type { Poll } from '@/domain/polls/selectPolls';
import { useActions, useClubContext, useNow, useServices } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';
import { ClosingTimeForm } from './ClosingTimeField';

type PollControls = {
  confirmClose(onClosed?: () => void): void;
  confirmCancel(): void;
  shareReminder(): Promise<boolean>;
  /** The owner's menu of an open poll. */
  showMenu(): void;
};

export function usePollControls(clubId: string, poll: Poll): PollControls {
  const sheet = useSheet();
  const { shareSheet } = useServices();
  const { closePoll, cancelPoll } = useActions();
  const { records } = useClubContext(clubId);
  const now = useNow();

  function confirmClose(onClosed?: () => void): void {
    sheet.show({
      title: 'Close the poll?',
      message: `${describeTurnout(getTurnout(records, poll.id))}. No more ballots are taken, and the result is final.`,
      buttons: [
        {
          label: 'Close and count',
          onPress: () => reportErrors(closePoll(clubId, poll.id).then(onClosed)),
        },
      ],
      cancelLabel: 'Keep it open',
    });
  }

  function confirmCancel(): void {
    sheet.show({
      title: 'Cancel this poll?',
      message: 'It ends for everyone with no winner. The books stay in proposals.',
      buttons: [
        {
          label: 'Cancel the poll',
          variant: 'danger',
          onPress: () => reportErrors(cancelPoll(clubId, poll.id)),
        },
      ],
      cancelLabel: 'Keep the poll',
    });
  }

  function shareReminder(): Promise<boolean> {
    return reportErrors(shareSheet.shareText(composeVoteReminder(records, poll, now)));
  }

  function showMenu(): void {
    sheet.show({
      title: 'Poll',
      options: [
        { label: 'Close poll', icon: TrophyIcon, onPress: () => confirmClose() },
        {
          label: 'Change closing time',
          icon: CalendarClockIcon,
          onPress: () =>
            sheet.show({
              title: 'Change closing time',
              content: <ClosingTimeForm clubId={clubId} poll={poll} />,
            }),
        },
        { label: 'Send a reminder', icon: MegaphoneIcon, onPress: shareReminder },
        { label: 'Cancel poll', icon: CircleXIcon, isDestructive: true, onPress: confirmCancel },
      ],
    });
  }

  return { confirmClose, confirmCancel, shareReminder, showMenu };
}
