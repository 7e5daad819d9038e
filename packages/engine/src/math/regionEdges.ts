import type { Point, Region } from './point';
import { getPolygonEdges, getRegionArea, getRegionRings, removeCollinearPoints } from './polygon';
import { sumBy, TOLERANCE } from './scalar';
import type { Segment } from './segment';
import { getDirection, getDistance, getLeftNormal, interpolatePoint } from './vector';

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

/** Removes collinear vertices, and the regions whose mean width is below `minWidth`. */
export function removeSlivers(regions: Region[], minWidth: number = TOLERANCE): Region[] {
  return regions
    .map(({ polygon, holes }) => ({
      polygon: removeCollinearPoints(polygon),
      holes: holes.map((hole) => removeCollinearPoints(hole)).filter((hole) => hole.length >= 3),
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
