import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { formatRating } from '@/components/Stars';
import { Text } from '@/components/Text';
import { selectHistoryTotals } from '@/domain/books/selectHistory';
import { formatNumber } from '@/domain/formatText';
import { useClubValue } from '@/state/RuntimeContext';

export function HistoryTotals({ clubId }: { clubId: string }): ReactElement | null {
  const { bookCount, pageCount, averageRating } = useClubValue(clubId, selectHistoryTotals);
  if (bookCount === 0) return null;
  const totals = [
    { label: bookCount === 1 ? 'Book' : 'Books', value: formatNumber(bookCount) },
    { label: 'Pages', value: pageCount > 0 ? formatNumber(pageCount) : '–' },
    { label: 'Avg rating', value: formatRating(averageRating) },
  ];
  return (
    <Card>
      <Row wrap style={styles.row}>
        {totals.map(({ label, value }) => (
          <Column key={label} align="center" accessible>
            <Text variant="heading">{value}</Text>
            <Text variant="overline">{label}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-around' },
});
