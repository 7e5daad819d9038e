import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { createThemedStyles } from '@/lib/theme';

const SEARCH_WIDTH = 260;

interface FilterBarProps {
  /** A `ChipRow`. It is below the search field, or beside it in landscape. */
  filters?: ReactNode;
  /** The search field. */
  children: ReactNode;
}

/** The search field and filters that stay fixed above a list. */
export function FilterBar({ filters, children }: FilterBarProps): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useWindowLayout();
  const isRow = isLandscape && filters !== undefined;
  return (
    <View style={[styles.bar, !isLandscape && styles.surface, isRow && styles.row]}>
      <View style={isRow && styles.rowSearch}>{children}</View>
      {filters ? <View style={isRow && styles.rowFilters}>{filters}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  surface: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: 0 },
  rowSearch: { width: SEARCH_WIDTH },
  rowFilters: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
}));
