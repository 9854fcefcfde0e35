import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { textStyles, type TextVariant } from '@/theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'overline', 'figure'];

export function Text({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const colorName =
    color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary');
  return (
    <NativeText
      // The large title starts at twice the body size, so it scales less.
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : 2}
      {...props}
      style={[
        textStyles[variant],
        { color: colors[colorName], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
