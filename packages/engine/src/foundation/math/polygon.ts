import polylabel from 'polylabel';

import { getBounds, getBoundsCorners } from './bounds';
import { findMinimum } from './collections';
import type { Point, Region } from './point';
import { sumBy, TOLERANCE } from './scalar';
import { getSegmentDistance, intersectSegments, type Segment } from './segment';
import { getDistance, getUnitVector, interpolatePoint } from './vector';

/** Precision of a label position, as a fraction of the region's longer side. */
const LABEL_PRECISION_RATIO = 0.02;

/** Returns the shoelace area of `polygon`: positive if it is counter-clockwise. */
export function getSignedArea(polygon: readonly Point[]): number {
  let doubleArea = 0;
  for (let index = 0, previous = polygon[polygon.length - 1]; index < polygon.length; index++) {
    const current = polygon[index];
    doubleArea += (previous[0] - current[0]) * (previous[1] + current[1]);
    previous = current;
  }
  return doubleArea / 2;
}

export function getPolygonArea(polygon: readonly Point[]): number {
  return Math.abs(getSignedArea(polygon));
}

/** Returns the center of mass of a `polygon` whose area is not 0. */
export function getPolygonCentroid(polygon: readonly Point[]): Point {
  const triangles = getPolygonEdges(polygon).map((edge) => [polygon[0], ...edge]);
  const getMoment = (axis: number): number =>
    sumBy(triangles, (corners) => (getSignedArea(corners) * sumBy(corners, (corner) => corner[axis])) / 3);
  const area = getSignedArea(polygon);
  return [getMoment(0) / area, getMoment(1) / area];
}

export function getRegionArea(region: Region): number {
  return getPolygonArea(region.polygon) - sumBy(region.holes, getPolygonArea);
}

export function findLargestRegion<Item extends Region>(regions: readonly Item[]): Item | undefined {
  return findMinimum(regions, (region) => -getRegionArea(region));
}

export function getRegionRings(region: Region): Point[][] {
  return [region.polygon, ...region.holes];
}

/** Returns the edges of `polygon`. Edge `index` runs from vertex `index` to the next vertex. */
export function getPolygonEdges(polygon: readonly Point[]): Segment[] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

export function orientCounterClockwise(polygon: Point[]): Point[] {
  return getSignedArea(polygon) < 0 ? [...polygon].reverse() : polygon;
}

export function orientClockwise(polygon: Point[]): Point[] {
  return getSignedArea(polygon) > 0 ? [...polygon].reverse() : polygon;
}

/** Returns a counter-clockwise rectangle whose `width` lies along +x at a `rotation` of 0 degrees. */
export function createRectangle(center: Point, width: number, depth: number, rotation: number = 0): Point[] {
  const axis = getUnitVector(rotation);
  const corners = getBoundsCorners({ minX: -width / 2, minY: -depth / 2, maxX: width / 2, maxY: depth / 2 });
  return corners.map((corner) => [
    center[0] + (corner[0] * axis[0] - corner[1] * axis[1]),
    center[1] + (corner[0] * axis[1] + corner[1] * axis[0]),
  ]);
}

export function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  const x = point[0];
  const y = point[1];
  let isInside = false;
  for (let index = 0, start = polygon[polygon.length - 1]; index < polygon.length; index++) {
    const end = polygon[index];
    if (
      start[1] > y !== end[1] > y &&
      x < start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1])
    ) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

export function isPointInRegion(point: Point, region: Region): boolean {
  return (
    isPointInPolygon(point, region.polygon) && !region.holes.some((hole) => isPointInPolygon(point, hole))
  );
}

export function isPointInAnyRegion(point: Point, regions: readonly Region[]): boolean {
  return regions.some((region) => isPointInRegion(point, region));
}

/** Returns the distance from `point` to the nearest edge of `polygon`. */
export function getOutlineDistance(point: Point, polygon: readonly Point[]): number {
  let minDistance = Infinity;
  for (let previous = polygon.length - 1, index = 0; index < polygon.length; previous = index++) {
    const distance = getSegmentDistance(point, polygon[previous], polygon[index]);
    if (distance < minDistance) minDistance = distance;
  }
  return minDistance;
}

/** Returns the distance from `point` to the area of `polygon`, which is 0 inside it. */
export function getPolygonDistance(point: Point, polygon: readonly Point[]): number {
  return isPointInPolygon(point, polygon) ? 0 : getOutlineDistance(point, polygon);
}

/** Removes each vertex that lies within `tolerance` of the segment between its neighbors. */
export function removeCollinearPoints(polygon: readonly Point[], tolerance: number = TOLERANCE): Point[] {
  const corners: Point[] = [];
  polygon.forEach((point, index) => {
    const previous = corners[corners.length - 1] ?? polygon[polygon.length - 1];
    const next = polygon[index + 1] ?? corners[0] ?? point;
    if (getSegmentDistance(point, previous, next) > tolerance) corners.push(point);
  });
  return corners;
}

/** Returns true if two non-adjacent edges of `polygon` cross or touch. */
export function isSelfIntersecting(polygon: readonly Point[]): boolean {
  const edges = getPolygonEdges(polygon);
  return edges.some((edge, index) =>
    edges
      .slice(index + 2, index === 0 ? -1 : undefined)
      .some((other) => intersectSegments(edge[0], edge[1], other[0], other[1]) !== null),
  );
}

/** Returns the interior point of `region` that is farthest from its edges. */
export function getLabelPosition(region: Region): Point {
  const { polygon, holes } = region;
  if (polygon.length === 4 && holes.length === 0) {
    const center = interpolatePoint(polygon[0], polygon[2], 0.5);
    const isParallelogram = getDistance(center, interpolatePoint(polygon[1], polygon[3], 0.5)) < TOLERANCE;
    if (isParallelogram) return center;
  }
  const { minX, minY, maxX, maxY } = getBounds(polygon);
  const precision = Math.max(maxX - minX, maxY - minY, TOLERANCE) * LABEL_PRECISION_RATIO;
  const rings = getRegionRings(region).map((ring) => ring.map(([x, y]): [number, number] => [x, y]));
  const [x, y] = polylabel(rings, precision);
  return [x, y];
}

/** Returns the distance from `point` to the area of `region`, which is 0 inside it. */
export function getRegionDistance(point: Point, region: Region): number {
  if (isPointInRegion(point, region)) return 0;
  return Math.min(...getRegionRings(region).map((ring) => getOutlineDistance(point, ring)));
}
