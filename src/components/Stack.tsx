import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '@/theme/dimensions';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent, and shrinks with it. */
  fill?: boolean;
};

export function Column({ gap, align, fill, style, ...props }: Props): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap: gap && spacing[gap], alignItems: align }, fill && styles.fill, style]}
    />
  );
}

export function Row({
  align = 'center',
  gap = 'sm',
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      align={align}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
