import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { useActiveTool } from '../useActiveTool';

export function ToolOptionsBar(): ReactNode {
  const styles = useStyles();
  const { definition, ...props } = useActiveTool();
  if (!definition.OptionsBar) return null;
  return (
    <View style={styles.bar}>
      <definition.OptionsBar {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
