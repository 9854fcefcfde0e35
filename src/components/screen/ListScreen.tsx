import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { Column } from '../Stack';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

type Props<Item> = FrameProps &
  RefreshProps & {
    items: readonly Item[];
    renderItem: FlashListProps<Item>['renderItem'];
    /** The content above the items. */
    children?: ReactNode;
  };

/** A screen with a virtualized list. Items of one `type` recycle each other's views. */
export function ListScreen<Item extends { key: string; type: string }>({
  items,
  renderItem,
  children,
  onRefresh,
  ...frameProps
}: Props<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      {({ heading, contentStyle, onScrollOffset }) => (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          // Changing the sort order must not scroll the list to follow a moved item.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Column gap="md" style={styles.header}>
              {heading}
              {children}
            </Column>
          }
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onScroll={({ nativeEvent }) => onScrollOffset(nativeEvent.contentOffset.y)}
          contentContainerStyle={contentStyle}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
