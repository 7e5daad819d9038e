import { getIntervalLength, getValueRange, splitInterval, type Interval } from './interval';
import type { Point, Region } from './point';
import { getRegionEdges, getScanlineCrossings, removeSlivers } from './regionEdges';
import type { Segment } from './segment';
import { getCrossProduct, getDotProduct } from './vector';

/** Distance of the two Gauss-Legendre nodes from the middle of an interval, as a fraction of its length. */
const NODE_OFFSET = Math.sqrt(3) / 6;

export interface QuadratureGrid {
  /** The unit vector along the rows of points. */
  axis: Point;
  /** The largest distance between neighboring points before refinement. */
  maxSpacing: number;
  /** Each level doubles the number of points in both directions, also across a narrow region. */
  refinementLevel: number;
}

function visitNodes(
  interval: Interval,
  { maxSpacing, refinementLevel }: QuadratureGrid,
  visitNode: (position: number, weight: number) => void,
): void {
  const partCount = Math.ceil(getIntervalLength(interval) / (2 * maxSpacing)) * 2 ** refinementLevel;
  const partLength = getIntervalLength(interval) / partCount;
  for (let index = 0; index < partCount; index++) {
    visitNode(interval.start + partLength * (index + 0.5 - NODE_OFFSET), partLength / 2);
    visitNode(interval.start + partLength * (index + 0.5 + NODE_OFFSET), partLength / 2);
  }
}

/**
 * Visits the Gauss points of `regions` with the areas that they represent. Their weighted sum is the exact integral
 * of a quadratic function. The points follow a rigid motion of `regions` and `grid.axis`.
 */
export function visitQuadraturePoints(
  regions: Region[],
  grid: QuadratureGrid,
  visitPoint: (point: Point, area: number) => void,
): void {
  const { axis } = grid;
  const toAxisFrame = (point: Point): Point => [getDotProduct(axis, point), getCrossProduct(axis, point)];
  for (const region of removeSlivers(regions)) {
    const edges = getRegionEdges(region).map(([start, end]): Segment => [
      toAxisFrame(start),
      toAxisFrame(end),
    ]);
    const cornerOffsets = edges.map(([start]) => start[1]);
    const visitRow = (y: number, rowWidth: number): void => {
      const crossings = getScanlineCrossings(edges, y);
      for (let index = 0; index < crossings.length; index += 2) {
        visitNodes({ start: crossings[index], end: crossings[index + 1] }, grid, (x, length) =>
          visitPoint([x * axis[0] - y * axis[1], x * axis[1] + y * axis[0]], length * rowWidth),
        );
      }
    };
    for (const strip of splitInterval(getValueRange(cornerOffsets), cornerOffsets))
      visitNodes(strip, grid, visitRow);
  }
}
