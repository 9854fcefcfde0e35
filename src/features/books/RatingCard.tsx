import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { useSheet } from '@/components/sheet/SheetContext';
import { Column, Row } from '@/components/Stack';
import { formatRating, RatingInput, RatingSummary } from '@/components/Stars';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getAverageRating } from '@/domain/books/ratings';
import { formatCount } from '@/domain/formatText';
import { listValues } from '@/domain/records/ZoneRecords';
import { useActions, useClubValue, useUserId } from '@/state/RuntimeContext';
import { sizes, spacing } from '@/theme/dimensions';
import { useIsNarrow } from '@/theme/useIsNarrow';
import { Byline } from '../members/Byline';
import { reportErrors } from '../common/reportErrors';

export function RatingCard({ clubId, bookId }: { clubId: string; bookId: string }): ReactElement {
  const sheet = useSheet();
  const { rateBook } = useActions();
  const userId = useUserId();
  const ratings = useClubValue(clubId, (records) => records.rating.get(bookId));
  const isNarrow = useIsNarrow();
  const average = getAverageRating(ratings);
  const countLabel = formatCount(ratings?.size ?? 0, 'rating');

  function showRatings(): void {
    sheet.show({
      title: countLabel,
      content: listValues(ratings)
        .sort((first, second) => second.stars - first.stars)
        .map(({ memberId, stars }) => (
          <Row key={memberId}>
            <Byline clubId={clubId} memberId={memberId} />
            <RatingSummary rating={stars} />
          </Row>
        )),
    });
  }

  return (
    <Card style={styles.card}>
      <Row spread wrap style={styles.row}>
        <Column>
          <Text variant="overline">Your rating</Text>
          <RatingInput
            value={ratings?.get(userId)?.stars ?? null}
            onChange={(stars) => reportErrors(rateBook(clubId, bookId, stars))}
          />
        </Column>
        {average !== null && (
          <Touchable
            aria-label={`Club average ${formatRating(average)}, ${countLabel}`}
            onPress={showRatings}
            style={isNarrow ? styles.averageLine : styles.average}
          >
            <Text variant={isNarrow ? 'heading' : 'title'}>{formatRating(average)}</Text>
            <Text variant="caption" color="accentText">
              {countLabel}
            </Text>
          </Touchable>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  averageLine: {
    width: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  average: { minWidth: sizes.touchTarget, alignItems: 'flex-end', paddingBottom: spacing.xs },
});
