import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/domain/formatDates';
import { isOwner } from '@/domain/permissions';
import { describeTurnout } from '@/domain/polls/describePolls';
import { findBallot, getTurnout, shuffleCandidates } from '@/domain/polls/selectBallots';
import { getPollStatus, type Poll } from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import { useClubContext, useNow } from '@/state/RuntimeContext';
import { useIsNarrow } from '@/theme/useIsNarrow';
import { ClubBookCover } from '../books/ClubBookCover';
import { BALLOT_UPLOAD_MESSAGES, useBallotUploadStatus } from './useBallotUploadStatus';
import { usePollControls } from './usePollControls';

const PREVIEW_COVER_COUNT = 3;

/** A poll on Now, while it is open or waiting for its count. */
export function PollCard({ clubId, poll }: { clubId: string; poll: Poll }): ReactElement {
  const navigation = useAppNavigation();
  const context = useClubContext(clubId);
  const { records, userId } = context;
  const now = useNow();
  const { confirmClose } = usePollControls(clubId, poll);
  const uploadStatus = useBallotUploadStatus(poll.id);
  const isNarrow = useIsNarrow();
  const isOpen = getPollStatus(records, poll, now) === 'open';
  const hasVoted = Boolean(findBallot(records, poll.id, userId));
  const books = shuffleCandidates(poll, userId).flatMap((bookId) => records.book.get(bookId) ?? []);
  const openPoll = (): void => navigation.navigate('Poll', { clubId, pollId: poll.id });
  const openTitle = hasVoted ? BALLOT_UPLOAD_MESSAGES[uploadStatus] : 'Vote for the next read';

  return (
    <Card isHighlighted>
      <Row gap="md">
        <Column fill>
          <Text variant="itemTitle" role="heading">
            {isOpen ? openTitle : 'The poll has closed'}
          </Text>
          <Text variant="caption">
            {isOpen ? describeTurnout(getTurnout(records, poll.id)) : 'Waiting for the count'}
          </Text>
          {isOpen && poll.closesAt !== null && (
            <Text variant="caption">Closes {formatDateTime(poll.closesAt, now)}</Text>
          )}
        </Column>
        <Row gap="xs">
          {books.slice(0, isNarrow ? 0 : PREVIEW_COVER_COUNT).map((book) => (
            <ClubBookCover key={book.id} clubId={clubId} book={book} size="tiny" />
          ))}
        </Row>
      </Row>
      {isOpen && !hasVoted ? (
        <Button label="Rank the books" onPress={openPoll} />
      ) : (
        <Row wrap>
          <Button
            label={isOpen ? 'Change ballot' : 'View poll'}
            variant="secondary"
            fill
            onPress={openPoll}
          />
          {isOpen && isOwner(context) && (
            <Button label="Close poll" fill onPress={() => confirmClose(openPoll)} />
          )}
        </Row>
      )}
    </Card>
  );
}
