import { useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

/** A vertical scroll view that keeps the focused field visible when the keyboard reduces its height. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedField(viewportHeight: number): void {
    const scrollView = scrollViewRef.current;
    const nativeView = scrollView?.getNativeScrollRef();
    if (!scrollView || !nativeView || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(nativeView, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.xxxl - viewportHeight;
      if (minOffset > scrollOffsetRef.current) scrollView.scrollTo({ y: minOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => revealFocusedField(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}
