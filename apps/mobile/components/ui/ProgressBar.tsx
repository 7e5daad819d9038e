import { clampValue } from '@atrio/engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(clampValue(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
