import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { FormScrollView } from './FormScrollView';

interface SheetScrollViewProps {
  /** The height of the safe area that the content scrolls behind. */
  bottomInset: number;
  contentHeight: number;
  onContentHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The body of a sheet. A line at its top and a shadow at its bottom show that the content continues. */
export function SheetScrollView({
  bottomInset,
  contentHeight,
  onContentHeightChange,
  children,
}: SheetScrollViewProps): ReactNode {
  const [scrollOffset, setScrollOffset] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const paddingBottom = bottomInset + spacing.lg;
  const hasContentBelow = scrollOffset + viewportHeight < contentHeight - paddingBottom;

  return (
    <View style={styles.fill} onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}>
      <FormScrollView
        persistentScrollbar
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => onContentHeightChange(height)}
      >
        {children}
      </FormScrollView>
      {scrollOffset > 0 && <View style={styles.divider} />}
      {hasContentBelow && (
        <LinearGradient colors={[colors.transparent, colors.edgeShadow]} style={styles.shadow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  divider: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.borderStrong,
  },
  shadow: { position: 'absolute', bottom: 0, width: '100%', height: spacing.xxl, pointerEvents: 'none' },
});
