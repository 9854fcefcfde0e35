import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsDark } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/dimensions';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  /** A colour that washes in from the top left corner. */
  tint?: string;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, onPress, tint, isHighlighted, style }: Props): ReactElement {
  const styles = useStyles();
  const isDark = useIsDark();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    >
      {tint && <Gradient from={tint} opacity={isDark ? 0.45 : 0.2} end={{ x: 0.75, y: 0.6 }} />}
      {children}
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
