import { findMinimum } from './collections';
import type { Point, Region } from './point';
import { getRegionDistance, isPointInRegion } from './polygon';
import { clipToHalfPlane, getOutwardNormal, getRegionEdges } from './regionEdges';
import { TOLERANCE } from './scalar';
import { getClosestSegmentPoint, type Segment } from './segment';
import {
  addVectors,
  getDirection,
  getDistance,
  getDotProduct,
  getVectorLength,
  roundPoint,
  scaleVector,
  subtractVectors,
} from './vector';

const MAX_MOVE_COUNT = 16;
/** A polygon that only touches the end of an edge does not cross it. */
const EDGE_END_CLEARANCE = 3 * TOLERANCE;

/** Returns how far `polygons` reach across `edge` to its outer side, or 0 if they do not cross it. */
function getPenetration(polygons: Point[][], edge: Segment): number {
  const [start, end] = edge;
  const direction = getDirection(start, end);
  const normal = getOutwardNormal(edge);
  const getOffset = (point: Point): number => getDotProduct(normal, subtractVectors(point, start));
  const offsets = polygons
    .map((polygon) =>
      clipToHalfPlane(
        polygon,
        (point) => getDotProduct(direction, subtractVectors(point, start)) - EDGE_END_CLEARANCE,
      ),
    )
    .flatMap((polygon) =>
      clipToHalfPlane(
        polygon,
        (point) => getDotProduct(direction, subtractVectors(end, point)) - EDGE_END_CLEARANCE,
      ),
    )
    .map(getOffset);
  return Math.min(...offsets) < TOLERANCE ? Math.max(0, ...offsets) : 0;
}

function isSignificant(move: Point): boolean {
  return getVectorLength(move) > TOLERANCE;
}

/**
 * Returns a position near `origin` at which the convex polygons of a shape lie within `regions`, or null if none is
 * found. The shape is pushed back across one edge at a time, starting with the shortest move. Its origin must be a
 * point of the shape.
 */
export function moveIntoRegions(
  origin: Point,
  regions: Region[],
  getPolygons: (origin: Point) => Point[][],
): Point | null {
  const region = findMinimum(regions, (candidate) => getRegionDistance(origin, candidate));
  if (!region) return null;
  const edges = getRegionEdges(region);
  const clampPoint = (point: Point): Point =>
    isPointInRegion(point, region)
      ? point
      : (findMinimum(
          edges.map((edge) => getClosestSegmentPoint(point, ...edge)),
          (other) => getDistance(point, other),
        ) ?? point);

  let position = clampPoint(origin);
  const visitedPositions: Point[] = [];
  while (
    visitedPositions.length < MAX_MOVE_COUNT &&
    visitedPositions.every((other) => getDistance(position, other) > TOLERANCE / 2)
  ) {
    visitedPositions.push(position);
    const polygons = getPolygons(position);
    const edgeMoves = edges.map((edge) =>
      scaleVector(getOutwardNormal(edge), -getPenetration(polygons, edge)),
    );
    // A vertex beyond a corner of the region crosses neither of its edges.
    const move =
      findMinimum(edgeMoves.filter(isSignificant), getVectorLength) ??
      polygons
        .flat()
        .map((vertex) => subtractVectors(clampPoint(vertex), vertex))
        .find(isSignificant);
    if (!move) return getDistance(position, origin) < TOLERANCE ? origin : roundPoint(position);
    position = clampPoint(addVectors(position, move));
  }
  return null;
}
