import { toDegrees } from '@atrio/engine';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ArController } from '@/lib/ar/arController';

import { useArController } from './arContext';

/** A touch that moves farther than this many points is a drag. */
const DRAG_THRESHOLD = 12;

function createGesture(controller: ArController, viewHeight: number): ComposedGesture {
  const rotation = Gesture.Rotation()
    .runOnJS(true)
    // The gesture's angle is clockwise.
    .onChange(({ rotationChange }) =>
      controller.dispatch({ type: 'rotate', degrees: -toDegrees(rotationChange) }),
    );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onChange(({ changeX, changeY }) =>
      controller.dispatch({ type: 'drag', deltaX: changeX / viewHeight, deltaY: changeY / viewHeight }),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(() => controller.dispatch({ type: 'place' }));
  return Gesture.Race(Gesture.Simultaneous(rotation, drag), tap);
}

/** The touch surface over the native view. Each gesture has a button as its accessible equivalent. */
export function PlacementGestures(): ReactNode {
  const controller = useArController();
  const { width, height } = useWindowDimensions();
  // The camera's image has the same scale in both orientations.
  const uprightHeight = Math.max(width, height);
  const gesture = useMemo(() => createGesture(controller, uprightHeight), [controller, uprightHeight]);
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
