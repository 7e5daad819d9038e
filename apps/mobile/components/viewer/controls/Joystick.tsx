import { getVectorLength, scaleVector, type Point } from '@atrio/engine';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { useViewer } from '../viewerContext';
import { useFloatingStyles } from '../useFloatingStyles';

const BASE_SIZE = 124;
const KNOB_SIZE = 54;
const MAX_KNOB_OFFSET = 42;
/** Deflections below this fraction of the maximum do not move the camera. */
const DEAD_ZONE = 0.12;
const CENTER: Point = [0, 0];

/** Returns the `[right, forward]` deflection for a touch at `x`, `y` in the base, at most 1 long. */
function getDeflection({ x, y }: { x: number; y: number }): Point {
  const offset = scaleVector([x - BASE_SIZE / 2, BASE_SIZE / 2 - y], 1 / MAX_KNOB_OFFSET);
  const length = getVectorLength(offset);
  return length < DEAD_ZONE ? CENTER : scaleVector(offset, 1 / Math.max(length, 1));
}

export function Joystick(): ReactNode {
  const styles = useStyles();
  const floatingStyles = useFloatingStyles();
  const { t } = useTranslation('viewer');
  const { runtime } = useViewer();
  const deflection = useSharedValue(CENTER);

  const gesture = useMemo(() => {
    function setDeflection(joystick: Point): void {
      deflection.set(joystick);
      runtime.controlCamera((rig) => rig.setInput({ joystick }));
    }
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin((event) => setDeflection(getDeflection(event)))
      .onUpdate((event) => setDeflection(getDeflection(event)))
      .onFinalize(() => setDeflection(CENTER));
  }, [deflection, runtime]);

  // A sheet can replace the joystick while a finger holds it.
  useEffect(
    () => () => runtime.controlCamera((rig) => rig.setInput({ joystick: CENTER, lift: 0 })),
    [runtime],
  );

  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: deflection.get()[0] * MAX_KNOB_OFFSET },
      { translateY: -deflection.get()[1] * MAX_KNOB_OFFSET },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="button" aria-label={t('movement.joystick')} style={styles.base}>
        <Animated.View style={[floatingStyles.surface, styles.knob, knobStyle]}>
          <Icon name="move-outline" color="primary" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: {
    width: BASE_SIZE,
    height: BASE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.backdrop,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
}));
