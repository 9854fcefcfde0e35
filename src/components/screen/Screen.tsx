import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { useFocusedInputVisibility } from './useFocusedInputVisibility';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

export type ScreenProps = FrameProps & RefreshProps & { children: ReactNode };

/** A screen whose content is short enough to render at once. */
export function Screen({ children, onRefresh, ...frameProps }: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const { scrollViewRef, revealFocusedInput, setScrollOffset } = useFocusedInputVisibility();
  return (
    <ScreenFrame {...frameProps}>
      {({ heading, contentStyle, onScrollOffset }) => (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onLayout={revealFocusedInput}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            setScrollOffset(contentOffset.y);
            onScrollOffset(contentOffset.y);
          }}
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {heading}
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
