import { CameraRig, type FrameSize, type Viewpoint } from '@atrio/scene';

import { getEnvironment } from './environmentSettings';
import { captureView, type FrameWriter } from './offscreenCapture';
import type { ViewerRuntime } from './viewerRuntime';

/** Captures what `viewpoint` shows in the viewer's current light. It resolves as `captureView` does. */
export function captureViewpoint(
  runtime: ViewerRuntime,
  viewpoint: Viewpoint,
  size: FrameSize,
  captureFrame: FrameWriter,
): Promise<string | null> {
  return captureView(runtime, size, captureFrame, (scene, aspect) => {
    const state = runtime.store.getState();
    const floorId = viewpoint.mode === 'orbit' ? viewpoint.floorId : null;
    scene.configureView(
      { floorId, backdrop: state.backdrop, isInterior: viewpoint.mode === 'walk' },
      getEnvironment(state),
    );
    const rig = new CameraRig(scene, aspect);
    rig.setViewpoint(viewpoint);
    rig.skipTransition();
    return rig.getPose();
  });
}
