import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/dimensions';
import { useIsNarrow } from '@/theme/useIsNarrow';
import { BookCover } from './BookCover';
import { Icon, type IconType } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

type Props = {
  /** Without an icon, the illustration is a fan of book covers. */
  icon?: IconType;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const sideCoverSize = isNarrow ? 'small' : 'medium';
  return (
    <Column
      gap={isNarrow ? 'lg' : 'xl'}
      style={[styles.container, isNarrow && styles.narrowContainer]}
    >
      <Column align="center" gap="sm">
        {icon ? (
          <View style={styles.iconTile}>
            <Icon icon={icon} size={28} color="accentText" />
          </View>
        ) : (
          <View style={[styles.fan, isNarrow && styles.narrowFan]}>
            <View style={styles.leftCover}>
              <BookCover title="Emma" size={sideCoverSize} />
            </View>
            <View style={styles.rightCover}>
              <BookCover title="Persuasion" size={sideCoverSize} />
            </View>
            <BookCover title="Little Women" size={isNarrow ? 'medium' : 'large'} />
          </View>
        )}
        <Text variant="heading" role="heading" isCentered style={styles.text}>
          {title}
        </Text>
        <Text color="textSecondary" isCentered style={styles.text}>
          {message}
        </Text>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
  iconTile: {
    width: 64,
    height: 64,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
  fan: { width: 208, marginBottom: spacing.lg, alignItems: 'center' },
  narrowContainer: { paddingVertical: spacing.lg },
  narrowFan: { width: 146, marginBottom: spacing.xs },
  leftCover: { position: 'absolute', left: 4, bottom: 12, transform: [{ rotate: '-11deg' }] },
  rightCover: { position: 'absolute', right: 4, bottom: 12, transform: [{ rotate: '11deg' }] },
  text: { maxWidth: '92%' },
}));
