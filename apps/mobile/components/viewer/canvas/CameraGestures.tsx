import type { Point } from '@atrio/engine';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { useViewer, useViewerState, type Viewer } from '../viewerContext';

type ViewSize = Pick<LayoutRectangle, 'width' | 'height'>;

/** A touch that moves farther than this many points is a drag. */
const DRAG_THRESHOLD = 6;

function createGesture(
  { runtime, store }: Viewer,
  { width, height }: ViewSize,
  isTapEnabled: boolean,
): ComposedGesture {
  // The worklets Babel plugin gives each callback its own copy of a captured variable, even with runOnJS.
  const dragState = { wasMultiTouch: false };
  const drag = Gesture.Pan()
    .withTestId('camera-drag')
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(() => {
      dragState.wasMultiTouch = false;
      runtime.stopInertia();
    })
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      // The finger that is lifted last after a pinch must not spin the view.
      dragState.wasMultiTouch ||= numberOfPointers > 1;
      const change: Point = [changeX / height, changeY / height];
      runtime.controlCamera((rig) =>
        dragState.wasMultiTouch ? rig.panView(change) : rig.rotateView(change),
      );
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (dragState.wasMultiTouch) return;
      runtime.controlCamera((rig) => rig.setRotationVelocity([velocityX / height, velocityY / height]));
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => runtime.controlCamera((rig) => rig.zoomView(scaleChange)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(isTapEnabled)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }) => {
      const { sheet, openSheet, closeSheet } = store.getState();
      const canPick = sheet === null || sheet.type === 'material';
      const surface = canPick ? runtime.pickSurface([x / width, y / height]) : null;
      if (surface) openSheet({ type: 'material', surface });
      else closeSheet();
    });
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}

/** The touch surface over the canvas. */
export function CameraGestures({ isTapEnabled }: { isTapEnabled: boolean }): ReactNode {
  const { t } = useTranslation('viewer');
  const viewer = useViewer();
  const mode = useViewerState((state) => state.mode);
  const [size, setSize] = useState<ViewSize>({ width: 1, height: 1 });
  const gesture = useMemo(() => createGesture(viewer, size, isTapEnabled), [viewer, size, isTapEnabled]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('title')}
        accessibilityHint={t(`hints.${mode}`)}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
