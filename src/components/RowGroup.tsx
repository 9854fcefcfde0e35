import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/dimensions';

type ItemProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One slice of a group's card. A virtualized list renders these directly. */
export function RowGroupItem({ children, isFirst, isLast }: ItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** Joins rows into one card, with a separator between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
  },
  separator: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
}));
