import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room for the field's error message. */
const BOTTOM_MARGIN = 40;

/** Scrolls the focused input above the footer once the keyboard has shortened the scroll view. */
export function useFocusedInputVisibility(): {
  scrollViewRef: RefObject<ScrollView | null>;
  revealFocusedInput: () => void;
  setScrollOffset: (offset: number) => void;
} {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(): void {
    if (!Keyboard.isVisible()) return;
    const scrollView = scrollViewRef.current;
    TextInput.State.currentlyFocusedInput()?.measureInWindow(
      (_x, inputTop, _width, inputHeight) => {
        scrollView?.getNativeScrollRef()?.measureInWindow((_left, top, _viewWidth, height) => {
          const overflow = inputTop + inputHeight + BOTTOM_MARGIN - (top + height);
          // An input taller than the visible area is aligned by its top edge.
          const distance = Math.min(overflow, inputTop - top);
          if (distance > 0) scrollView.scrollTo({ y: scrollOffset.current + distance });
        });
      },
    );
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return {
    scrollViewRef,
    revealFocusedInput,
    setScrollOffset: (offset) => (scrollOffset.current = offset),
  };
}
