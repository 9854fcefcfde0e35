import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import type { StarIcon } from './icons';

export type IconType = typeof StarIcon;

type Props = { icon: IconType; size?: number; color?: ColorName; isFilled?: boolean };

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={1.8}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
