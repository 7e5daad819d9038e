import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { overlayStyles } from './overlayStyles';

const GRID_SIZE = 200;
const DOTS_PER_ROW = 6;
const DOT_SIZE = 6;
const SWEEP_DISTANCE = 48;

const SWEEP: CSSAnimationProperties<ViewStyle> = {
  animationName: {
    from: { transform: [{ translateX: -SWEEP_DISTANCE }] },
    to: { transform: [{ translateX: SWEEP_DISTANCE }] },
  },
  animationDuration: 1400,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** Demonstrates the movement that lets the device detect a plane. */
export function ScanAnimation(): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[overlayStyles.centered, styles.backdrop]}>
      <View style={styles.grid}>
        {Array.from({ length: DOTS_PER_ROW ** 2 }, (_, index) => (
          <View key={index} style={styles.cell}>
            <View style={styles.dot} />
          </View>
        ))}
      </View>
      <Animated.View style={[styles.phone, !isMotionReduced && SWEEP]}>
        <View style={styles.speaker} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  grid: {
    width: GRID_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderColor: colors.inverseText,
    transform: [{ scaleY: 0.45 }, { rotate: '45deg' }],
  },
  cell: {
    width: (GRID_SIZE - spacing.xl) / DOTS_PER_ROW,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full, backgroundColor: colors.inverseText },
  phone: {
    width: 56,
    height: 104,
    marginTop: -GRID_SIZE / 2,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.inverseText,
    backgroundColor: colors.inverseSurface,
  },
  speaker: {
    width: spacing.lg,
    height: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.inverseText,
  },
}));
