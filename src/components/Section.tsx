import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme/dimensions';
import { Icon } from './Icon';
import { ChevronDownIcon, ChevronUpIcon } from './icons';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

type ToggleProps = { title: string; isExpanded: boolean; onToggle: () => void };

/** The heading of a collapsible section. */
export function SectionToggle({ title, isExpanded, onToggle }: ToggleProps): ReactElement {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
      <Text variant="overline">{title}</Text>
      <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
