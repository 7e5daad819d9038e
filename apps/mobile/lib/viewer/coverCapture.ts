import { type FrameSize, getCoverPose } from '@atrio/scene';

import { getEnvironment, getInitialSettings } from './environmentSettings';
import { captureView, type FrameWriter } from './offscreenCapture';
import type { ViewerRuntime } from './viewerRuntime';

/** Captures the whole building by day. It resolves as `captureView` does. */
export function captureCover(
  runtime: ViewerRuntime,
  size: FrameSize,
  captureFrame: FrameWriter,
): Promise<string | null> {
  return captureView(runtime, size, captureFrame, (scene, aspect) => {
    const { project, buildingBounds } = scene.contents;
    scene.configureView({}, getEnvironment(getInitialSettings(project, runtime.store.getState().date.year)));
    return getCoverPose(project, buildingBounds, aspect);
  });
}
