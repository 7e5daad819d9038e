import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/theme';

import { ProgressBar } from './ProgressBar';

interface ProgressIndicatorProps {
  /** From 0 to 1. Without it, a spinner is displayed. */
  progress?: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressIndicator({ progress, label }: ProgressIndicatorProps): ReactNode {
  return progress === undefined ? (
    <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
  ) : (
    <ProgressBar label={label} progress={progress} />
  );
}
