import type { Point } from './point';
import { getDirection } from './vector';

const PARALLEL_SINE = 0.01;

/**
 * Moves each edge of `ring` to its right, which is outwards for a counter-clockwise ring, and intersects
 * consecutive edges. Unlike `offsetShapes`, it does not remove the loops of edges that collapse.
 */
export function offsetRingEdges(
  ring: readonly Point[],
  getEdgeOffset: (edgeIndex: number) => number,
): Point[] {
  let incoming = getDirection(ring[ring.length - 1], ring[0]);
  let incomingOffset = getEdgeOffset(ring.length - 1);
  return ring.map((point, index): Point => {
    const outgoing = getDirection(point, ring[(index + 1) % ring.length]);
    const offset = getEdgeOffset(index);
    const sine = incoming[0] * outgoing[1] - incoming[1] * outgoing[0];
    const cosine = incoming[0] * outgoing[0] + incoming[1] * outgoing[1];
    const distance = Math.abs(sine) < PARALLEL_SINE ? 0 : (offset * cosine - incomingOffset) / sine;
    incoming = outgoing;
    incomingOffset = offset;
    return [
      point[0] + outgoing[0] * distance + outgoing[1] * offset,
      point[1] + outgoing[1] * distance - outgoing[0] * offset,
    ];
  });
}
