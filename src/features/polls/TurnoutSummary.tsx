import type { ReactElement } from 'react';
import { AvatarStack } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { MegaphoneIcon } from '@/components/icons';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatList } from '@/domain/formatText';
import { describeTurnout } from '@/domain/polls/describePolls';
import { getTurnout } from '@/domain/polls/selectBallots';
import { useClubContext } from '@/state/RuntimeContext';
import { listNames } from '../members/listNames';

const MAX_LISTED_NAMES = 6;

type Props = { clubId: string; pollId: string; onRemind: () => unknown };

export function TurnoutSummary({ clubId, pollId, onRemind }: Props): ReactElement {
  const { records, userId } = useClubContext(clubId);
  const turnout = getTurnout(records, pollId);
  const { voters, nonVoters } = turnout;
  return (
    <Row>
      <Column fill gap="xs">
        <Row wrap>
          <AvatarStack members={voters} maxCount={4} />
          <Text variant="label">{describeTurnout(turnout)}</Text>
        </Row>
        {nonVoters.length > 0 && (
          <Text variant="caption">
            Waiting for {formatList(listNames(nonVoters, userId), MAX_LISTED_NAMES)}
          </Text>
        )}
      </Column>
      {nonVoters.some(({ id }) => id !== userId) && (
        <Button label="Remind" variant="text" isCompact icon={MegaphoneIcon} onPress={onRemind} />
      )}
    </Row>
  );
}
