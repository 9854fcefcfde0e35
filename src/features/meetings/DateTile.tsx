import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDate } from '@/domain/formatDates';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/dimensions';

export function DateTile({
  time,
  isPast = false,
}: {
  time: number;
  isPast?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isPast && styles.past]}>
      <Text
        variant="overline"
        color={isPast ? 'textSecondary' : 'accentText'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(time, { month: 'short' })}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.day}>
        {new Date(time).getDate()}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: 52,
    minHeight: 56,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.accentSurface,
  },
  past: { backgroundColor: colors.surfaceRaised },
  day: { lineHeight: 26 },
}));
