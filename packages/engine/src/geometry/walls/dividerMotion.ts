import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { clampValue, TOLERANCE } from '../../foundation/math/scalar';
import { intersectLines } from '../../foundation/math/segment';
import {
  addVectors,
  areTransverse,
  getDirection,
  getDistance,
  getDotProduct,
  subtractVectors,
} from '../../foundation/math/vector';
import type { Divider } from '../../model/schemas/dividerSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import {
  createWallAxis,
  getWallDirection,
  getWallLength,
  getWallPoint,
  getWallSegment,
  toWallCoordinates,
} from './wallAxis';

/** What the end of a divider can touch. */
export type Host = Wall | Divider;

/** A host before and after an edit. Both are the same object if it stays. */
export interface HostChange {
  previous: Host;
  next: Host;
}

interface DividerEnd {
  point: Point;
  host: HostChange | undefined;
  /** The position on the changed host that corresponds to `point`. */
  carriedPoint: Point;
}

const MIN_DISPLACEMENT = 1e-7;

function getHalfThickness(host: Host): number {
  return 'thickness' in host ? host.thickness / 2 : 0;
}

function isOnHost(point: Point, host: Host, endMargin: number = 0): boolean {
  const [distance, leftOffset] = toWallCoordinates(host, point);
  return (
    Math.abs(leftOffset) <= getHalfThickness(host) + TOLERANCE &&
    Math.max(-distance, distance - getWallLength(host)) <= endMargin + TOLERANCE
  );
}

/** A point at an end of the host stays at that end. Any other point moves to the nearest position on the host. */
function carryPoint(point: Point, { previous, next }: HostChange): Point {
  const [distance, previousOffset] = toWallCoordinates(previous, point);
  const leftOffset = clampValue(previousOffset, -getHalfThickness(next), getHalfThickness(next));
  const endRadius = getHalfThickness(previous) + TOLERANCE;
  const remainingDistance = getWallLength(previous) - distance;
  const length = getWallLength(next);
  if (distance <= endRadius) return getWallPoint(next, distance, leftOffset);
  if (remainingDistance <= endRadius) return getWallPoint(next, length - remainingDistance, leftOffset);
  return getWallPoint(next, clampValue(toWallCoordinates(next, point)[0], 0, length), leftOffset);
}

function isAcross(divider: Divider, host: Host): boolean {
  return areTransverse(getWallDirection(divider), getWallDirection(host));
}

/** Of several hosts at one end, a changed one has priority, and then one across the divider. */
function getEnds(divider: Divider, hosts: HostChange[]): DividerEnd[] {
  return getWallSegment(divider).map((point) => {
    // The margin includes the outer part of a mitered corner.
    const touchedHosts = hosts.filter(({ previous }) =>
      isOnHost(point, previous, getHalfThickness(previous)),
    );
    const host = findMinimum(
      touchedHosts,
      ({ previous, next }) => (previous === next ? 2 : 0) + (isAcross(divider, next) ? 0 : 1),
    );
    return { point, host, carriedPoint: host ? carryPoint(point, host) : point };
  });
}

/** Returns where `end` touches its host once `divider` is moved by `shift`, or null if it loses contact. */
function slideEnd(divider: Divider, end: DividerEnd, shift: Point, hosts: HostChange[]): Point | null {
  const { point, host, carriedPoint } = end;
  const shiftedPoint = addVectors(point, shift);
  if (!host) return shiftedPoint;
  const [, lineDistance] = toWallCoordinates(divider, subtractVectors(carriedPoint, shift));
  if (Math.abs(lineDistance) < TOLERANCE) return carriedPoint;

  const crossing =
    isAcross(divider, host.next) &&
    intersectLines(shiftedPoint, getWallDirection(divider), carriedPoint, getWallDirection(host.next));
  if (!crossing) return null;
  return isSharedEnd(end) || hosts.some(({ next }) => isOnHost(crossing, next)) ? crossing : null;
}

/** Returns true if another divider ends at `end`, and therefore follows it. */
function isSharedEnd({ point, host }: DividerEnd): boolean {
  if (!host || getHalfThickness(host.previous) > 0) return false;
  return getWallSegment(host.previous).some((hostEnd) => getDistance(hostEnd, point) <= TOLERANCE);
}

function getOtherHosts(divider: Divider, hosts: HostChange[]): HostChange[] {
  return hosts.filter(({ next }) => next.id !== divider.id);
}

/**
 * Returns `divider` with its ends on the changed hosts that they touched. It keeps its line if it can, and otherwise
 * its direction if it can.
 */
export function followHosts(divider: Divider, floorHosts: HostChange[]): Divider {
  const hosts = getOtherHosts(divider, floorHosts);
  const ends = getEnds(divider, hosts);
  if (ends.every(({ point, carriedPoint }) => getDistance(point, carriedPoint) < MIN_DISPLACEMENT))
    return divider;
  const shifts: Point[] = [
    [0, 0],
    ...ends.map(({ point, carriedPoint }) => subtractVectors(carriedPoint, point)),
  ];
  for (const shift of shifts) {
    const [start, end] = ends.map((dividerEnd) => slideEnd(divider, dividerEnd, shift, hosts));
    if (start && end) return { ...divider, ...createWallAxis(start, end) };
  }
  return { ...divider, ...createWallAxis(ends[0].carriedPoint, ends[1].carriedPoint) };
}

/** Returns the first point at which a ray meets the center line of one of `hosts`. */
function castRay(origin: Point, direction: Point, hosts: HostChange[]): Point | undefined {
  const crossings = hosts.flatMap(({ next }) => {
    const crossing = intersectLines(origin, direction, getWallPoint(next, 0), getWallDirection(next));
    const isAhead = crossing && getDotProduct(subtractVectors(crossing, origin), direction) >= 0;
    return isAhead && isOnHost(crossing, next) ? [crossing] : [];
  });
  return findMinimum(crossings, (crossing) => getDistance(crossing, origin));
}

/** Returns `divider` moved by `shift`. An end slides along its host, or extends to the next one if it leaves it. */
export function shiftDivider(divider: Divider, shift: Point, floorHosts: HostChange[]): Divider {
  const hosts = getOtherHosts(divider, floorHosts);
  const [start, end] = getEnds(divider, hosts).map((dividerEnd) => {
    const shiftedPoint = addVectors(dividerEnd.point, shift);
    const outwardDirection = getDirection(
      getWallPoint(divider, getWallLength(divider) / 2),
      dividerEnd.point,
    );
    return (
      slideEnd(divider, dividerEnd, shift, hosts) ??
      castRay(shiftedPoint, outwardDirection, hosts) ??
      shiftedPoint
    );
  });
  return { ...divider, ...createWallAxis(start, end) };
}
