import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { MegaphoneIcon } from '@/components/icons';
import { useSheet } from '@/components/sheet/SheetContext';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toPerson } from '@/domain/clubs/selectClub';
import { formatList } from '@/domain/formatText';
import { describeTurnout } from '@/domain/polls/describePolls';
import { getTurnout } from '@/domain/polls/selectBallots';
import { useClubContext } from '@/state/RuntimeContext';
import { sizes, spacing } from '@/theme/dimensions';
import { useIsNarrow } from '@/theme/useIsNarrow';
import { Byline } from '../members/Byline';

const MAX_LISTED_NAMES = 3;

type Props = { clubId: string; pollId: string; onRemind: () => unknown };

/** How many members voted. Pressing it lists everyone who has not. */
export function TurnoutSummary({ clubId, pollId, onRemind }: Props): ReactElement {
  const sheet = useSheet();
  const isNarrow = useIsNarrow();
  const { records, userId } = useClubContext(clubId);
  const turnout = getTurnout(records, pollId);
  const { voters, nonVoters } = turnout;
  const otherNames = nonVoters
    .filter(({ id }) => id !== userId)
    .map((member) => toPerson(member).name);
  const names = otherNames.length < nonVoters.length ? ['you', ...otherNames] : otherNames;
  const isComplete = nonVoters.length === 0;

  function showNonVoters(): void {
    sheet.show({
      title: 'Not voted yet',
      content: nonVoters.map(({ id }) => <Byline key={id} clubId={clubId} memberId={id} />),
    });
  }

  return (
    <Row>
      <Touchable disabled={isComplete} onPress={showNonVoters} style={styles.summary}>
        {!isNarrow && <AvatarStack members={voters} maxCount={3} />}
        <Column fill>
          <Text variant="label">{describeTurnout(turnout)}</Text>
          <Text variant="caption" numberOfLines={2}>
            {isComplete
              ? 'Everyone has voted'
              : `Waiting for ${formatList(names, MAX_LISTED_NAMES)}`}
          </Text>
        </Column>
      </Touchable>
      {otherNames.length > 0 && (
        <Button label="Remind" variant="text" isCompact icon={MegaphoneIcon} onPress={onRemind} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
