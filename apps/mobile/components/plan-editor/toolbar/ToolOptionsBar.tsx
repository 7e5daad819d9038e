import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { useActiveTool } from '../useActiveTool';

export function ToolOptionsBar(): ReactNode {
  const { definition, ...props } = useActiveTool();
  if (!definition.OptionsBar) return null;
  return (
    <View style={styles.bar}>
      <definition.OptionsBar {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
