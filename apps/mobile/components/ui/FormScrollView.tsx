import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, type HostInstance, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/theme';
import { useKeyboardShowHandler } from '@/lib/hooks/useKeyboardShowHandler';

type RevealView = (view: Pick<HostInstance, 'measureInWindow'> | null) => void;

/** Scrolls the nearest FormScrollView down until a view inside it is visible. */
export const RevealViewContext = createContext<RevealView | null>(null);

/** A vertical scroll view that keeps error messages, and the focused field above the keyboard, visible. */
export function FormScrollView({ onScroll, ...props }: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  const revealView = useCallback<RevealView>((view) => {
    const scrollView = scrollViewRef.current;
    let viewport = { top: -Infinity, bottom: Infinity };
    // Both measurements are requested together, because a moving sheet would shift a later one.
    scrollView?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
      viewport = { top, bottom: top + height };
    });
    view?.measureInWindow((_left, top, _width, height) => {
      const hiddenHeight = top + height + spacing.sm - viewport.bottom;
      const distance = Math.min(hiddenHeight, top - viewport.top);
      if (distance > 0) scrollView?.scrollTo({ y: scrollOffsetRef.current + distance, animated: false });
    });
  }, []);

  function revealFocusedField(): void {
    if (Keyboard.isVisible()) revealView(TextInput.State.currentlyFocusedInput());
  }
  useKeyboardShowHandler(revealFocusedField);

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={revealFocusedField}
        {...props}
      />
    </RevealViewContext>
  );
}
