import { type CameraPose, CameraRig, type FrameSize, type ProjectScene, type Viewpoint } from '@atrio/scene';

import { getEnvironment } from './environmentSettings';
import { captureView, type FrameWriter } from './offscreenCapture';
import type { ViewerRuntime } from './viewerRuntime';
import type { ViewerState } from './viewerStore';

/** Configures `scene` for `viewpoint` in the light of `state`, and returns the camera of a picture with `aspect`. */
export function setUpViewpoint(
  scene: ProjectScene,
  viewpoint: Viewpoint,
  state: ViewerState,
  aspect: number,
): CameraPose {
  const floorId = viewpoint.mode === 'orbit' ? viewpoint.floorId : null;
  scene.configureView(
    { floorId, backdrop: state.backdrop, isInterior: viewpoint.mode === 'walk' },
    getEnvironment(state),
  );
  const rig = new CameraRig(scene, aspect);
  rig.setViewpoint(viewpoint);
  rig.skipTransition();
  return rig.getPose();
}

/** Captures what `viewpoint` shows in the viewer's current light. It resolves as `captureView` does. */
export function captureViewpoint(
  runtime: ViewerRuntime,
  viewpoint: Viewpoint,
  size: FrameSize,
  captureFrame: FrameWriter,
): Promise<string | null> {
  return captureView(runtime, size, captureFrame, (scene, aspect) =>
    setUpViewpoint(scene, viewpoint, runtime.store.getState(), aspect),
  );
}
