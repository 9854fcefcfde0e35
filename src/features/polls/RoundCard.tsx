import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCount, joinDetails } from '@/domain/formatText';
import type { GetTitle, RoundSummary } from '@/domain/polls/describeRounds';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/dimensions';

type BarProps = { title: string; bar: RoundSummary['bars'][number]; activeBallotCount: number };

/** The track spans the round's active ballots, so a bar that passes its middle has a majority. */
function VoteBar({
  title,
  bar: { voteCount, gainedCount, isEliminated },
  activeBallotCount,
}: BarProps): ReactElement {
  const styles = useStyles();
  const getWidth = (count: number): DimensionValue => `${(100 * count) / activeBallotCount}%`;
  const label = joinDetails(
    `${title}: ${formatCount(voteCount, 'vote')}`,
    gainedCount > 0 && `${gainedCount} gained`,
    isEliminated && 'out',
  );
  return (
    <Column gap="xs" accessible role="img" aria-label={label}>
      <Row>
        <Text
          color={isEliminated ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {gainedCount > 0 && (
          <Text variant="label" color="accentText" style={styles.count}>
            +{gainedCount}
          </Text>
        )}
        {isEliminated && <Badge label="Out" />}
        <Text variant="button" style={styles.count}>
          {voteCount}
        </Text>
      </Row>
      <View>
        <View style={styles.track}>
          <View
            style={[
              isEliminated ? styles.eliminated : styles.votes,
              { width: getWidth(voteCount - gainedCount) },
            ]}
          />
          <View style={[styles.gained, { width: getWidth(gainedCount) }]} />
        </View>
        <View style={styles.majorityLine} />
      </View>
    </Column>
  );
}

export function RoundCard({
  round,
  getTitle,
}: {
  round: RoundSummary;
  getTitle: GetTitle;
}): ReactElement {
  const { label, majority, bars, activeBallotCount, exhaustedCount, explanation } = round;
  return (
    <Card>
      <Row spread wrap>
        <Text variant="overline" role="heading">
          {label}
        </Text>
        <Text variant="caption">{majority} needed to win</Text>
      </Row>
      {bars.map((bar) => (
        <VoteBar
          key={bar.bookId}
          title={getTitle(bar.bookId)}
          bar={bar}
          activeBallotCount={activeBallotCount}
        />
      ))}
      {exhaustedCount > 0 && (
        <Row>
          <Badge label={`${formatCount(exhaustedCount, 'ballot')} with no choice left`} />
        </Row>
      )}
      <Text variant="caption">{explanation}</Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  title: { flex: 1 },
  count: { flexShrink: 0, minWidth: 14, textAlign: 'right' },
  track: {
    height: 10,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  votes: { backgroundColor: colors.accent },
  gained: { backgroundColor: colors.accentMuted },
  eliminated: { backgroundColor: colors.borderStrong },
  majorityLine: {
    position: 'absolute',
    left: '50%',
    top: -3,
    bottom: -3,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
}));
