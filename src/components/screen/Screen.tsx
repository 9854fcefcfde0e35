import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { FocusedFieldContext, useFocusedFieldScroller } from './useFocusedFieldScroller';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

export type ScreenProps = FrameProps & RefreshProps & { children: ReactNode };

/** A screen whose content is short enough to render at once. */
export function Screen({ children, onRefresh, ...frameProps }: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldScroller = useFocusedFieldScroller(scrollViewRef);
  return (
    <ScreenFrame {...frameProps}>
      {({ heading, contentStyle, onScrollOffset }) => (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onLayout={fieldScroller.revealField}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            fieldScroller.setScrollOffset(contentOffset.y);
            onScrollOffset(contentOffset.y);
          }}
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {heading}
          <FocusedFieldContext value={fieldScroller}>{children}</FocusedFieldContext>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
