import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { createArc, getSweepThrough, type Arc } from '../../foundation/math/arc';
import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { intersectLines } from '../../foundation/math/segment';
import { getDistance } from '../../foundation/math/vector';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { createWallAxis, getWallDirection, getWallStart } from './wallAxis';
import { findWallBody, getOppositeEndpoint, type Endpoint, type WallBody } from './wallGraph';
import { getOutlineBetween } from './wallOutline';
import { getCenterLineDistance } from './wallQueries';

/** Two or more walls with one `arcId` that run head to tail and have their ends on one circle. */
export interface WallCurve {
  arc: Arc;
  /** In order from the start of `arc`, like `bodies`. The id of the first one stands for the curve. */
  chords: Wall[];
  bodies: WallBody[];
  /** The start and the end of the whole curve. */
  endpoints: Endpoint[];
}

const MAX_RADIAL_ERROR = 0.01;
/** In radians. */
const MIN_SWEEP = 1e-4;

/** Returns the endpoint of the adjacent chord that is joined to `endpoint`. */
function findAdjacentChordEnd(endpoint: Endpoint): Endpoint | undefined {
  const { wall, endpoints } = endpoint.body;
  if (wall.arcId === undefined) return undefined;
  return endpoint.junction.find(
    (other) =>
      other.body.wall.arcId === wall.arcId &&
      other.body.endpoints.indexOf(other) !== endpoints.indexOf(endpoint),
  );
}

/** Returns the chords beyond `endpoint`, nearest first. */
function getFollowingChords(endpoint: Endpoint): WallBody[] {
  const bodies = new Set([endpoint.body]);
  let next = findAdjacentChordEnd(endpoint);
  while (next && !bodies.has(next.body)) {
    bodies.add(next.body);
    next = findAdjacentChordEnd(getOppositeEndpoint(next));
  }
  return [...bodies].slice(1);
}

function fitCurve(bodies: WallBody[]): WallCurve | undefined {
  const isClosed = new Set(bodies).size < bodies.length;
  if (bodies.length < 2 || isClosed) return undefined;
  const chords = bodies.map(({ wall }) => wall);
  const endpoints = [bodies[0].endpoints[0], bodies[bodies.length - 1].endpoints[1]];
  const [start, end] = endpoints.map(({ point }) => point);
  const sweep = getSweepThrough(start, getWallStart(chords[Math.floor(chords.length / 2)]), end);
  if (Math.abs(sweep) < MIN_SWEEP) return undefined;
  const arc = createArc(start, end, sweep);
  const isCircular = chords.every(
    (chord) => Math.abs(getDistance(getWallStart(chord), arc.center) - arc.radius) <= MAX_RADIAL_ERROR,
  );
  return isCircular ? { arc, chords, bodies, endpoints } : undefined;
}

const curvesByBody = new WeakMap<WallBody, WallCurve | undefined>();

/** Returns the curve that `body` is a chord of. All of its chords give the same object. */
export function findBodyCurve(body: WallBody): WallCurve | undefined {
  if (body.wall.arcId === undefined) return undefined;
  if (!curvesByBody.has(body)) {
    const [precedingChords, followingChords] = body.endpoints.map(getFollowingChords);
    const bodies = [...precedingChords.reverse(), body, ...followingChords];
    const curve = fitCurve(bodies);
    bodies.forEach((member) => curvesByBody.set(member, curve));
  }
  return curvesByBody.get(body);
}

export function findWallCurve(project: Project, wallId: string): WallCurve | undefined {
  if (findEntity(project, 'walls', wallId)?.arcId === undefined) return undefined;
  const body = findWallBody(project, wallId);
  return body && findBodyCurve(body);
}

/** Returns each curve that has a chord among `bodies` once. */
export function getCurves(bodies: readonly WallBody[]): WallCurve[] {
  return [...new Set(bodies.flatMap((body) => findBodyCurve(body) ?? []))];
}

/** Returns the walls that the editor treats as one with `wall`: the chords of its curve, or else `wall` alone. */
export function getWallRun(project: Project, wall: Wall): Wall[] {
  return findWallCurve(project, wall.id)?.chords ?? [wall];
}

/** Like `getWallRun`, by id. */
export function getWallRunIds(project: Project, wallId: string): string[] {
  return findWallCurve(project, wallId)?.chords.map(({ id }) => id) ?? [wallId];
}

/** Returns the straight wall between the ends of `curve`, with the id of its first chord. */
export function getCurveBase({ arc, chords: [{ arcId: _arcId, ...firstChord }] }: WallCurve): Wall {
  return { ...firstChord, ...createWallAxis(arc.start, arc.end) };
}

/** Returns true for an end of a chord inside a curve, which is no corner to the user. */
export function isCurveJoint(endpoint: Endpoint): boolean {
  return findBodyCurve(endpoint.body)?.endpoints.includes(endpoint) === false;
}

/** Returns the ends of the other walls that meet a run of `bodies` between its two ends. */
export function getAttachedEndpoints(bodies: WallBody[]): Endpoint[] {
  const runEnds = [bodies[0].endpoints[0], bodies[bodies.length - 1].endpoints[1]];
  const endpoints = bodies.flatMap((body) => [...body.hostedEndpoints, ...body.endpoints[0].junction]);
  return [...new Set(endpoints)].filter(
    ({ body, point }) =>
      !bodies.includes(body) &&
      runEnds.every((end) => getDistance(end.point, point) > end.body.halfThickness),
  );
}

/** Returns the nearest point at which the line through `point` along `direction` crosses the center line of `walls`. */
export function findRunCrossing(walls: readonly Wall[], point: Point, direction: Point): Point | undefined {
  const crossings = walls.flatMap((wall) => {
    const crossing = intersectLines(point, direction, getWallStart(wall), getWallDirection(wall));
    return crossing && getCenterLineDistance(wall, crossing) <= TOLERANCE ? [crossing] : [];
  });
  return findMinimum(crossings, (crossing) => getDistance(crossing, point));
}

/** Returns the counter-clockwise plan polygon of a whole curve. */
export const getCurveOutline = memoizeByReference(({ bodies, endpoints }: WallCurve): Point[] => {
  const [startCut, endCut] = endpoints.map((endpoint) => getOutlineBetween([endpoint]));
  const jointCuts = bodies.slice(1).map((body) => getOutlineBetween([body.endpoints[0]]));
  return [
    ...startCut,
    ...jointCuts.map((cut) => cut[cut.length - 1]),
    ...endCut,
    ...jointCuts.map((cut) => cut[0]).reverse(),
  ];
});
