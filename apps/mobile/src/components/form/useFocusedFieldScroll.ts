import { type RefObject, useRef } from 'react';
import type { FocusEvent, LayoutChangeEvent, ScrollView, View } from 'react-native';

interface FocusedFieldScroll {
  scrollViewProps: { ref: RefObject<ScrollView | null>; onLayout(event: LayoutChangeEvent): void };
  /** For the scroll view's only child. */
  contentProps: { ref: RefObject<View | null>; onFocus(event: FocusEvent): void; onBlur(): void };
}

/** Scrolls to the focused field when the keyboard shrinks a scroll view. */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<FocusEvent['target']>(null);
  const viewportHeight = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (!hasShrunk || !contentRef.current) return;
    focusedField.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated: false }),
    );
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: handleLayout },
    contentProps: {
      ref: contentRef,
      onFocus: ({ target }) => (focusedField.current = target),
      onBlur: () => (focusedField.current = null),
    },
  };
}
