import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** Lays out controls at the top and bottom of the safe area. Touches between them reach the scene. */
export function SceneOverlay({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return <View style={[styles.overlay, insets]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
