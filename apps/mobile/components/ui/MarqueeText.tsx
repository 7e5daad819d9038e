import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type FlexStyle, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

import { AppText, type AppTextProps } from './AppText';

const MIN_DURATION_MS = 2500;
const DURATION_MS_PER_POINT = 35;
/** Overflow in points that results from layout rounding. */
const OVERFLOW_TOLERANCE = 1;
const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;
/** The text moves from 25% to 80% of the duration. An edge is faded while text is hidden beyond it. */
const LEFT_FADE_KEYFRAMES = { '0%, 25%': { opacity: 0 }, '30%, 100%': { opacity: 1 } };
const RIGHT_FADE_KEYFRAMES = { '0%, 75%': { opacity: 1 }, '80%, 100%': { opacity: 0 } };
const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };

/** The color behind the labels of a subtree. */
export const BackgroundColorContext = createContext<ColorName>('surface');

function createTextKeyframes(overflowWidth: number): CSSAnimationKeyframes<ViewStyle> {
  return {
    '0%, 25%': { transform: [{ translateX: 0 }] },
    '80%, 100%': { transform: [{ translateX: -overflowWidth }] },
  };
}

interface MarqueeLayerProps {
  keyframes: CSSAnimationKeyframes<ViewStyle>;
  overflowWidth: number;
  style?: FlexStyle & Pick<ViewStyle, 'opacity'>;
  children: ReactNode;
}

function MarqueeLayer({ keyframes, overflowWidth, style, children }: MarqueeLayerProps): ReactNode {
  // A covered screen stays mounted, and its animations would keep running on every frame.
  const isFocused = useIsFocused();
  const animation: CSSAnimationProperties<ViewStyle> = {
    animationName: keyframes,
    animationDuration: MIN_DURATION_MS + overflowWidth * DURATION_MS_PER_POINT,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
  // The key restarts the layers of a label together.
  return (
    <Animated.View key={overflowWidth} style={isFocused ? { ...style, ...animation } : style}>
      {children}
    </Animated.View>
  );
}

function EdgeFades({ color, overflowWidth }: { color: ColorName; overflowWidth: number }): ReactNode {
  const { colors } = useTheme();
  // The keyword `transparent` is black with alpha 0, which would turn the gradient gray on a phone.
  const gradientColors = [colors[color], `${colors[color]}00`] as const;
  return (
    <>
      <MarqueeLayer keyframes={LEFT_FADE_KEYFRAMES} overflowWidth={overflowWidth} style={styles.leftFade}>
        <LinearGradient colors={gradientColors} start={LEFT_EDGE} end={RIGHT_EDGE} style={styles.gradient} />
      </MarqueeLayer>
      <MarqueeLayer keyframes={RIGHT_FADE_KEYFRAMES} overflowWidth={overflowWidth} style={styles.rightFade}>
        <LinearGradient colors={gradientColors} start={RIGHT_EDGE} end={LEFT_EDGE} style={styles.gradient} />
      </MarqueeLayer>
    </>
  );
}

interface MarqueeTextProps extends AppTextProps {
  /** The opaque color behind the text, into which its clipped ends fade. Default: BackgroundColorContext. */
  backgroundColor?: ColorName;
  containerStyle?: StyleProp<ViewStyle>;
}

/** One line of text that scrolls when it is wider than its container. With reduced motion it wraps. */
export function MarqueeText({
  backgroundColor,
  containerStyle,
  align = 'left',
  ...textProps
}: MarqueeTextProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const inheritedBackgroundColor = useContext(BackgroundColorContext);
  const [containerWidth, setContainerWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = Math.round(contentWidth - containerWidth);
  const hasOverflow = overflowWidth > OVERFLOW_TOLERANCE;

  if (isMotionReduced) {
    return (
      <View style={[styles.container, containerStyle]}>
        <AppText align={align} {...textProps} />
      </View>
    );
  }

  const text = <AppText {...textProps} />;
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
        {hasOverflow ? (
          <MarqueeLayer keyframes={createTextKeyframes(overflowWidth)} overflowWidth={overflowWidth}>
            {text}
          </MarqueeLayer>
        ) : (
          <View>{text}</View>
        )}
      </ScrollView>
      {hasOverflow && (
        <EdgeFades color={backgroundColor ?? inheritedBackgroundColor} overflowWidth={overflowWidth} />
      )}
    </View>
  );
}

const FADE_STYLE = { position: 'absolute', top: 0, bottom: 0, width: '25%', maxWidth: 32 } as const;

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%', pointerEvents: 'none' },
  viewport: { flexGrow: 0 },
  content: { flexGrow: 1 },
  leftFade: { ...FADE_STYLE, left: 0, opacity: 0 },
  rightFade: { ...FADE_STYLE, right: 0 },
  gradient: { flex: 1 },
});
