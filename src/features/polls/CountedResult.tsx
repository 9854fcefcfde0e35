import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { CircleAlertIcon, TrophyIcon, UserIcon } from '@/components/icons';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getBookTitle, type Book } from '@/domain/books/selectBooks';
import { formatDateTime } from '@/domain/formatDates';
import { formatCount } from '@/domain/formatText';
import { describeOwnVote, describeWinningMargin } from '@/domain/polls/describePolls';
import { summarizeRounds } from '@/domain/polls/describeRounds';
import type { PollResult } from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import { useClubContext, useNow } from '@/state/RuntimeContext';
import { FeaturedBookCard } from '../books/FeaturedBookCard';
import { RoundCard } from './RoundCard';

type Props = { clubId: string; result: PollResult };

export function OwnVoteBanner({ clubId, result }: Props): ReactElement | null {
  const { records, userId } = useClubContext(clubId);
  const ownVote = describeOwnVote(records, result, userId);
  if (!ownVote) return null;
  return (
    <Banner
      tone={ownVote.isLate ? 'warning' : 'accent'}
      icon={ownVote.isLate ? CircleAlertIcon : UserIcon}
      message={ownVote.text}
    />
  );
}

/** The winner, the user's own vote and the rounds. */
export function CountedResult({ clubId, result, winner }: Props & { winner: Book }): ReactElement {
  const navigation = useAppNavigation();
  const { records } = useClubContext(clubId);
  const now = useNow();
  const getTitle = (bookId: string): string => getBookTitle(records, bookId);
  return (
    <>
      <FeaturedBookCard
        clubId={clubId}
        book={winner}
        onPress={() => navigation.navigate('Book', { clubId, bookId: winner.id })}
        overline={
          <Row>
            <Icon icon={TrophyIcon} size={14} color="warning" />
            <Text variant="overline" color="warning">
              Winner
            </Text>
          </Row>
        }
      >
        <Text>{describeWinningMargin(result)}</Text>
      </FeaturedBookCard>
      <OwnVoteBanner clubId={clubId} result={result} />
      {summarizeRounds(result.rounds, winner.id, getTitle).map((round) => (
        <RoundCard key={round.label} round={round} getTitle={getTitle} />
      ))}
      <Text variant="caption" isCentered>
        The line marks half of the votes.{'\n'}
        {formatCount(result.ballots.length, 'ballot')} · Closed{' '}
        {formatDateTime(result.closedAt, now)}
      </Text>
    </>
  );
}
