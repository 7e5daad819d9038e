import type { Point } from '../../foundation/math/point';
import { getPolygonEdges, removeCollinearPoints } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { intersectLines, type Segment } from '../../foundation/math/segment';
import { getDirection, getDistance } from '../../foundation/math/vector';

export const COLLINEAR_TOLERANCE = 0.3 * TOLERANCE;
/** The grown tips of a miter leave edges below this length at the corner. */
const MIN_EDGE_LENGTH = 1.5 * TOLERANCE;
const MAX_CORNER_DISPLACEMENT = 10 * TOLERANCE;

/** Returns the edges of `ring` that are too long to be artifacts of clipping. */
export function getLongEdges(ring: Point[], minLength: number = MIN_EDGE_LENGTH): Segment[] {
  return getPolygonEdges(ring).filter((edge) => getDistance(edge[0], edge[1]) > minLength);
}

/** Returns the ring whose vertices are the intersections of consecutive `edges`. */
export function connectEdges(edges: Segment[]): Point[] {
  const corners = edges.map(([start, end], index) => {
    const [previousStart, previousEnd] = edges[(index + edges.length - 1) % edges.length];
    const corner = intersectLines(
      previousEnd,
      getDirection(previousStart, previousEnd),
      start,
      getDirection(start, end),
    );
    return corner && getDistance(corner, start) < MAX_CORNER_DISPLACEMENT ? corner : start;
  });
  return removeCollinearPoints(corners, COLLINEAR_TOLERANCE);
}
