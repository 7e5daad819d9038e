import type { Point } from '../../foundation/math/point';
import { orientCounterClockwise } from '../../foundation/math/polygon';

/** One step. Both edges run in the climbing direction, so their first points span the riser. */
export interface StairTread {
  /** Counter-clockwise. */
  polygon: Point[];
  elevation: number;
  /** The edge on the side that the stair turns towards: a single point for a landing or a spiral's tread. */
  innerEdge: Point[];
  outerEdge: Point[];
  /** The points of the walking line on this tread. */
  walkPoints: Point[];
}

export function getTreadPolygon({
  innerEdge,
  outerEdge,
}: Pick<StairTread, 'innerEdge' | 'outerEdge'>): Point[] {
  return orientCounterClockwise([...outerEdge, ...[...innerEdge].reverse()]);
}
