import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** Lays out controls at the top and bottom of the safe area. Touches between them reach the scene. */
export function SceneOverlay({ children }: PropsWithChildren): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return <View style={[styles.overlay, { top, bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
