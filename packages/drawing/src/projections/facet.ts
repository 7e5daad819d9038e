import {
  type Bounds,
  type Face,
  getDotProduct3,
  getFaceNormal,
  type Point,
  type Point3,
  type Solid,
  triangulateFace,
} from '@atrio/engine';

import { clipPolygon, getSideProduct, isConvex, OUTLINE_TOLERANCE } from './convexPolygon';
import { toViewPoint, type CutPlane } from './viewPlane';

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

const MIN_PROJECTED_AREA = 1e-7;

export function isJoinery({ layer }: Solid): boolean {
  return layer === 'doors' || layer === 'windows';
}

export function getPlaneDistance(point: Point3, { normal, offset }: Facet): number {
  return normal[0] * point[0] + normal[1] * point[1] + normal[2] * point[2] - offset;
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
export function createFacets(faces: Face[], solid: Solid, { right, depth }: CutPlane): Facet[] {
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
