import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes } from '@/theme/dimensions';
import { Icon } from './Icon';
import { GripVerticalIcon } from './icons';
import { Column } from './Stack';

type Props = { children: ReactNode; isActive: boolean; onDragStart: () => void };

/** A row of a `DragListScreen`. Screen readers skip the handle and use the row's own actions. */
export function DraggableCard({ children, isActive, onDragStart }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isActive && styles.active]}>
      <Column fill>{children}</Column>
      <Pressable
        testID="drag-handle"
        accessible={false}
        focusable={false}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon icon={GripVerticalIcon} color="textSecondary" />
      </Pressable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  active: { borderColor: colors.accent, transform: [{ scale: 1.02 }] },
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
