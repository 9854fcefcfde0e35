import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';
import { spacing } from '@/theme/dimensions';
import { moveItem } from '../reordering';
import { Column } from '../Stack';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

type Props<Item> = FrameProps & {
  items: Item[];
  renderItem: RenderItem<Item>;
  onReorder: (items: Item[]) => void;
  /** The content above the items. */
  children: ReactNode;
  belowItems?: ReactNode;
};

/** A screen with a list that is reordered by dragging. */
export function DragListScreen<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  children,
  belowItems,
  ...frameProps
}: Props<Item>): ReactElement {
  // The list reports the end of a drag only after its drop animation. The new order is reported on
  // release instead, so that a quick submit saves it, and the list keeps its items until the end.
  const [draggedItems, setDraggedItems] = useState<Item[] | null>(null);
  const targetIndex = useRef(-1);
  const reportedIndex = useRef(-1);

  function reportMove(from: number, to: number): void {
    if (to < 0 || to === from || to === reportedIndex.current) return;
    reportedIndex.current = to;
    onReorder(moveItem(draggedItems ?? items, from, to));
  }

  return (
    <ScreenFrame {...frameProps}>
      {({ heading, contentStyle, onScrollOffset }) => (
        <DraggableFlatList
          testID="drag-list"
          data={draggedItems ?? items}
          keyExtractor={(item) => item.id}
          renderItem={(params) => <View style={styles.item}>{renderItem(params)}</View>}
          activationDistance={10}
          onDragBegin={(index) => {
            targetIndex.current = index;
            reportedIndex.current = -1;
            setDraggedItems(items);
          }}
          onPlaceholderIndexChange={(index) => (targetIndex.current = index)}
          onRelease={(from) => reportMove(from, targetIndex.current)}
          onDragEnd={({ from, to }) => {
            reportMove(from, to);
            setDraggedItems(null);
          }}
          onScrollOffsetChange={onScrollOffset}
          ListHeaderComponent={
            <Column gap="md" style={styles.item}>
              {heading}
              {children}
            </Column>
          }
          ListFooterComponent={<Column gap="sm">{belowItems}</Column>}
          containerStyle={styles.container}
          style={styles.container}
          contentContainerStyle={contentStyle}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  item: { paddingBottom: spacing.sm },
});
