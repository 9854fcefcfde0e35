import type { ReactElement } from 'react';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { useIsNarrow } from '@/theme/useIsNarrow';
import { Icon } from './Icon';
import { CheckIcon } from './icons';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export function Chip({ label, role, isSelected, onPress }: Props): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.chip, isNarrow && styles.narrow, isSelected && styles.selected]}>
        {isSelected && role === 'checkbox' && (
          <Icon icon={CheckIcon} size={14} color="accentText" />
        )}
        <Text
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'accentText' : 'textSecondary'}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.button },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  narrow: { paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
