import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { AppText, type AppTextProps } from './AppText';

const MIN_DURATION_MS = 2500;
const DURATION_MS_PER_POINT = 35;
/** Overflow in points that results from layout rounding. */
const OVERFLOW_TOLERANCE = 1;
const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface MarqueeTextProps extends AppTextProps {
  containerStyle?: StyleProp<ViewStyle>;
}

function createScrollAnimation(overflowWidth: number): CSSAnimationProperties<ViewStyle> {
  const start = { transform: [{ translateX: 0 }] };
  const end = { transform: [{ translateX: -overflowWidth }] };
  return {
    animationName: { '0%': start, '25%': start, '80%': end, '100%': end },
    animationDuration: MIN_DURATION_MS + overflowWidth * DURATION_MS_PER_POINT,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
}

/** One line of text that scrolls when it is wider than its container. With reduced motion it wraps. */
export function MarqueeText({ containerStyle, align = 'left', ...textProps }: MarqueeTextProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [containerWidth, setContainerWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = contentWidth - containerWidth;

  if (isMotionReduced) {
    return (
      <View style={[styles.container, containerStyle]}>
        <AppText align={align} {...textProps} />
      </View>
    );
  }

  // A horizontal ScrollView lays out its content without a width limit.
  return (
    <View style={[styles.container, containerStyle]}>
      <ScrollView
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        style={styles.viewport}
        contentContainerStyle={[styles.content, { justifyContent: JUSTIFICATIONS[align] }]}
        onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <Animated.View style={overflowWidth > OVERFLOW_TOLERANCE && createScrollAnimation(overflowWidth)}>
          <AppText {...textProps} />
        </Animated.View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%', pointerEvents: 'none' },
  viewport: { flexGrow: 0 },
  content: { flexGrow: 1 },
});
