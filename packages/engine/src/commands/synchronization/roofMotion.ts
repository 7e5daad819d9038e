import { isDeepEqual } from '../../foundation/caches/equality';
import { findMinimum } from '../../foundation/math/collections';
import { getValueRange, type Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getRegionDistance } from '../../foundation/math/polygon';
import {
  getDistance,
  getDotProduct,
  getLeftNormal,
  offsetPoint,
  roundPoint,
} from '../../foundation/math/vector';
import { haveSameDirection } from '../../geometry/roofs/openingSites';
import { getRoofSlopes, type RoofSlope } from '../../geometry/roofs/roofLookup';
import { EDGE_TOLERANCE } from '../../geometry/roofs/segmentOverlap';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';

function getExtent(points: Point[], axis: Point): Interval {
  return getValueRange(points.map((point) => getDotProduct(point, axis)));
}

function movePoint(point: Point, axis: Point, distance: number): Point {
  const movedPoint = offsetPoint(point, axis, distance);
  return getDistance(point, movedPoint) < EDGE_TOLERANCE ? point : roundPoint(movedPoint);
}

/** Moves `point` as far as the whole roof has moved. Stretching the roof at one end does not move it. */
export function followRoofTranslation(previousSlope: RoofSlope, roof: Roof, point: Point): Point {
  const { uphill } = previousSlope.plane;
  return [uphill, getLeftNormal(uphill)].reduce((position, axis) => {
    const [previous, current] = [previousSlope.roof.roof, roof].map(({ outline }) =>
      getExtent(outline, axis),
    );
    const shifts = [current.start - previous.start, current.end - previous.end];
    return shifts[0] * shifts[1] > 0
      ? movePoint(position, axis, findMinimum(shifts, Math.abs) ?? 0)
      : position;
  }, point);
}

/** Returns the position along `uphill` of the outline beneath the eave of a slope. */
function getWallOffset({ roof, plane }: RoofSlope): number {
  return getExtent(plane.region.polygon, plane.uphill).start + roof.roof.overhang;
}

/** Like `followRoofTranslation`, but `point` also keeps its distance from the wall beneath its eave. */
export function followEave(project: Project, previousSlope: RoofSlope, roof: Roof, point: Point): Point {
  if (isDeepEqual(roof.outline, previousSlope.roof.roof.outline)) return point;
  const position = followRoofTranslation(previousSlope, roof, point);
  const slope = findMinimum(
    getRoofSlopes(project, [roof]).filter(
      ({ plane }) =>
        plane.pitch === previousSlope.plane.pitch && haveSameDirection(plane, previousSlope.plane),
    ),
    ({ plane }) => getRegionDistance(position, plane.region),
  );
  if (!slope) return position;
  const { uphill } = slope.plane;
  const wallDistance = getDotProduct(point, uphill) - getWallOffset(previousSlope);
  return movePoint(position, uphill, getWallOffset(slope) + wallDistance - getDotProduct(position, uphill));
}
