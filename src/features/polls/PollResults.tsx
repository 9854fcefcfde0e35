import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import {
  CircleAlertIcon,
  CircleXIcon,
  HourglassIcon,
  ListOrderedIcon,
  ShareIcon,
} from '@/components/icons';
import { Screen } from '@/components/screen/Screen';
import { getBookStatus, isReadStatus } from '@/domain/books/selectBooks';
import { isOwner } from '@/domain/permissions';
import { composeResultMessage } from '@/domain/polls/describePolls';
import {
  canCancelPoll,
  getPollStatus,
  wasWinnerChosen,
  type Poll,
} from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import {
  useActions,
  useAppState,
  useClubContext,
  useNow,
  useServices,
} from '@/state/RuntimeContext';
import { selectIsOffline } from '@/state/selectors';
import type { AppState } from '@/state/store';
import { useChooseBook } from '../books/useChooseBook';
import { reportErrors } from '../common/reportErrors';
import { CountedResult, OwnVoteBanner } from './CountedResult';
import { usePollControls } from './usePollControls';

function describePendingCount(state: AppState): string {
  if (selectIsOffline(state))
    return "The ballots will be counted when you're back online, so that none is missed.";
  return state.syncOutcome === 'failed'
    ? 'The ballots will be counted as soon as Longlist can sync.'
    : 'Collecting the last ballots and counting…';
}

type Props = { clubId: string; poll: Poll; hasUnsubmittedRanking: boolean };

/** The screen of a poll that is no longer open. */
export function PollResults({ clubId, poll, hasUnsubmittedRanking }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { shareSheet } = useServices();
  const { sync } = useActions();
  const context = useClubContext(clubId);
  const { records } = context;
  const now = useNow();
  const pendingCountMessage = useAppState(describePendingCount);
  const chooseBook = useChooseBook(clubId);
  const { confirmCancel } = usePollControls(clubId, poll);

  const status = getPollStatus(records, poll, now);
  const result = status === 'closed' ? records.pollResult.get(poll.id) : undefined;
  const winner = records.book.get(result?.winnerBookId ?? '');
  const canChoose =
    winner && !wasWinnerChosen(records, poll) && !isReadStatus(getBookStatus(records, winner.id));
  const proposalsButton = (
    <Button
      label="See proposals"
      variant="secondary"
      onPress={() =>
        navigation.popTo('ClubHome', { clubId, screen: 'Proposals', params: { clubId } })
      }
    />
  );

  return (
    <Screen
      title="Poll results"
      titleMode="compact"
      onRefresh={sync}
      actions={
        result &&
        winner && (
          <IconButton
            icon={ShareIcon}
            label="Share result"
            onPress={() =>
              reportErrors(shareSheet.shareText(composeResultMessage(records, result, winner.id)))
            }
          />
        )
      }
      footer={
        isOwner(context) &&
        (status === 'counting' || winner) &&
        canCancelPoll(records, poll, now) && (
          <>
            {canChoose && <Button label="Make current read" onPress={() => chooseBook(winner)} />}
            <Button label="Cancel poll" variant="dangerText" isCompact onPress={confirmCancel} />
          </>
        )
      }
    >
      {hasUnsubmittedRanking && status !== 'cancelled' && (
        <Banner
          tone="warning"
          icon={CircleAlertIcon}
          message="The poll closed while you were ranking, so that ranking wasn't submitted."
        />
      )}
      {status === 'counting' && (
        <EmptyState
          icon={HourglassIcon}
          title="The poll has closed"
          message={pendingCountMessage}
        />
      )}
      {status === 'cancelled' && (
        <EmptyState
          icon={CircleXIcon}
          title="This poll was cancelled"
          message="There's no winner, and its books stay in proposals."
        >
          {proposalsButton}
        </EmptyState>
      )}
      {result && winner && <CountedResult clubId={clubId} result={result} winner={winner} />}
      {result && !winner && (
        <>
          <OwnVoteBanner clubId={clubId} result={result} />
          <EmptyState
            icon={ListOrderedIcon}
            title="No winner"
            message="The poll closed with no ballots. Its books stay in proposals."
          >
            {proposalsButton}
          </EmptyState>
        </>
      )}
    </Screen>
  );
}
