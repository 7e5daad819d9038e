import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/lib/hooks/useFontScale';

interface ButtonRowProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lays out buttons with equal widths. With large text, widths follow the labels, and buttons that do not fit stack. */
export function ButtonRow({ style, children }: ButtonRowProps): ReactNode {
  const columnStyle = useHasLargeText() ? styles.proportionalColumn : styles.equalColumn;
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  equalColumn: { flex: 1 },
  proportionalColumn: { flexGrow: 1, flexShrink: 1 },
});
