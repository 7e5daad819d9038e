import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/lib/hooks/useKeyboardHeight';
import { createThemedStyles, useTheme } from '@/lib/theme';

type ScrollProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'onScroll' | 'onContentSizeChange'>;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface ScrollFrameProps {
  /** The height of the safe area that the content scrolls behind. */
  bottomInset?: number;
  /** Whether a line appears at the top once the content is scrolled. */
  hasDivider?: boolean;
  onContentHeightChange?: (height: number) => void;
  /** Renders a vertical scroll view or list with `scrollProps`. */
  children: (scrollProps: ScrollProps) => ReactNode;
}

/** Pads scrolling content. A line at the top and a shadow at the bottom show that the content continues. */
export function ScrollFrame({
  bottomInset = 0,
  hasDivider = true,
  onContentHeightChange,
  children,
}: ScrollFrameProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);
  // The shadow would cover the focused field, which lies directly above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = bottomInset + spacing.lg;

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasContentAbove(offset > 0);
    setHasContentBelow(offset + viewportHeight < contentHeight - paddingBottom);
  }

  return (
    <View
      style={styles.frame}
      onLayout={(event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height })}
    >
      {children({
        contentContainerStyle: { paddingHorizontal: spacing.lg, paddingBottom },
        onScroll: (event) => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
        onContentSizeChange: (_width, contentHeight) => {
          updateMetrics({ contentHeight });
          onContentHeightChange?.(contentHeight);
        },
      })}
      {hasDivider && hasContentAbove && <View style={styles.divider} />}
      {hasContentBelow && !isKeyboardVisible && (
        <LinearGradient colors={[colors.transparent, colors.edgeShadow]} style={styles.shadow} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  divider: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.borderStrong,
  },
  shadow: { position: 'absolute', bottom: 0, width: '100%', height: spacing.xxl, pointerEvents: 'none' },
}));
