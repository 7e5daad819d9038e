import { clampValue, interpolateValue, roundToStep } from '@atrio/engine';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radius, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const THUMB_SIZE = 28;
const ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  /** The accessibility label. */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** The value as a screen reader announces it. */
  valueText?: string;
  /** Called for each value during a drag. */
  onChange?: (value: number) => void;
  /** Called once, at the end of a drag or tap. */
  onCommit?: (value: number) => void;
  /** Replaces the filled part of the track, for example with a gradient. */
  track?: ReactNode;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  valueText,
  onChange,
  onCommit,
  track,
}: SliderProps): ReactNode {
  const styles = useStyles();
  const [travelWidth, setTravelWidth] = useState(1);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const ratio = max > min ? clampValue(((draggedValue ?? value) - min) / (max - min), 0, 1) : 0;

  function snapValue(rawValue: number): number {
    return clampValue(roundToStep(rawValue, step), min, max);
  }

  function getValueAt(x: number): number {
    return snapValue(interpolateValue(min, max, (x - THUMB_SIZE / 2) / travelWidth));
  }

  function previewValue(nextValue: number): void {
    setDraggedValue(nextValue);
    onChange?.(nextValue);
  }

  function commitValue(nextValue: number): void {
    onChange?.(nextValue);
    onCommit?.(nextValue);
  }

  function adjustValue(direction: number): void {
    commitValue(snapValue(value + direction * Math.max(step, (max - min) / ACCESSIBILITY_STEP_COUNT)));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => previewValue(getValueAt(event.x)))
    .onEnd((event) => commitValue(getValueAt(event.x)))
    .onFinalize(() => setDraggedValue(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => commitValue(getValueAt(event.x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(ratio * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={(event) => adjustValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={(event) => setTravelWidth(Math.max(1, event.nativeEvent.layout.width - THUMB_SIZE))}
        style={styles.slider}
      >
        <View style={styles.track}>
          {track ?? <View style={[styles.fill, { width: `${ratio * 100}%` }]} />}
        </View>
        <View style={[styles.thumb, { left: ratio * travelWidth }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.full,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inverseText,
    ...shadows.floating,
  },
}));
