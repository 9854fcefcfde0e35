import { createContext, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '@/theme/dimensions';

export type FocusedFieldScroller = {
  /** Sets the field to keep visible, or `null` on blur. */
  setField(field: View | null): void;
  setScrollOffset(offset: number): void;
  /** Scrolls until the field and its error are above the footer. */
  revealField(): void;
};

export const FocusedFieldContext = createContext<FocusedFieldScroller | null>(null);

function createScroller(scrollViewRef: RefObject<ScrollView | null>): FocusedFieldScroller {
  let focusedField: View | null = null;
  let scrollOffset = 0;

  function revealField(): void {
    const scrollView = scrollViewRef.current;
    focusedField?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
        const overflow = fieldTop + fieldHeight + spacing.md - (top + height);
        // A field taller than the visible area is aligned by its top edge.
        const distance = Math.min(overflow, fieldTop - top);
        if (distance > 0) scrollView.scrollTo({ y: scrollOffset + distance, animated: false });
      });
    });
  }

  return {
    revealField,
    setField(field) {
      focusedField = field;
      revealField();
    },
    setScrollOffset(offset) {
      scrollOffset = offset;
    },
  };
}

/** Keeps the focused field visible when the keyboard shortens the scroll view or the field grows. */
export function useFocusedFieldScroller(
  scrollViewRef: RefObject<ScrollView | null>,
): FocusedFieldScroller {
  const [scroller] = useState(() => createScroller(scrollViewRef));
  return scroller;
}
