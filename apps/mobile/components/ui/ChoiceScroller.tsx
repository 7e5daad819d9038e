import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle, type ScrollViewProps } from 'react-native';

import type { ChoiceOption } from './choiceOption';

interface ChoiceScrollerProps<Option> extends ScrollViewProps {
  options: readonly Option[];
  value: string | number | null;
  renderOption: (option: Option) => ReactNode;
}

/** A list, horizontal by default, that scrolls its selected option to the center. */
export function ChoiceScroller<Option extends ChoiceOption<string | number>>({
  options,
  value,
  renderOption,
  horizontal = true,
  style,
  ...scrollViewProps
}: ChoiceScrollerProps<Option>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<typeof value, LayoutRectangle>());
  const centeredValueRef = useRef(value);
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);

  const scrollToSelection = useCallback(() => {
    const layout = layoutsRef.current.get(value);
    if (!layout || !viewport?.width) return;
    const offset = horizontal
      ? { x: Math.max(0, layout.x + (layout.width - viewport.width) / 2) }
      : { y: Math.max(0, layout.y + (layout.height - viewport.height) / 2) };
    scrollViewRef.current?.scrollTo({ ...offset, animated: value !== centeredValueRef.current });
    centeredValueRef.current = value;
  }, [horizontal, value, viewport]);

  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={horizontal}
      showsVerticalScrollIndicator={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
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
