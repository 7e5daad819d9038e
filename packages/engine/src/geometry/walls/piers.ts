import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds } from '../../foundation/math/bounds';
import {
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  isInInterval,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { intersectLines } from '../../foundation/math/segment';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import {
  createWallAxis,
  getWallDirection,
  getWallLength,
  getWallPoint,
  getWallSegment,
  getWallStart,
  sliceWall,
  toWallCoordinates,
  type WallSide,
} from './wallAxis';
import {
  findWallBody,
  getFloorWallGraph,
  getOppositeEndpoint,
  type Endpoint,
  type WallBody,
  type WallGraph,
} from './wallGraph';

/** The part of one face of a wall that another wall covers. */
export interface CoveredInterval extends Interval {
  side: WallSide;
  coveringWall: Wall;
}

/** A pier is a wall with unjoined ends that lies face to face with a longer wall, within its length. */
export function isPierOf(body: WallBody, host: WallBody): boolean {
  return (
    body.length < host.length - TOLERANCE &&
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

export const hasPiers = memoizeByReference(({ bodies, index }: WallGraph): boolean =>
  bodies
    .filter(({ endpoints }) => endpoints.every(({ junction }) => junction.length === 1))
    .some((body) => index.search(expandBounds(body, TOLERANCE)).some((host) => isPierOf(body, host))),
);

export function getPiers(graph: WallGraph, host: WallBody): Wall[] {
  return graph.index
    .search(expandBounds(host, TOLERANCE))
    .filter((body) => isPierOf(body, host))
    .map(({ wall }) => wall);
}

function getCoveredInterval(wall: Wall, coveringWall: Wall): CoveredInterval {
  const ends = getWallSegment(coveringWall).map((point) => toWallCoordinates(wall, point));
  const side = ends[0][1] > 0 ? 'left' : 'right';
  return { ...getValueRange(ends.map(([distance]) => distance)), side, coveringWall };
}

/** Returns the parts of `wall` that its piers cover. */
export function getPierIntervals(project: Project, wall: Wall): CoveredInterval[] {
  const graph = getFloorWallGraph(project, wall.floorId);
  const body = hasPiers(graph) && findWallBody(project, wall.id);
  const piers = body ? getPiers(graph, body) : [];
  return piers.map((pier) => getCoveredInterval(wall, pier));
}

export function getStretchPiers(project: Project, wall: Wall, stretch: Interval): Wall[] {
  return getPierIntervals(project, wall)
    .filter((interval) => getIntervalLength(intersectIntervals(interval, stretch)) > TOLERANCE)
    .map(({ coveringWall }) => coveringWall);
}

/** Returns the face with which `wall` stands against its host, if it is a pier. */
export function findPierBack(project: Project, wall: Wall): CoveredInterval | undefined {
  const body = findWallBody(project, wall.id);
  if (!body) return undefined;
  const host = getFloorWallGraph(project, wall.floorId)
    .index.search(expandBounds(body, TOLERANCE))
    .find((other) => isPierOf(body, other));
  return host && getCoveredInterval(wall, host.wall);
}

function isBesideWall(wall: Wall, point: Point): boolean {
  const extent = { start: -TOLERANCE, end: getWallLength(wall) + TOLERANCE };
  return isInInterval(toWallCoordinates(wall, point)[0], extent);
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
  const isOnHost = [start, end].every((point) => isBesideWall(nextHost, point));
  return isOnHost ? { ...pier, ...createWallAxis(start, end) } : pier;
}

/** Returns the end of `pier` that touches a side wall, if its other end is free. */
export function findCornerEndpoint(pier: WallBody): Endpoint | undefined {
  const hostedEndpoints = pier.endpoints.filter(({ hosts }) => hosts.length > 0);
  return hostedEndpoints.length === 1 ? hostedEndpoints[0] : undefined;
}

/**
 * Returns `pier` moved along its axis to the face of `nextSideWall`, or unchanged if that wall no longer reaches it.
 * `corner` is its endpoint before the edit, which gives its width.
 */
export function slidePierToCorner(pier: Wall, corner: Endpoint, nextSideWall: Wall): Wall {
  const [{ wall: sideWall }] = corner.hosts;
  const sideSign = Math.sign(toWallCoordinates(sideWall, getOppositeEndpoint(corner).point)[1]);
  const faceShift = (sideSign * (nextSideWall.thickness - sideWall.thickness)) / 2;
  const crossing = intersectLines(
    getWallStart(pier),
    getWallDirection(pier),
    getWallPoint(nextSideWall, 0, toWallCoordinates(sideWall, corner.point)[1] + faceShift),
    getWallDirection(nextSideWall),
  );
  if (!crossing || !isBesideWall(nextSideWall, crossing)) return pier;
  const { endpoints, length } = corner.body;
  const start = toWallCoordinates(pier, crossing)[0] - (corner === endpoints[0] ? 0 : length);
  return { ...pier, ...sliceWall(pier, { start, end: start + length }) };
}
