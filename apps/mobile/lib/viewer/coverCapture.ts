import { getCoverPose, OffscreenTarget, type FrameSize, type RenderedFrame } from '@atrio/scene';

import { getEnvironment, getInitialSettings } from './environmentSettings';
import type { ViewerRuntime } from './viewerRuntime';

function renderCover(runtime: ViewerRuntime, target: OffscreenTarget): RenderedFrame | null {
  const scene = runtime.getScene();
  const surface = runtime.frames.getSurface();
  if (!scene || !surface || runtime.frames.isSuspended) return null;
  const { project, buildingBounds } = scene.contents;
  scene.configureView({}, getEnvironment(getInitialSettings(project, runtime.store.getState().date.year)));
  try {
    const pose = getCoverPose(project, buildingBounds, target.aspect);
    return target.renderFrame(surface.renderer, scene, { pose });
  } finally {
    runtime.configureScene();
  }
}

/**
 * Renders the whole building by day off screen, whatever the screen shows, and resolves to the result of
 * `captureFrame`. Resolves to null while drawing is paused or a video is being rendered.
 */
export async function captureCover(
  runtime: ViewerRuntime,
  size: FrameSize,
  captureFrame: (frame: RenderedFrame) => Promise<string>,
): Promise<string | null> {
  const target = new OffscreenTarget(size);
  try {
    const frame = renderCover(runtime, target);
    return frame && (await captureFrame(frame));
  } finally {
    target.dispose();
  }
}
