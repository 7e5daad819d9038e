import { getDistance, type Point } from '@atrio/engine';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

/** The position of the last tap in the root view, until the timeout. */
const lastTapStore = createStore<{ position: Point | null }>(() => ({ position: null }));

/**
 * Records a tap at `position`. Returns false for the second tap of a double tap, which gets past the guard's view
 * if it happens while the first tap's handler is still running.
 */
export function registerTap(position: Point): boolean {
  const lastPosition = lastTapStore.getState().position;
  if (lastPosition && getDistance(position, lastPosition) < DOUBLE_TAP_RADIUS) return false;
  lastTapStore.setState({ position });
  return true;
}

/** Briefly covers the position of the last tap, so that no control, field or canvas there receives a second one. */
export function DoubleTapGuard(): ReactNode {
  const { position } = useStore(lastTapStore);
  // On Android, the gestures of a canvas receive the touches on a transparent view that has no gesture.
  const gesture = useMemo(() => Gesture.Tap(), []);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => lastTapStore.setState({ position: null }), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position]);

  if (!position) return null;
  const [left, top] = position.map((coordinate) => coordinate - DOUBLE_TAP_RADIUS);
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="double-tap-guard" collapsable={false} style={[styles.guard, { left, top }]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: 2 * DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS },
});
