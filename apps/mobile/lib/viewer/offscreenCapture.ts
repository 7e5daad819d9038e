import {
  type CameraPose,
  type FrameSize,
  OffscreenTarget,
  type ProjectScene,
  type RenderedFrame,
} from '@atrio/scene';

import type { ViewerRuntime } from './viewerRuntime';

export type FrameWriter = (frame: RenderedFrame) => Promise<string>;
/** Configures `scene` for a picture and returns its camera. */
type ViewSetup = (scene: ProjectScene, aspect: number) => CameraPose;

function renderView(
  runtime: ViewerRuntime,
  target: OffscreenTarget,
  setUpView: ViewSetup,
): RenderedFrame | null {
  const scene = runtime.getScene();
  const surface = runtime.frames.getSurface();
  if (!scene || !surface || runtime.frames.isSuspended || runtime.selection.isDragging()) return null;
  try {
    return target.renderFrame(surface.renderer, scene, { pose: setUpView(scene, target.aspect) });
  } finally {
    runtime.configureScene();
  }
}

/**
 * Renders a picture off screen, whatever the screen shows, and resolves to the result of `captureFrame`. Resolves to
 * null while drawing is paused, a video is being rendered or an object is being dragged.
 */
export async function captureView(
  runtime: ViewerRuntime,
  size: FrameSize,
  captureFrame: FrameWriter,
  setUpView: ViewSetup,
): Promise<string | null> {
  const target = new OffscreenTarget(size);
  try {
    const frame = renderView(runtime, target, setUpView);
    return frame && (await captureFrame(frame));
  } finally {
    target.dispose();
  }
}
