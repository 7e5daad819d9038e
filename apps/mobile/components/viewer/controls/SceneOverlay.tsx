import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

interface SceneOverlayProps {
  /** The width that a side panel covers. */
  panelWidth?: number;
  children: ReactNode;
}

/** Lays out controls at the top and bottom of the safe area. Touches between them reach the scene. */
export function SceneOverlay({ panelWidth = 0, children }: SceneOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, insets, { right: Math.max(insets.right, panelWidth) }]}>{children}</View>
  );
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
