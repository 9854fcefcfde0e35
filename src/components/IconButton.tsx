import type { ReactElement } from 'react';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes } from '@/theme/dimensions';
import { Icon, type IconType } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconType;
  label: string;
  onPress: () => void;
  /** Without the circle, for use inside a card or row. */
  isPlain?: boolean;
};

export function IconButton({ icon, label, onPress, isPlain }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.circle]}
    >
      <Icon icon={icon} color={isPlain ? 'textSecondary' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  circle: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
