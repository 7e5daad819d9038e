import {
  findMinimum,
  getClosestSegmentPoint,
  getDistance,
  getDotProduct,
  getOutwardNormal,
  getProjectionRatio,
  getRegionEdges,
  getSegmentDistance,
  isPointInAnyRegion,
  offsetPoint3,
  type Point,
  type Point3,
  type Region,
  scaleVector,
  type Segment,
  subtractVectors,
  toPlanPoint,
} from '@atrio/engine';
import type { ViewRay } from '@atrio/scene';

/** A point on a wall, with the unit vector that points away from the wall. */
export interface WallTarget {
  point: Point3;
  normal: Point;
}

/** In meters. Near the horizon, a small movement of the finger would send an object out of sight. */
const MAX_RAY_LENGTH = 300;

function getRayPoint({ origin, direction }: ViewRay, length: number): Point3 | null {
  return length > 0 && length < MAX_RAY_LENGTH ? offsetPoint3(origin, direction, length) : null;
}

export function intersectLevelPlane(ray: ViewRay, elevation: number): Point3 | null {
  return getRayPoint(ray, (elevation - ray.origin[2]) / ray.direction[2]);
}

export function intersectWallPlane(ray: ViewRay, planePoint: Point, normal: Point): WallTarget | null {
  const planeDistance = getDotProduct(subtractVectors(planePoint, toPlanPoint(ray.origin)), normal);
  const point = getRayPoint(ray, planeDistance / getDotProduct(toPlanPoint(ray.direction), normal));
  return point && { point, normal };
}

/** Returns the first point at which `ray` meets the inner side of one of the `edges` of a room. */
export function intersectRoomWalls(ray: ViewRay, edges: Segment[]): WallTarget | undefined {
  const targets = edges.flatMap((edge) => {
    const normal = scaleVector(getOutwardNormal(edge), -1);
    const isFacing = getDotProduct(toPlanPoint(ray.direction), normal) < 0;
    const target = isFacing ? intersectWallPlane(ray, edge[0], normal) : null;
    if (!target) return [];
    const ratio = getProjectionRatio(toPlanPoint(target.point), ...edge);
    return ratio >= 0 && ratio <= 1 ? [target] : [];
  });
  return findMinimum(targets, ({ point }) => getDistance(toPlanPoint(point), toPlanPoint(ray.origin)));
}

/** Returns the point of `regions` that is nearest to `point`, or `point` if there are no regions. */
export function confinePoint(point: Point, regions: Region[]): Point {
  if (isPointInAnyRegion(point, regions)) return point;
  const edge = findMinimum(regions.flatMap(getRegionEdges), (candidate) =>
    getSegmentDistance(point, ...candidate),
  );
  return edge ? getClosestSegmentPoint(point, ...edge) : point;
}
