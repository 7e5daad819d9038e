import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle, type ScrollViewProps } from 'react-native';

import type { ChoiceOption } from './choiceOption';

interface ChoiceScrollerProps<Option> extends ScrollViewProps {
  options: readonly Option[];
  value: string | number | null;
  renderOption: (option: Option) => ReactNode;
}

/** A horizontal list that scrolls its selected option to the center. */
export function ChoiceScroller<Option extends ChoiceOption<string | number>>({
  options,
  value,
  renderOption,
  style,
  ...scrollViewProps
}: ChoiceScrollerProps<Option>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<typeof value, LayoutRectangle>());
  const centeredValueRef = useRef(value);
  const [viewportWidth, setViewportWidth] = useState(0);

  const scrollToSelection = useCallback(() => {
    const layout = layoutsRef.current.get(value);
    if (!layout || viewportWidth === 0) return;
    const x = Math.max(0, layout.x + (layout.width - viewportWidth) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: value !== centeredValueRef.current });
    centeredValueRef.current = value;
  }, [value, viewportWidth]);

  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={[styles.scroller, style]}
      {...scrollViewProps}
    >
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={(event) => {
            layoutsRef.current.set(option.value, event.nativeEvent.layout);
            if (option.value === value) scrollToSelection();
          }}
        >
          {renderOption(option)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
});
