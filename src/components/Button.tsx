import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'onAccent', fill: 'accent', border: 'accent' },
  secondary: { text: 'textPrimary', fill: 'surfaceRaised', border: 'border' },
  danger: { text: 'danger', fill: 'dangerSurface', border: 'dangerSurface' },
  text: { text: 'accentText', fill: 'transparent', border: 'transparent' },
  dangerText: { text: 'danger', fill: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

/** A local save ends sooner than this, so only network calls show the spinner. */
const SPINNER_DELAY_MS = 250;

export type ButtonProps = {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconType;
  isDisabled?: boolean;
  /** A smaller label and no side padding, for a text button inside a card. */
  isCompact?: boolean;
  /** Shares the width of a row with its siblings, and wraps if its label does not fit. */
  fill?: boolean;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isCompact,
  fill,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const palette = VARIANTS[variant];
  const isPending = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    const timerId = setTimeout(() => setIsBusy(true), SPINNER_DELAY_MS);
    await result.finally(() => {
      clearTimeout(timerId);
      isPending.current = false;
      setIsBusy(false);
    });
  }

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] },
        isCompact && styles.compact,
        fill && styles.fill,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[palette.text]} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 16 : 18} color={palette.text} />
      )}
      <Text variant={isCompact ? 'label' : 'button'} color={palette.text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
    gap: 6,
    borderRadius: 0,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
