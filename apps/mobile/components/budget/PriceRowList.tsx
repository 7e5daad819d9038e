import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { useKeyboardShowHandler } from '@/lib/hooks/useKeyboardShowHandler';

interface ListRowData {
  key: string;
  /** The list recycles a row only as another of the same type. */
  type: string;
}

interface PriceRowListProps<Row> {
  rows: Row[];
  /** The row's price field must call `onFocus`. */
  renderRow: (row: Row, onFocus: () => void) => ReactElement;
  /** Identifies the active filter. The list scrolls to its top when it changes. */
  filterKey?: string;
  header: ReactElement | null;
  onScroll?: (offset: number) => void;
}

/** A virtualized list that keeps the focused price field above the keyboard. */
export function PriceRowList<Row extends ListRowData>({
  rows,
  renderRow,
  filterKey,
  header,
  onScroll,
}: PriceRowListProps<Row>): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Row>>(null);
  const focusRef = useRef<{ index: number; input: unknown } | null>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  function recordFocus(index: number): void {
    focusRef.current = { index, input: TextInput.State.currentlyFocusedInput() };
  }

  function revealFocusedRow(): void {
    const focus = focusRef.current;
    if (!focus || !Keyboard.isVisible() || focus.input !== TextInput.State.currentlyFocusedInput()) return;
    // FlashList may not have measured its reduced height yet, so only its top edge is a reliable target.
    void listRef.current?.scrollToIndex({
      index: focus.index,
      viewOffset: -sizes.touchTarget,
      animated: false,
    });
  }
  useKeyboardShowHandler(revealFocusedRow);

  return (
    <View style={styles.viewport} onLayout={revealFocusedRow}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item, index }) => renderRow(item, () => recordFocus(index))}
        ListHeaderComponent={header}
        onScroll={(event) => onScroll?.(event.nativeEvent.contentOffset.y)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxxl }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
});
