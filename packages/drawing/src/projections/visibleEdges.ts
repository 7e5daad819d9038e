import {
  getDotProduct3,
  intersectIntervals,
  type Interval,
  type Point3,
  type Segment,
  sumBy,
  TOLERANCE,
  toPlanPoint,
  subtractIntervals,
} from '@atrio/engine';

import {
  type Facet,
  getCoveredInterval,
  getPlaneDistance,
  getSideProduct,
  interpolateViewPoint,
  OUTLINE_TOLERANCE,
} from './facet';

const MIN_COPLANAR_COSINE = 0.9998;
/** Facets of a curved surface that meet at more than about 50° form a crease. */
const MIN_SMOOTH_COSINE = 0.64;

/** Returns true if no line separates the two facets where they meet. */
function isSameSurface(a: Facet, b: Facet): boolean {
  if (a.face === b.face) return true;
  const isJoinery = a.solid.layer === 'doors' || a.solid.layer === 'windows';
  if (a.face.materialId !== b.face.materialId || (isJoinery && a.solid !== b.solid)) return false;
  const isCurved = a.face.normals ?? b.face.normals;
  return getDotProduct3(a.normal, b.normal) > (isCurved ? MIN_SMOOTH_COSINE : MIN_COPLANAR_COSINE);
}

/** Returns true if `neighbor`, whose plane contains an edge of `facet`, covers `facet` or continues its surface. */
function hidesTouchingEdge(start: Point3, end: Point3, facet: Facet, neighbor: Facet): boolean {
  const margin = OUTLINE_TOLERANCE * Math.hypot(end[0] - start[0], end[1] - start[1]);
  let extendsInward = false;
  let extendsOutward = false;
  for (let index = 0; index < neighbor.points.length; index++) {
    const side = getSideProduct(start, end, neighbor.points[index]);
    extendsInward ||= side > margin;
    extendsOutward ||= side < -margin;
  }
  if (extendsOutward && isSameSurface(facet, neighbor)) return true;
  return extendsInward && sumBy(facet.points, (point) => getPlaneDistance(point, neighbor)) < -2 * TOLERANCE;
}

/** Returns the part of an edge of `facet`, from `start` (0) to `end` (1), that `neighbor` hides. */
function getHiddenInterval(start: Point3, end: Point3, facet: Facet, neighbor: Facet): Interval | null {
  const startDistance = getPlaneDistance(start, neighbor);
  const endDistance = getPlaneDistance(end, neighbor);
  const isBehind = startDistance < -TOLERANCE || endDistance < -TOLERANCE;
  const isInFront = startDistance > TOLERANCE || endDistance > TOLERANCE;
  if (isInFront && !isBehind) return null;

  const covered = getCoveredInterval(start, end, neighbor);
  if (!covered) return null;
  if (!isBehind) return hidesTouchingEdge(start, end, facet, neighbor) ? covered : null;
  if (!isInFront) return covered;
  const crossing = startDistance / (startDistance - endDistance);
  return intersectIntervals(
    covered,
    startDistance < 0 ? { start: 0, end: crossing } : { start: crossing, end: 1 },
  );
}

function getVisibleParts(start: Point3, end: Point3, facet: Facet, neighbors: Facet[]): Segment[] {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const hiddenIntervals: Interval[] = [];
  for (let index = 0; index < neighbors.length; index++) {
    const hidden = getHiddenInterval(start, end, facet, neighbors[index]);
    if (!hidden || hidden.start >= hidden.end) continue;
    if (hidden.start === 0 && hidden.end === 1) return [];
    hiddenIntervals.push({ start: hidden.start * length, end: hidden.end * length });
  }
  return subtractIntervals({ start: 0, end: length }, hiddenIntervals).map((part) => [
    toPlanPoint(interpolateViewPoint(start, end, part.start / length)),
    toPlanPoint(interpolateViewPoint(start, end, part.end / length)),
  ]);
}

function crossesPlane({ points }: Facet, other: Facet): boolean {
  let isBehind = false;
  let isInFront = false;
  for (let index = 0; index < points.length; index++) {
    const distance = getPlaneDistance(points[index], other);
    isBehind ||= distance < -TOLERANCE;
    isInFront ||= distance > TOLERANCE;
  }
  return isBehind && isInFront;
}

/** Returns the two ends of the line along which `facet` passes through `neighbor`, or null. */
function findPenetration(facet: Facet, neighbor: Facet): Point3[] | null {
  if (neighbor.maxDepth < facet.minDepth || !crossesPlane(facet, neighbor)) return null;
  if (!crossesPlane(neighbor, facet) || isSameSurface(facet, neighbor)) return null;
  const [start, end] = facet.points.flatMap((point, index) => {
    const next = facet.points[(index + 1) % facet.points.length];
    const distance = getPlaneDistance(point, neighbor);
    const nextDistance = getPlaneDistance(next, neighbor);
    return distance > 0 === nextDistance > 0
      ? []
      : [interpolateViewPoint(point, next, distance / (distance - nextDistance))];
  });
  const covered = getCoveredInterval(start, end, neighbor);
  return covered && [covered.start, covered.end].map((ratio) => interpolateViewPoint(start, end, ratio));
}

/**
 * Returns the visible parts of the outline of `facet`, counter-clockwise, and of the lines where it penetrates
 * another facet. `neighbors` must contain every other facet that touches or covers it in the drawing.
 */
export function getVisibleEdges(facet: Facet, neighbors: Facet[]): Segment[] {
  const { points } = facet;
  const segments: Segment[] = [];
  for (let index = 0, start = points[points.length - 1]; index < points.length; start = points[index++]) {
    segments.push(...getVisibleParts(start, points[index], facet, neighbors));
  }
  for (let index = 0; index < neighbors.length; index++) {
    const line = findPenetration(facet, neighbors[index]);
    if (!line) continue;
    const others = neighbors.filter(
      (other) => other.face !== neighbors[index].face && other.face !== facet.face,
    );
    segments.push(...getVisibleParts(line[0], line[1], facet, others));
  }
  return segments;
}
