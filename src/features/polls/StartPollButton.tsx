import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ListOrderedIcon } from '@/components/icons';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { selectBooksByStatus } from '@/domain/books/selectBooks';
import { MIN_CANDIDATES } from '@/domain/polls/pollCommands';
import { useAppNavigation } from '@/navigation/types';
import { useClubValue } from '@/state/RuntimeContext';
import { useIsOwner } from '../clubs/useIsOwner';
import { useOpenPollId, useStartPoll } from './useStartPoll';

/** Starts a poll, for the owner. While a poll is open, it leads every member to that poll instead. */
export function StartPollButton({ clubId }: { clubId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const isOwner = useIsOwner(clubId);
  const startPoll = useStartPoll(clubId);
  const pollId = useOpenPollId(clubId);
  const hasTooFewBooks = useClubValue(
    clubId,
    (records) => selectBooksByStatus(records).proposed.length < MIN_CANDIDATES,
  );

  if (pollId) {
    return (
      <Button
        label="Go to the open poll"
        icon={ListOrderedIcon}
        onPress={() => navigation.navigate('Poll', { clubId, pollId })}
      />
    );
  }
  if (!isOwner) return null;
  return (
    <Column gap="xs">
      <Button
        label="Start ranked poll"
        icon={ListOrderedIcon}
        isDisabled={hasTooFewBooks}
        onPress={() => startPoll()}
      />
      {hasTooFewBooks && (
        <Text variant="caption" isCentered>
          A poll needs at least {MIN_CANDIDATES} proposals
        </Text>
      )}
    </Column>
  );
}
