import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import { unionShapes } from '../../foundation/math/clipping';
import type { Point } from '../../foundation/math/point';
import { getPolygonEdges, removeCollinearPoints } from '../../foundation/math/polygon';
import { clipToHalfPlane } from '../../foundation/math/regionEdges';
import type { Segment } from '../../foundation/math/segment';
import { getCrossProduct, getDistance, getDotProduct } from '../../foundation/math/vector';
import { mergeRegions } from './regionCleanup';
import { EDGE_TOLERANCE, getSegmentOverlap } from './segmentOverlap';
import { getEdgeDistance, type SkeletonFace } from './skeleton';

/** The two sides of a wing deviate from parallel by at most 40°. */
const MAX_WING_SIDE_COSINE = -0.76;
/** Length in meters by which an end at the side takes precedence, so that a square's eave faces `front`. */
const SIDE_BIAS = 0.01;

/** Returns the edges that end a wing: each has a triangular face between two opposite sides. None are adjacent. */
export function findWingEnds(faces: SkeletonFace[], front: Point): Segment[] {
  const getEndRank = ({ edge, uphill }: SkeletonFace): number =>
    getDistance(edge[0], edge[1]) - SIDE_BIAS * Math.abs(getCrossProduct(uphill, front));
  const facesByStart = new Map(faces.map((face) => [String(face.edge[0]), face]));
  const facesByEnd = new Map(faces.map((face) => [String(face.edge[1]), face]));
  const triangles = faces
    .filter((face) => removeCollinearPoints(face.polygon, EDGE_TOLERANCE).length === 3)
    .sort((a, b) => getEndRank(a) - getEndRank(b));

  const ends = new Set<SkeletonFace>();
  for (const face of triangles) {
    const previous = facesByEnd.get(String(face.edge[0]));
    const next = facesByStart.get(String(face.edge[1]));
    if (!previous || !next || ends.has(previous) || ends.has(next)) continue;
    const isConvex =
      getCrossProduct(previous.uphill, face.uphill) > 0 && getCrossProduct(face.uphill, next.uphill) > 0;
    if (isConvex && getDotProduct(previous.uphill, next.uphill) < MAX_WING_SIDE_COSINE) ends.add(face);
  }
  return [...ends].map((face) => face.edge);
}

const getPolygonBounds = memoizeByReference((polygon: Point[]) => getBounds(polygon));

/** Returns the endpoints of the boundary that polygons `a` and `b` share. */
function getSharedPoints(a: Point[], b: Point[]): Point[] {
  const otherEdges = getPolygonEdges(b);
  return getPolygonEdges(a).flatMap((edge) =>
    otherEdges.flatMap((otherEdge) => getSegmentOverlap(edge, otherEdge) ?? []),
  );
}

/** Divides `area` among the adjacent `faces` by their lower envelope. Returns null if that would leave a step. */
export function absorbArea(faces: SkeletonFace[], area: Point[]): SkeletonFace[] | null {
  const reach = expandBounds(getBounds(area), EDGE_TOLERANCE);
  const contacts = faces
    .filter((face) => doBoundsIntersect(reach, getPolygonBounds(face.polygon)))
    .map((face) => ({ face, points: getSharedPoints(area, face.polygon) }))
    .filter(({ points }) => points.length > 0);
  const neighbors = contacts.map(({ face }) => face);
  const isLowest = (face: SkeletonFace, other: SkeletonFace, points: Point[]): boolean =>
    points.every((point) => getEdgeDistance(face, point) < getEdgeDistance(other, point) + EDGE_TOLERANCE);
  const isContinuous = contacts.every(({ face, points }) =>
    neighbors.every((other) => isLowest(face, other, points)),
  );
  if (neighbors.length === 0 || !isContinuous) return null;

  // Of several coplanar neighbors, only the first one grows.
  const growingFaces = neighbors.filter(
    (face, index) => !neighbors.slice(0, index).some((other) => isLowest(other, face, area)),
  );
  return faces.flatMap((face) => {
    if (!growingFaces.includes(face)) return [face];
    const gainedPolygon = growingFaces.reduce(
      (polygon, other) =>
        clipToHalfPlane(polygon, (point) => getEdgeDistance(other, point) - getEdgeDistance(face, point)),
      area,
    );
    return mergeRegions(unionShapes([face.polygon, gainedPolygon])).map(({ polygon }) => ({
      ...face,
      polygon,
    }));
  });
}

/** Returns `faces` with a vertical end in place of the sloped face of each of `edges`. */
export function createGableEnds(faces: SkeletonFace[], edges: Segment[]): SkeletonFace[] {
  return edges.reduce((currentFaces, edge) => {
    const removedFace = currentFaces.find((face) => face.edge === edge);
    const otherFaces = currentFaces.filter((face) => face !== removedFace);
    return (removedFace && absorbArea(otherFaces, removedFace.polygon)) ?? currentFaces;
  }, faces);
}
