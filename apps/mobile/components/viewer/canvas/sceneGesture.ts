import type { Command, CommandResult, DisplayFormat, Point } from '@atrio/engine';
import type { SceneHit } from '@atrio/scene';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { Size } from '@/lib/layout/windowLayout';
import type { ViewerRuntime } from '@/lib/viewer/viewerRuntime';

interface GestureOptions {
  size: Size;
  displayFormat: DisplayFormat;
  /** Null disables taps. */
  onTap: ((hit: SceneHit | null) => void) | null;
  onSnap: () => void;
  runCommand: (command: Command) => CommandResult;
}

/** A touch that moves farther than this many points is a drag. */
const DRAG_THRESHOLD = 6;

/** One finger drags the selected object or turns the view. A second finger cancels that, and the two pan and zoom. */
export function createSceneGesture(
  runtime: ViewerRuntime,
  { size: { width, height }, displayFormat, onTap, onSnap, runCommand }: GestureOptions,
): ComposedGesture {
  const { selection } = runtime;
  const toViewPoint = ({ x, y }: { x: number; y: number }): Point => [x / width, y / height];
  // The worklets Babel plugin gives each callback its own copy of a captured variable, even with runOnJS.
  const dragState = { wasMultiTouch: false, downPoint: toViewPoint({ x: 0, y: 0 }) };

  function countFingers(fingerCount: number): void {
    // The finger that is lifted last after a pinch must not spin the view.
    dragState.wasMultiTouch ||= fingerCount > 1;
    if (dragState.wasMultiTouch) selection.cancelDrag();
  }

  const drag = Gesture.Pan()
    .withTestId('scene-drag')
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(DRAG_THRESHOLD)
    .onBegin((event) => {
      dragState.wasMultiTouch = false;
      dragState.downPoint = toViewPoint(event);
      runtime.stopInertia();
    })
    .onTouchesDown(({ numberOfTouches }) => countFingers(numberOfTouches))
    .onStart(() => {
      if (!dragState.wasMultiTouch)
        runtime.startObjectDrag(dragState.downPoint, { displayFormat, viewHeight: height });
    })
    .onChange((event) => {
      countFingers(event.numberOfPointers);
      if (selection.isDragging()) {
        if (selection.continueDrag(toViewPoint(event))) onSnap();
        return;
      }
      const change: Point = [event.changeX / height, event.changeY / height];
      runtime.controlCamera((rig) =>
        dragState.wasMultiTouch ? rig.panView(change) : rig.rotateView(change),
      );
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (!isCompleted) selection.cancelDrag();
      else if (selection.isDragging()) selection.finishDrag(runCommand);
      else if (!dragState.wasMultiTouch)
        runtime.controlCamera((rig) => rig.setRotationVelocity([velocityX / height, velocityY / height]));
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => runtime.controlCamera((rig) => rig.zoomView(scaleChange)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onTap !== null)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((event) => {
      // The second finger that cancels a drag is no tap.
      if (!dragState.wasMultiTouch) onTap?.(runtime.pickScene(toViewPoint(event)));
    });
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
