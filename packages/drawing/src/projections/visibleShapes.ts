import { type Point3, type Shape, subtractShapes, TOLERANCE, toPlanPoint } from '@atrio/engine';

import { clipPolygon, type Facet, getPlaneDistance, getSideProduct } from './facet';
import type { VisibleFacets } from './visibleFacets';

/** Absorbs the rounding error of `getSideProduct` for a point on the line. */
const SIDE_TOLERANCE = 1e-9;

/** Returns true if `predicate` holds for one of the edges of `polygon`. */
function hasEdge(polygon: Point3[], predicate: (start: Point3, end: Point3) => boolean): boolean {
  return polygon.some((start, index) => predicate(start, polygon[(index + 1) % polygon.length]));
}

function passesEdge(points: Point3[], start: Point3, end: Point3): boolean {
  return points.some((point) => getSideProduct(start, end, point) < -SIDE_TOLERANCE);
}

function isBeyondEdge(points: Point3[], polygon: Point3[]): boolean {
  return hasEdge(
    polygon,
    (start, end) =>
      points.every((point) => getSideProduct(start, end, point) < SIDE_TOLERANCE) &&
      passesEdge(points, start, end),
  );
}

function isInside(points: Point3[], polygon: Point3[]): boolean {
  return !hasEdge(polygon, (start, end) => passesEdge(points, start, end));
}

/** Returns the outline of the part of each neighbor that covers `facet`, or null if one covers all of it. */
function findOccluders(facet: Facet, neighbors: Facet[]): Map<Facet, Point3[]> | null {
  const occluders = new Map<Facet, Point3[]>();
  for (const neighbor of neighbors) {
    const outline = clipPolygon(neighbor.points, (point) => getPlaneDistance(point, facet) - TOLERANCE);
    if (
      outline.length < 3 ||
      isBeyondEdge(outline, facet.points) ||
      isBeyondEdge(facet.points, neighbor.points)
    )
      continue;
    if (isInside(facet.points, outline)) return null;
    occluders.set(neighbor, outline);
  }
  return occluders;
}

/** Returns the visible part of the coplanar `facets`. Convex tests avoid the polygon subtraction for most of them. */
export function getVisibleShapes(facets: Facet[], { findNeighbors }: VisibleFacets): Shape[] {
  const outlines: Shape[] = [];
  const occluders = new Map<Facet, Shape>();
  for (const facet of facets) {
    const facetOccluders = findOccluders(facet, findNeighbors(facet));
    if (!facetOccluders) continue;
    outlines.push(facet.points.map(toPlanPoint));
    facetOccluders.forEach((outline, neighbor) => occluders.set(neighbor, outline.map(toPlanPoint)));
  }
  return occluders.size > 0 ? subtractShapes(outlines, [...occluders.values()]) : outlines;
}
