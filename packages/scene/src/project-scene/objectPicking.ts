import type { Point, Point3 } from '@atrio/engine';
import { Box3, type PerspectiveCamera, type Ray, Vector3 } from 'three';

import { toEnginePoint } from '../coordinates';
import { createRaycaster, getViewHeight } from '../display/viewProjection';
import type { MeshPart } from '../meshes/meshPart';
import type { ObjectPlacement } from '../objects/objectGeometry';
import { findPlacements } from '../objects/placementLookup';
import { decodePositions } from '../objects/primitiveGeometry';
import type { ProjectScene } from './projectScene';

/** An object whose diagonal spans less of the view's height is hit anywhere in its box. A finger covers it. */
const MAX_BOX_TARGET_RATIO = 0.07;
/** A drag may start this fraction of the view's height outside the box of an object. */
const GRAB_MARGIN_RATIO = 0.012;

function getObjectBox(parts: MeshPart[], objectId: string): Box3 {
  return findPlacements(parts, objectId).reduce(
    (box, { geometry, index }) => box.union(geometry.placements[index].bounds),
    new Box3(),
  );
}

function intersectTriangles(ray: Ray, { primitive, scale, pose }: ObjectPlacement): Vector3[] {
  const positions = decodePositions(primitive, pose.clone().scale(scale));
  const { indices } = primitive;
  const [a, b, c, point] = [new Vector3(), new Vector3(), new Vector3(), new Vector3()];
  const points: Vector3[] = [];
  for (let index = 0; index < indices.length; index += 3) {
    a.fromArray(positions, 3 * indices[index]);
    b.fromArray(positions, 3 * indices[index + 1]);
    c.fromArray(positions, 3 * indices[index + 2]);
    if (ray.intersectTriangle(a, b, c, false, point)) points.push(point.clone());
  }
  return points;
}

function getViewHeightAt(camera: PerspectiveCamera, box: Box3): number {
  return getViewHeight(camera, box.distanceToPoint(camera.position));
}

/** Returns the points at which a touch along `ray` hits `placement`. */
export function intersectPlacement(
  { camera, contents }: ProjectScene,
  ray: Ray,
  placement: ObjectPlacement,
): Vector3[] {
  const boxPoint = ray.intersectBox(placement.bounds, new Vector3());
  if (!boxPoint) return [];
  const box = getObjectBox(contents.parts, placement.objectId);
  const isSmall = box.min.distanceTo(box.max) < MAX_BOX_TARGET_RATIO * getViewHeightAt(camera, box);
  return isSmall ? [boxPoint] : intersectTriangles(ray, placement);
}

/** Returns the point of an object's box that a drag from `viewPoint` holds, or null if it starts beside the object. */
export function findGrabPoint(
  { camera, contents }: ProjectScene,
  objectId: string,
  viewPoint: Point,
): Point3 | null {
  const box = getObjectBox(contents.parts, objectId);
  if (box.isEmpty()) return null;
  const touchBox = box.clone().expandByScalar(GRAB_MARGIN_RATIO * getViewHeightAt(camera, box));
  const { ray } = createRaycaster(camera, viewPoint);
  const point = ray.intersectBox(box, new Vector3()) ?? ray.intersectBox(touchBox, new Vector3());
  // From inside the box, as under a pergola, every drag would hold the object and none would turn the view.
  return point && !touchBox.containsPoint(camera.position)
    ? toEnginePoint(point.clamp(box.min, box.max))
    : null;
}
