import {
  type Bounds,
  type Face,
  getDotProduct3,
  getFaceNormal,
  type Interval,
  offsetPoint3,
  type Point,
  type Point3,
  type Solid,
  subtractVectors3,
  triangulateFace,
} from '@atrio/engine';

import { toViewPoint, type ViewPlane } from './viewPlane';

/** A convex part of a face that points at the viewer, in view coordinates. */
export interface Facet extends Bounds {
  /** Counter-clockwise. */
  points: Point3[];
  /** `normal · point - offset` is the distance of a point in front of the facet's plane. */
  normal: Point3;
  offset: number;
  minDepth: number;
  maxDepth: number;
  face: Face;
  solid: Solid;
}

/** A facet covers the points within this distance of its outline, in meters. Thinner facets are omitted. */
export const OUTLINE_TOLERANCE = 0.0003;
const MIN_PROJECTED_AREA = 1e-7;

export function getPlaneDistance(point: Point3, { normal, offset }: Facet): number {
  return normal[0] * point[0] + normal[1] * point[1] + normal[2] * point[2] - offset;
}

export function interpolateViewPoint(start: Point3, end: Point3, ratio: number): Point3 {
  return offsetPoint3(start, subtractVectors3(end, start), ratio);
}

/** Returns twice the signed area of a triangle in the drawing: positive if `point` is left of `start` → `end`. */
export function getSideProduct(start: Point3, end: Point3, point: Point3): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

/** Returns the part of a convex polygon where the linear function `getValue` is not negative. */
export function clipPolygon(points: Point3[], getValue: (point: Point3) => number): Point3[] {
  const values = points.map(getValue);
  const clippedPoints: Point3[] = [];
  for (let index = 0; index < points.length; index++) {
    const nextIndex = (index + 1) % points.length;
    if (values[index] >= 0) clippedPoints.push(points[index]);
    if (values[index] * values[nextIndex] >= 0) continue;
    const ratio = values[index] / (values[index] - values[nextIndex]);
    clippedPoints.push(interpolateViewPoint(points[index], points[nextIndex], ratio));
  }
  return clippedPoints;
}

/** Returns the part of the segment from `start` (0) to `end` (1) that `facet` covers in the drawing. */
export function getCoveredInterval(
  start: Point3,
  end: Point3,
  { points }: Pick<Facet, 'points'>,
): Interval | null {
  let minRatio = 0;
  let maxRatio = 1;
  for (let index = 0, corner = points[points.length - 1]; index < points.length; corner = points[index++]) {
    const edgeX = points[index][0] - corner[0];
    const edgeY = points[index][1] - corner[1];
    const margin = OUTLINE_TOLERANCE * Math.sqrt(edgeX * edgeX + edgeY * edgeY);
    const startValue = edgeX * (start[1] - corner[1]) - edgeY * (start[0] - corner[0]) + margin;
    const endValue = edgeX * (end[1] - corner[1]) - edgeY * (end[0] - corner[0]) + margin;
    if (startValue < 0 && endValue < 0) return null;
    if (startValue < 0) minRatio = Math.max(minRatio, startValue / (startValue - endValue));
    else if (endValue < 0) maxRatio = Math.min(maxRatio, startValue / (startValue - endValue));
  }
  return minRatio < maxRatio ? { start: minRatio, end: maxRatio } : null;
}

/** Returns the area of `vertices` in the drawing. It is negative for a face that points away from the viewer. */
function getProjectedArea(vertices: Point3[], right: Point): number {
  let doubleArea = 0;
  for (
    let index = 0, start = vertices[vertices.length - 1];
    index < vertices.length;
    start = vertices[index++]
  ) {
    const end = vertices[index];
    doubleArea += ((start[0] - end[0]) * right[0] + (start[1] - end[1]) * right[1]) * (start[2] + end[2]);
  }
  return doubleArea / 2;
}

function isConvex(points: Point3[]): boolean {
  const count = points.length;
  for (let index = 0; index < count; index++) {
    if (getSideProduct(points[index], points[(index + 1) % count], points[(index + 2) % count]) < 0)
      return false;
  }
  return true;
}

function splitIntoConvexPolygons(face: Face, right: Point): Point3[][] {
  const vertices = face.holes ? face.vertices.concat(...face.holes) : face.vertices;
  const points = vertices.map((vertex) => toViewPoint(vertex, right));
  if (points.length === 3 || (!face.holes?.length && isConvex(points))) return [points];
  const indices = triangulateFace(face);
  const triangles: Point3[][] = [];
  for (let index = 0; index < indices.length; index += 3) {
    triangles.push([points[indices[index]], points[indices[index + 1]], points[indices[index + 2]]]);
  }
  return triangles;
}

/** Returns the facet with the outline `points`, or null if it is thinner than `OUTLINE_TOLERANCE`. */
function createFacet(points: Point3[], normal: Point3, face: Face, solid: Solid): Facet | null {
  if (points.length < 3) return null;
  let { 0: minX, 1: minY, 2: minDepth } = points[0];
  let { 0: maxX, 1: maxY, 2: maxDepth } = points[0];
  let doubleArea = 0;
  for (let index = 1; index < points.length; index++) {
    const { 0: x, 1: y, 2: depth } = points[index];
    if (x < minX) minX = x;
    else if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    else if (y > maxY) maxY = y;
    if (depth < minDepth) minDepth = depth;
    else if (depth > maxDepth) maxDepth = depth;
    if (index > 1) doubleArea += getSideProduct(points[0], points[index - 1], points[index]);
  }
  if (doubleArea <= OUTLINE_TOLERANCE * Math.max(maxX - minX, maxY - minY)) return null;
  const offset = getDotProduct3(normal, points[0]);
  return { minX, minY, maxX, maxY, minDepth, maxDepth, points, normal, offset, face, solid };
}

/** Returns the facets of those `faces` of `solid` that point at the viewer, without the parts in front of `plane`. */
export function createFacets(faces: Face[], solid: Solid, { right, depth }: ViewPlane): Facet[] {
  const facets: Facet[] = [];
  for (let index = 0; index < faces.length; index++) {
    const face = faces[index];
    if (getProjectedArea(face.vertices, right) < MIN_PROJECTED_AREA) continue;
    const normal = toViewPoint(getFaceNormal(face), right);
    splitIntoConvexPolygons(face, right).forEach((points) => {
      let facet = createFacet(points, normal, face, solid);
      if (facet && facet.minDepth < depth) {
        facet = createFacet(
          clipPolygon(points, (point) => point[2] - depth),
          normal,
          face,
          solid,
        );
      }
      if (facet) facets.push(facet);
    });
  }
  return facets;
}
