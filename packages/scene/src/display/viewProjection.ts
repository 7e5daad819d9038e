import type { Point, Point3, Segment } from '@atrio/engine';
import { Frustum, Matrix4, type PerspectiveCamera, Raycaster, Vector2, type Vector3 } from 'three';

import { toEnginePoint, toSceneVector } from '../coordinates';

// A view point runs from `[0, 0]` at the top left of the view to `[1, 1]`.

export interface ViewRay {
  origin: Point3;
  direction: Point3;
}

export function createRaycaster(camera: PerspectiveCamera, viewPoint: Point): Raycaster {
  const raycaster = new Raycaster();
  raycaster.setFromCamera(new Vector2(2 * viewPoint[0] - 1, 1 - 2 * viewPoint[1]), camera);
  return raycaster;
}

export function getViewRay(camera: PerspectiveCamera, viewPoint: Point): ViewRay {
  const { origin, direction } = createRaycaster(camera, viewPoint).ray;
  return { origin: toEnginePoint(origin), direction: toEnginePoint(direction) };
}

/** Returns the height in meters that the view spans at `distance` from the camera. */
export function getViewHeight(camera: PerspectiveCamera, distance: number): number {
  return (2 * distance) / camera.projectionMatrix.elements[5];
}

function projectVector(camera: PerspectiveCamera, vector: Vector3): Point {
  const { x, y } = vector.project(camera);
  return [(1 + x) / 2, (1 - y) / 2];
}

/** Returns the view point of `point`, which may lie outside the view, or null if it is behind the camera. */
export function projectPoint(camera: PerspectiveCamera, point: Point3): Point | null {
  const vector = toSceneVector(point);
  return vector.clone().applyMatrix4(camera.matrixWorldInverse).z < 0 ? projectVector(camera, vector) : null;
}

/** Returns the view points of the part of a segment that is in view, or null if none is. */
export function projectSegment(camera: PerspectiveCamera, start: Point3, end: Point3): Segment | null {
  const matrix = new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
  const [a, b] = [toSceneVector(start), toSceneVector(end)];
  for (const plane of new Frustum().setFromProjectionMatrix(matrix).planes) {
    const [distanceA, distanceB] = [plane.distanceToPoint(a), plane.distanceToPoint(b)];
    if (distanceA < 0 && distanceB < 0) return null;
    if (distanceA < 0) a.lerp(b, distanceA / (distanceA - distanceB));
    if (distanceB < 0) b.lerp(a, distanceB / (distanceB - distanceA));
  }
  return [projectVector(camera, a), projectVector(camera, b)];
}
