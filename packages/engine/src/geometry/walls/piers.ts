import { expandBounds } from '../../foundation/math/bounds';
import { isInInterval } from '../../foundation/math/interval';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Wall } from '../../model/schemas/wallSchema';
import {
  createWallAxis,
  getWallLength,
  getWallPoint,
  getWallSegment,
  getWallStart,
  toWallCoordinates,
} from './wallAxis';
import type { WallBody, WallGraph } from './wallGraph';

/** A pier is a wall with unjoined ends that lies face to face with a longer wall, within its length. */
function isPierOf(body: WallBody, host: WallBody): boolean {
  return (
    body.length < host.length &&
    body.endpoints.every(({ point, junction }) => {
      const [distance, leftOffset] = toWallCoordinates(host.wall, point);
      const gap = Math.abs(leftOffset) - host.halfThickness - body.halfThickness;
      return (
        junction.length === 1 &&
        Math.abs(gap) <= TOLERANCE &&
        distance >= -TOLERANCE &&
        distance <= host.length + TOLERANCE
      );
    })
  );
}

export function getPiers(graph: WallGraph, host: WallBody): Wall[] {
  return graph.index
    .search(expandBounds(host, TOLERANCE))
    .filter((body) => isPierOf(body, host))
    .map(({ wall }) => wall);
}

/**
 * Returns `pier` against the same face of `nextHost` as it has on `host`, or unchanged if `nextHost` no longer reaches
 * it. A change of length does not slide it.
 */
export function attachPier(pier: Wall, host: Wall, nextHost: Wall): Wall {
  const isResized = Math.abs(getWallLength(nextHost) - getWallLength(host)) > TOLERANCE;
  const shift = isResized ? toWallCoordinates(nextHost, getWallStart(host))[0] : 0;
  const [start, end] = getWallSegment(pier).map((point) => {
    const [distance, leftOffset] = toWallCoordinates(host, point);
    return getWallPoint(
      nextHost,
      distance + shift,
      (Math.sign(leftOffset) * (nextHost.thickness + pier.thickness)) / 2,
    );
  });
  const extent = { start: -TOLERANCE, end: getWallLength(nextHost) + TOLERANCE };
  const isOnHost = [start, end].every((point) => isInInterval(toWallCoordinates(nextHost, point)[0], extent));
  return isOnHost ? { ...pier, ...createWallAxis(start, end) } : pier;
}
