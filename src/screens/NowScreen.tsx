import type { ReactElement } from 'react';
import { Screen } from '@/components/screen/Screen';
import { selectCurrentBook } from '@/domain/books/selectBooks';
import { selectClub, selectMembers } from '@/domain/clubs/selectClub';
import { formatCount } from '@/domain/formatText';
import { findNextMeeting } from '@/domain/meetings/selectMeetings';
import { findUpNext, listUndecidedPolls } from '@/domain/polls/selectPolls';
import { CurrentReadCard } from '@/features/books/CurrentReadCard';
import { NoCurrentReadCard } from '@/features/books/NoCurrentReadCard';
import { SuggestedSteps } from '@/features/clubs/SuggestedSteps';
import { useTabFrame } from '@/features/clubs/useTabFrame';
import { MeetingCard } from '@/features/meetings/MeetingCard';
import { PollCard } from '@/features/polls/PollCard';
import { UpNextCard } from '@/features/polls/UpNextCard';
import type { TabProps } from '@/navigation/types';
import { useClubContext, useNow } from '@/state/RuntimeContext';

export function NowScreen({ route, navigation }: TabProps<'Now'>): ReactElement {
  const { clubId } = route.params;
  const { records } = useClubContext(clubId);
  const now = useNow();
  const frame = useTabFrame(clubId);

  const memberCount = selectMembers(records).length;
  const currentBook = selectCurrentBook(records);
  const polls = listUndecidedPolls(records, now);
  const upNext = findUpNext(records);
  const meeting = findNextMeeting(records, now);

  return (
    <Screen
      {...frame}
      title={selectClub(records)?.name ?? ''}
      overline={formatCount(memberCount, 'member')}
    >
      {currentBook && <CurrentReadCard clubId={clubId} book={currentBook} />}
      {!currentBook && !upNext && polls.length === 0 && (
        <NoCurrentReadCard
          clubId={clubId}
          onShowProposals={() => navigation.navigate('Proposals', { clubId })}
        />
      )}
      {upNext && <UpNextCard clubId={clubId} {...upNext} />}
      {polls.map((poll) => (
        <PollCard key={poll.id} clubId={clubId} poll={poll} />
      ))}
      {meeting && <MeetingCard clubId={clubId} meeting={meeting} />}
      <SuggestedSteps clubId={clubId} needsMembers={memberCount === 1} needsMeeting={!meeting} />
    </Screen>
  );
}
