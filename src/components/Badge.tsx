import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toneColors, useColors, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/dimensions';
import { Icon, type IconType } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconType };

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const colors = useColors();
  const { text, surface } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.input,
  },
  label: { fontSize: 12 },
});
