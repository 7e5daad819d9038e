import type { PerspectiveCamera } from 'three';

import { applyCameraPose, type CameraPose } from './cameraPose';

export interface FrameView {
  pose: CameraPose;
  /** Width of the view divided by its height. */
  aspect: number;
  /** Seconds, for precipitation and water. */
  time?: number;
  /** Moves the image up by this fraction of the view's height, to keep it clear of a sheet. */
  verticalShift?: number;
  /** Moves the image left by this fraction of the view's width, to keep it clear of a side panel. */
  horizontalShift?: number;
  /** Scales the image about its center. */
  zoom?: number;
}

export function applyFrameView(
  camera: PerspectiveCamera,
  { pose, aspect, horizontalShift = 0, verticalShift = 0, zoom = 1 }: FrameView,
): void {
  camera.zoom = zoom;
  camera.setViewOffset(aspect, 1, horizontalShift * aspect, verticalShift, aspect, 1);
  applyCameraPose(camera, pose, aspect);
}
