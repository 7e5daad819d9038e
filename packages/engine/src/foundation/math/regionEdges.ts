import type { Point, Region } from './point';
import { getPolygonArea, getPolygonEdges, getRegionArea, getRegionRings } from './polygon';
import { sumBy, TOLERANCE } from './scalar';
import type { Segment } from './segment';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getLeftNormal,
  interpolatePoint,
  offsetPoint,
  subtractVectors,
} from './vector';

export function getRegionEdges(region: Region): Segment[] {
  return getRegionRings(region).flatMap(getPolygonEdges);
}

export function getTotalLength(segments: Segment[]): number {
  return sumBy(segments, ([start, end]) => getDistance(start, end));
}

/** Returns the unit normal of a region's edge that points out of the region. */
export function getOutwardNormal([start, end]: Segment): Point {
  return getLeftNormal(getDirection(end, start));
}

/** Returns the rectangle on the outer side of a region's edge, or on its inner side for a negative `depth`. */
export function createOutwardStrip(edge: Segment, depth: number): Point[] {
  const [start, end] = edge;
  const normal = getOutwardNormal(edge);
  return [start, offsetPoint(start, normal, depth), offsetPoint(end, normal, depth), end];
}

function isThinTriangle(a: Point, b: Point, c: Point): boolean {
  const longestSide = Math.max(getDistance(a, b), getDistance(b, c), getDistance(c, a));
  return 2 * getPolygonArea([a, b, c]) <= TOLERANCE * longestSide;
}

/** Removes collinear vertices, and spikes that are narrower than `TOLERANCE`. */
export function removeSpikes(ring: Point[]): Point[] {
  const corners: Point[] = [];
  ring.forEach((point, index) => {
    const previous = corners[corners.length - 1] ?? ring[ring.length - 1];
    if (!isThinTriangle(previous, point, ring[index + 1] ?? corners[0] ?? point)) corners.push(point);
  });
  return corners.length === ring.length ? ring : removeSpikes(corners);
}

/** Removes spikes, and the regions whose mean width is below `minWidth`. */
export function removeSlivers(regions: Region[], minWidth: number = TOLERANCE): Region[] {
  return regions
    .map(({ polygon, holes }) => ({
      polygon: removeSpikes(polygon),
      holes: holes.map(removeSpikes).filter((hole) => hole.length > 0),
    }))
    .filter((region) => 2 * getRegionArea(region) > minWidth * getTotalLength(getRegionEdges(region)));
}

/**
 * Returns the part of `polygon` where the linear function `getValue` is not negative. A vertex within
 * `TOLERANCE` of the boundary is kept unchanged, so that it still coincides with adjacent polygons.
 */
export function clipToHalfPlane(polygon: Point[], getValue: (point: Point) => number): Point[] {
  const values = polygon.map(getValue).map((value) => (Math.abs(value) < TOLERANCE ? 0 : value));
  return polygon.flatMap((point, index) => {
    const nextIndex = (index + 1) % polygon.length;
    const points = values[index] >= 0 ? [point] : [];
    if (values[index] * values[nextIndex] < 0) {
      const ratio = values[index] / (values[index] - values[nextIndex]);
      points.push(interpolatePoint(point, polygon[nextIndex], ratio));
    }
    return points;
  });
}

/** Returns the part of `polygon` that lies at least `margin` inside the convex, counter-clockwise `boundary`. */
export function clipToConvexPolygon(polygon: Point[], boundary: Point[], margin: number = 0): Point[] {
  return getPolygonEdges(boundary).reduce((remainder, [start, end]) => {
    const direction = getDirection(start, end);
    return clipToHalfPlane(
      remainder,
      (point) => getCrossProduct(direction, subtractVectors(point, start)) - margin,
    );
  }, polygon);
}

/** Returns the x coordinates at which `edges` cross the horizontal line at `y`, in ascending order. */
export function getScanlineCrossings(edges: readonly Segment[], y: number): number[] {
  const crossings: number[] = [];
  edges.forEach(({ 0: start, 1: end }) => {
    if (start[1] > y === end[1] > y) return;
    crossings.push(start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]));
  });
  return crossings.sort((a, b) => a - b);
}
