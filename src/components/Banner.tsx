import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toneColors, useColors, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/dimensions';
import { Button } from './Button';
import { Icon, type IconType } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  message: string;
  icon: IconType;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown } | undefined;
};

export function Banner({ message, icon, tone = 'neutral', action }: Props): ReactElement {
  const colors = useColors();
  const { text, surface } = toneColors[tone];
  useAnnouncement(tone === 'neutral' ? null : message);
  return (
    <Row align="flex-start" gap="md" style={[styles.banner, { backgroundColor: colors[surface] }]}>
      <Column style={styles.icon}>
        <Icon icon={icon} size={18} color={text} />
      </Column>
      <Column fill align="flex-start" style={action && styles.withAction}>
        <Text color={text} style={styles.message}>
          {message}
        </Text>
        {action && <Button {...action} variant="text" isCompact />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.group },
  icon: { paddingTop: 2 },
  message: { maxWidth: '100%' },
  withAction: { marginBottom: -spacing.sm },
});
