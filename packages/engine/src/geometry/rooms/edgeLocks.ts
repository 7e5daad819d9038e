import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { getDistance, subtractVectors } from '../../foundation/math/vector';
import type { Room } from '../../model/schemas/roomSchema';

export interface EdgeRef {
  roomId: string;
  /** The index of an edge, or of a span. */
  edgeIndex: number;
}

/** A lock that cannot hold, and the distance in meters by which it is missed. */
export interface LockConflict extends EdgeRef {
  disagreement: number;
}

/** Room detection finds a shallow corner to within a millimeter, at each end of an edge. */
export const LOCK_TOLERANCE = 2 * TOLERANCE;

export function haveEqualVectors(a: Segment, b: Segment): boolean {
  return getDistance(subtractVectors(a[1], a[0]), subtractVectors(b[1], b[0])) < LOCK_TOLERANCE;
}

export function isParallelogram(polygon: Point[]): boolean {
  return polygon.length === 4 && haveEqualVectors([polygon[0], polygon[1]], [polygon[3], polygon[2]]);
}

/** Returns the edges that share one lock with `edgeIndex`: the opposite edges of a parallelogram are one length. */
export function getLinkedEdgeIndices({ polygon }: Room, edgeIndex: number): number[] {
  return isParallelogram(polygon) && edgeIndex < polygon.length
    ? [edgeIndex, (edgeIndex + 2) % 4]
    : [edgeIndex];
}

export function getLockedSegments({ polygon, lockedEdgeIndices }: Room): Segment[] {
  if (lockedEdgeIndices.length === 0) return [];
  return getPolygonEdges(polygon).filter((_, index) => lockedEdgeIndices.includes(index));
}

/** Returns true if the nearest edge of `room` that has the length and the direction of `segment` is locked. */
function continuesLockedEdge(segment: Segment, { polygon, lockedEdgeIndices }: Room): boolean {
  const edges = getPolygonEdges(polygon);
  const predecessor = findMinimum(
    edges.filter((edge) => haveEqualVectors(edge, segment)),
    (edge) => getDistance(edge[0], segment[0]),
  );
  return predecessor !== undefined && lockedEdgeIndices.includes(edges.indexOf(predecessor));
}

/**
 * Returns the edges of `polygon` on which a lock still holds: those of `previousRoom` that at most moved, and those
 * among the floor's `lockedSegments`, which a split or a merge hands to another room.
 */
export function findKeptLocks(polygon: Point[], lockedSegments: Segment[], previousRoom?: Room): number[] {
  if (lockedSegments.length === 0) return [];
  return getPolygonEdges(polygon).flatMap((edge, index) => {
    const isKept =
      (previousRoom && continuesLockedEdge(edge, previousRoom)) ||
      lockedSegments.some(
        (locked) => getDistance(locked[0], edge[0]) < LOCK_TOLERANCE && haveEqualVectors(locked, edge),
      );
    return isKept ? index : [];
  });
}
