import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radius, spacing } from '@/constants/theme';
import type { SheetPlacement } from '@/lib/layout/sheetPlacement';
import { createThemedStyles } from '@/lib/theme';
import { runGuarded } from '@/lib/workletGuard';

import { FADE_IN } from './animations';

const SLIDE_CONFIG = { duration: 220 };
/** A touch on the header that moves farther than this many points is a drag. */
const DRAG_THRESHOLD = 8;
/** A drag closes the sheet if it would pass this many points within `FLING_SECONDS`. */
const CLOSE_DISTANCE = 80;
const FLING_SECONDS = 0.15;

interface SheetFrameProps {
  placement: SheetPlacement;
  /** Dragging it down closes a bottom sheet. */
  header: ReactNode;
  onHeightChange: (height: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The surface of a sheet, above the keyboard. A bottom sheet and a side panel differ only in their styles, so that
 * a rotation keeps `children` mounted, with their focus and typed text.
 */
export function SheetFrame({
  placement,
  header,
  onHeightChange,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isPanel = placement.edge === 'right';
  const offset = useSharedValue(placement.entryDistance);
  useEffect(() => offset.set(withTiming(0, SLIDE_CONFIG)), [offset]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isPanel ? offset.get() : 0 }, { translateY: isPanel ? 0 : offset.get() }],
  }));
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(!isPanel)
    .activeOffsetY(DRAG_THRESHOLD)
    .onChange(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && translationY + velocityY * FLING_SECONDS > CLOSE_DISTANCE) scheduleOnRN(onClose);
      runGuarded(() => offset.set(withTiming(0, SLIDE_CONFIG)));
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.area, { paddingTop: top }]}>
      <Animated.View
        testID="sheet"
        style={[styles.sheet, placement.style, isPanel && FADE_IN, slideStyle]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            {!isPanel && <View style={styles.handle} />}
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sheet: { flexShrink: 1, backgroundColor: colors.surface, ...shadows.sheet },
  header: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
}));
