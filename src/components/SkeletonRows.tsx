import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/dimensions';
import { COVER_WIDTHS } from './BookCover';
import { RowGroup } from './RowGroup';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;

/** The loading state of a list of books or clubs. `label` names what is loading. */
export function SkeletonRows({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      <RowGroup>
        {(['70%', '50%', '62%'] as const).map((width) => (
          <Row key={width} gap="md" style={styles.row}>
            <View style={styles.cover} />
            <Column fill gap="sm">
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { padding: spacing.md },
  cover: {
    width: COVER_WIDTHS.small,
    height: COVER_WIDTHS.small * 1.5,
    borderRadius: 5,
    backgroundColor: colors.border,
  },
  line: { width: '36%', height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
}));
