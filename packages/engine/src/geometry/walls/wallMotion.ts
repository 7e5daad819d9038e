import { createArc, getArcDistance, getArcPoint } from '../../foundation/math/arc';
import type { Point } from '../../foundation/math/point';
import { clampValue } from '../../foundation/math/scalar';
import { intersectLines } from '../../foundation/math/segment';
import {
  addVectors,
  areParallel,
  areTransverse,
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  scaleVector,
  subtractVectors,
} from '../../foundation/math/vector';
import type { Wall } from '../../model/schemas/wallSchema';
import { findCornerEndpoint, isPierOf } from './piers';
import { createWallAxis, getWallDirection, getWallLength, getWallPoint, toWallCoordinates } from './wallAxis';
import {
  findBodyCurve,
  findRunCrossing,
  getAttachedEndpoints,
  getCurves,
  isCurveJoint,
  type WallCurve,
} from './wallCurves';
import type { Endpoint, WallBody } from './wallGraph';

/** The new position of each endpoint that an edit moves. */
type Motion = Map<Endpoint, Point>;

const MIN_DISPLACEMENT = 1e-7;

/** Returns the endpoints that form one corner with `endpoint`. In a traced plan they miss each other slightly. */
function getCornerEndpoints(endpoint: Endpoint): Endpoint[] {
  const { junction, hosts, point } = endpoint;
  const isIsolated = hosts.length === 0 && junction.every(({ body }) => body.hostedEndpoints.length === 0);
  if (isIsolated) return junction.length > 0 ? junction : [endpoint];

  const bodies = junction.map(({ body }) => body);
  const radius = Math.max(...bodies.concat(hosts).map((body) => body.halfThickness));
  const isJoinedByWall = (other: Endpoint): boolean =>
    other.junction.some(({ body }) => bodies.includes(body));
  const nearMisses = [
    ...hosts.flatMap((host) => host.endpoints),
    ...bodies.flatMap((body) => body.hostedEndpoints),
  ]
    .filter((other) => getDistance(other.point, point) <= radius && !isJoinedByWall(other))
    .flatMap((other) => other.junction);
  return junction.concat(nearMisses);
}

export function getNeighbors(endpoint: Endpoint): WallBody[] {
  return getCornerEndpoints(endpoint)
    .map(({ body }) => body)
    .concat(endpoint.hosts)
    .filter((body) => body !== endpoint.body);
}

export function isFreeEnd(endpoint: Endpoint): boolean {
  return getNeighbors(endpoint).length === 0;
}

function isContinued(endpoint: Endpoint): boolean {
  return getNeighbors(endpoint).some(({ direction }) => areParallel(direction, endpoint.direction));
}

function findTransverseNeighbor(endpoint: Endpoint, direction: Point): WallBody | undefined {
  return getNeighbors(endpoint).find(
    (body) => !findBodyCurve(body) && areTransverse(body.direction, direction),
  );
}

/** Moves the junction of `endpoint` to `target`, unless `motion` already moves it. */
function moveJunction(motion: Motion, endpoint: Endpoint, target: Point): void {
  if (motion.has(endpoint) || getDistance(endpoint.point, target) < MIN_DISPLACEMENT) return;
  getCornerEndpoints(endpoint)
    .filter((member) => !motion.has(member) && !isCurveJoint(member))
    .forEach((member) =>
      motion.set(member, addVectors(target, subtractVectors(member.point, endpoint.point))),
    );
}

function applyMotion(motion: Motion, { wall, endpoints }: WallBody): Wall {
  const points = endpoints.map((endpoint) => motion.get(endpoint) ?? endpoint.point);
  return { ...wall, ...createWallAxis(points[0], points[1]) };
}

/** Returns the endpoints in `host` except those of piers in its corners, which `syncPiers` moves as a whole. */
function getStretchableEndpoints(host: WallBody): Endpoint[] {
  const isCornerPier = ({ body }: Endpoint): boolean =>
    findCornerEndpoint(body) !== undefined &&
    [...host.endpoints.flatMap(getNeighbors), ...host.hostedEndpoints.map((other) => other.body)].some(
      (neighbor) => isPierOf(body, neighbor),
    );
  return host.hostedEndpoints.filter((endpoint) => !isCornerPier(endpoint));
}

/** Extends or shortens the walls that have `endpoints` in `host`, so that they end in `nextHost`. */
function moveHostedEndpoints(motion: Motion, endpoints: Endpoint[], host: WallBody, nextHost: Wall): void {
  endpoints.forEach((endpoint) => {
    const leftOffset = clampValue(
      toWallCoordinates(host.wall, endpoint.point)[1],
      -nextHost.thickness / 2,
      nextHost.thickness / 2,
    );
    const hostDirection = getWallDirection(nextHost);
    const crossing = areTransverse(endpoint.direction, host.direction)
      ? intersectLines(
          endpoint.point,
          endpoint.direction,
          getWallPoint(nextHost, 0, leftOffset),
          hostDirection,
        )
      : null;
    const [startMargin, endMargin] = host.endpoints.map((end) => (isContinued(end) ? Infinity : 0));
    const distance = clampValue(
      toWallCoordinates(nextHost, crossing ?? endpoint.point)[0],
      -startMargin,
      getWallLength(nextHost) + endMargin,
    );
    moveJunction(motion, endpoint, getWallPoint(nextHost, distance, leftOffset));
  });
}

/** Extends or shortens the walls that end along the run of `bodies`, so that they end in `nextRun`. */
function moveAttachedEndpoints(motion: Motion, bodies: WallBody[], nextRun: readonly Wall[]): void {
  for (const endpoint of getAttachedEndpoints(bodies)) {
    const crossing = findRunCrossing(nextRun, endpoint.point, endpoint.direction);
    if (crossing) moveJunction(motion, endpoint, crossing);
  }
}

/** Moves the joints of `curve` so that it keeps its sweep between the new positions of its ends. */
function moveCurveJoints(motion: Motion, { arc, bodies, endpoints }: WallCurve): void {
  const [start, end] = endpoints.map((endpoint) => motion.get(endpoint) ?? endpoint.point);
  const nextArc = createArc(start, end, arc.sweep);
  for (const joint of bodies.flatMap((body) => body.endpoints).filter(isCurveJoint)) {
    const distance = (getArcDistance(arc, joint.point) * nextArc.radius) / arc.radius;
    motion.set(joint, nextArc.radius > 0 ? getArcPoint(nextArc, distance) : start);
  }
  moveAttachedEndpoints(
    motion,
    bodies,
    bodies.map((body) => applyMotion(motion, body)),
  );
}

/** Returns every wall that `motion` changes, directly or through T-junctions. */
function resolveMotion(motion: Motion): Wall[] {
  const movedBodies = new Set<WallBody>();
  // Map.forEach also visits the endpoints that are added during the iteration.
  motion.forEach((_, endpoint) => {
    const { body } = endpoint;
    const curve = findBodyCurve(body);
    movedBodies.add(body);
    if (curve?.endpoints.includes(endpoint)) moveCurveJoints(motion, curve);
    if (!curve && body.hostedEndpoints.length > 0)
      moveHostedEndpoints(motion, getStretchableEndpoints(body), body, applyMotion(motion, body));
  });
  return [...movedBodies].map((body) => applyMotion(motion, body));
}

/** Returns `body` and the connected walls that continue it in a straight line. */
function getCollinearChain(body: WallBody): Set<WallBody> {
  const chain = new Set([body]);
  chain.forEach((member) =>
    member.endpoints
      .flatMap(getNeighbors)
      .filter((neighbor) => !findBodyCurve(neighbor) && areParallel(neighbor.direction, body.direction))
      .forEach((neighbor) => chain.add(neighbor)),
  );
  return chain;
}

/** Returns where a wall along `direction` through `shiftedPoint` meets the wall or curve that `endpoint` ends on. */
function findShiftedJunction(endpoint: Endpoint, direction: Point, shiftedPoint: Point): Point | null {
  const neighbor = findTransverseNeighbor(endpoint, direction);
  if (neighbor) return intersectLines(endpoint.point, neighbor.direction, shiftedPoint, direction);
  const curve = getCurves(getNeighbors(endpoint)).find(({ bodies }) =>
    getAttachedEndpoints(bodies).includes(endpoint),
  );
  return findRunCrossing(curve?.chords ?? [], shiftedPoint, direction) ?? null;
}

/** Moves `endpoints` by the component of `delta` that is perpendicular to `direction`. */
function shiftEndpoints(motion: Motion, endpoints: Endpoint[], direction: Point, delta: Point): void {
  const normal = getLeftNormal(direction);
  const shift = scaleVector(normal, getDotProduct(delta, normal));
  for (const endpoint of endpoints) {
    const shiftedPoint = addVectors(endpoint.point, shift);
    moveJunction(motion, endpoint, findShiftedJunction(endpoint, direction, shiftedPoint) ?? shiftedPoint);
  }
}

function shiftCurve(motion: Motion, { arc, endpoints }: WallCurve, delta: Point): void {
  if (!endpoints.every(isFreeEnd))
    return shiftEndpoints(motion, endpoints, getDirection(arc.start, arc.end), delta);
  for (const endpoint of endpoints) moveJunction(motion, endpoint, addVectors(endpoint.point, delta));
}

/** Moves the chain of `body` by the component of `delta` that is perpendicular to it. */
function shiftChain(motion: Motion, body: WallBody, delta: Point): void {
  getCollinearChain(body).forEach(({ endpoints }) =>
    shiftEndpoints(motion, endpoints, body.direction, delta),
  );
}

/**
 * Returns the walls that change when `selection` moves together by `delta`. A wall that is joined to one that stays moves
 * only sideways.
 */
export function computeWallMove(selection: WallBody[], delta: Point): Wall[] {
  const selectedBodies = new Set(selection);
  const bodies = selection.filter((body) => !findBodyCurve(body));
  // The chain of a single wall has no corner.
  const shiftedBodies = new Set(
    bodies.length === 1 ? [] : bodies.flatMap((body) => [...getCollinearChain(body)]),
  );
  const unconstrainedEndpoints = bodies
    .filter(({ endpoints }) => endpoints.flatMap(getNeighbors).every((other) => selectedBodies.has(other)))
    .flatMap(({ endpoints }) => endpoints);
  const sharedCorners = [...shiftedBodies]
    .flatMap(({ endpoints }) => endpoints)
    .filter((endpoint) =>
      getNeighbors(endpoint).some(
        (other) => shiftedBodies.has(other) && areTransverse(other.direction, endpoint.direction),
      ),
    );

  const motion: Motion = new Map();
  for (const endpoint of unconstrainedEndpoints.concat(sharedCorners))
    moveJunction(motion, endpoint, addVectors(endpoint.point, delta));
  for (const body of bodies) shiftChain(motion, body, delta);
  for (const curve of getCurves(selection)) shiftCurve(motion, curve, delta);
  return resolveMotion(motion);
}

/** Returns the walls that change when the junctions of `endpoints` move to their images under `mapPoint`. */
export function computeEndpointMove(endpoints: Endpoint[], mapPoint: (point: Point) => Point): Wall[] {
  const motion: Motion = new Map();
  endpoints.forEach((endpoint) => moveJunction(motion, endpoint, mapPoint(endpoint.point)));
  return resolveMotion(motion);
}

/** Returns the walls that change when `body` gets `length`. The wall across its moving end stays parallel to itself. */
export function computeLengthChange(body: WallBody, length: number): Wall[] {
  const [start, end] = body.endpoints;
  const endpoint = isFreeEnd(start) && !isFreeEnd(end) ? start : end;
  const delta = scaleVector(endpoint.direction, body.length - length);
  const motion: Motion = new Map();
  moveJunction(motion, endpoint, addVectors(endpoint.point, delta));
  const neighbor = findTransverseNeighbor(endpoint, body.direction);
  if (neighbor) shiftChain(motion, neighbor, delta);
  return resolveMotion(motion);
}

/** Returns the other walls that change when `nextRun` replaces the run of `bodies` between the same ends. */
export function computeRunChange(bodies: WallBody[], nextRun: readonly Wall[]): Wall[] {
  const motion: Motion = new Map();
  moveAttachedEndpoints(motion, bodies, nextRun);
  return resolveMotion(motion).filter(({ id }) => !bodies.some(({ wall }) => wall.id === id));
}

/** Returns the walls that must become longer to reach each `body` when it gets its new `thickness`. */
export function computeThicknessChange(changes: { body: WallBody; thickness: number }[]): Wall[] {
  const motion: Motion = new Map();
  changes.forEach(({ body, thickness }) =>
    moveHostedEndpoints(motion, body.hostedEndpoints, body, { ...body.wall, thickness }),
  );
  return resolveMotion(motion);
}
