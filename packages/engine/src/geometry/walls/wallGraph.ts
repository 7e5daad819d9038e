import RBush from 'rbush';

import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import type { Bounds, Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallLength } from './wallAxis';
import { cutJunction } from './wallJoins';

/** Distances from an endpoint into its wall at which the left face, the center line and the right face begin. */
export interface EndCut {
  left: number;
  center: number;
  right: number;
}

/** One end of a wall. Its left and right are as seen along `direction`. */
export interface Endpoint extends EndCut {
  body: WallBody;
  point: Point;
  /** Unit vector from `point` into the wall. */
  direction: Point;
  /** All endpoints at `point`, including this one. */
  junction: Endpoint[];
  /** The walls whose bodies contain `point` without ending there. */
  hosts: WallBody[];
  /** The wall at whose face this end is cut off. */
  abuttedBody: WallBody | null;
  /** The endpoint of the collinear wall of equal thickness that shares this end's square cut. */
  continuation: Endpoint | null;
}

/** A wall with its connections. The bounds contain its rectangle. */
export interface WallBody extends Bounds {
  wall: Wall;
  /** The index of `wall` among the walls of its floor. */
  order: number;
  length: number;
  direction: Point;
  halfThickness: number;
  /** The start and the end. */
  endpoints: Endpoint[];
  /** The endpoints that have this wall among their `hosts`. */
  hostedEndpoints: Endpoint[];
}

export interface WallGraph {
  walls: readonly Wall[];
  bodies: WallBody[];
  index: RBush<WallBody>;
}

function createEndpoint(body: WallBody, point: Point, direction: Point): Endpoint {
  return {
    body,
    point,
    direction,
    left: 0,
    center: 0,
    right: 0,
    junction: [],
    hosts: [],
    abuttedBody: null,
    continuation: null,
  };
}

function createBody(wall: Wall, order: number): WallBody {
  const { x1, y1, x2, y2 } = wall;
  const length = getWallLength(wall);
  const direction: Point = length === 0 ? [1, 0] : [(x2 - x1) / length, (y2 - y1) / length];
  const halfThickness = wall.thickness / 2;
  const margin = halfThickness + TOLERANCE;
  const body: WallBody = {
    minX: Math.min(x1, x2) - margin,
    minY: Math.min(y1, y2) - margin,
    maxX: Math.max(x1, x2) + margin,
    maxY: Math.max(y1, y2) + margin,
    wall,
    order,
    length,
    direction,
    halfThickness,
    endpoints: [],
    hostedEndpoints: [],
  };
  body.endpoints = [
    createEndpoint(body, [x1, y1], direction),
    createEndpoint(body, [x2, y2], [-direction[0], -direction[1]]),
  ];
  return body;
}

function isPointInBody(point: Point, { wall, direction, length, halfThickness }: WallBody): boolean {
  const x = point[0] - wall.x1;
  const y = point[1] - wall.y1;
  const distance = x * direction[0] + y * direction[1];
  const leftOffset = y * direction[0] - x * direction[1];
  return (
    distance >= -TOLERANCE &&
    distance <= length + TOLERANCE &&
    Math.abs(leftOffset) <= halfThickness + TOLERANCE
  );
}

/** Returns true if the wall of `endpoint` is a step that is joined to an end of `body` and too short to leave it. */
function isStepTo(endpoint: Endpoint, body: WallBody): boolean {
  const { point } = getOppositeEndpoint(endpoint);
  return endpoint.body.length <= body.wall.thickness && findEndpointAt(body, point) !== undefined;
}

export function findEndpointAt(body: WallBody, point: Point): Endpoint | undefined {
  return body.endpoints.find((endpoint) => getDistance(endpoint.point, point) <= TOLERANCE);
}

/** Links the endpoints at `point` that are in no junction yet, and cuts them. */
function connectJunction(point: Point, index: RBush<WallBody>): void {
  const junction: Endpoint[] = [];
  const containingBodies: WallBody[] = [];
  const bodies = index.search({ minX: point[0], minY: point[1], maxX: point[0], maxY: point[1] });
  // The order of the search results depends on the rotation of the plan.
  if (bodies.length > 2) bodies.sort((a, b) => a.order - b.order);
  bodies.forEach((body) => {
    const endpoint = findEndpointAt(body, point);
    if (endpoint?.junction.length === 0) junction.push(endpoint);
    else if (isPointInBody(point, body)) containingBodies.push(body);
  });
  const hosts = containingBodies.filter((body) => !junction.some((endpoint) => isStepTo(endpoint, body)));
  junction.forEach((endpoint) => {
    endpoint.junction = junction;
    endpoint.hosts = hosts;
  });
  hosts.forEach((host) => host.hostedEndpoints.push(...junction));
  cutJunction(junction, hosts);
}

/** Returns false for a wall that is too short to have a direction. Only imported files contain such walls. */
export function hasVolume({ length }: { length: number }): boolean {
  return length > 2 * TOLERANCE;
}

/** Returns the connections, end cuts and spatial index of the `walls` of one floor. */
export function createWallGraph(walls: readonly Wall[]): WallGraph {
  const bodies = walls.map(createBody);
  const indexedBodies = bodies.filter(hasVolume);
  const index = new RBush<WallBody>().load(indexedBodies);
  indexedBodies.forEach((body) =>
    body.endpoints.forEach((endpoint) => {
      if (endpoint.junction.length === 0) connectJunction(endpoint.point, index);
    }),
  );
  return { walls, bodies, index };
}

export const getWallGraph = memoizeByFloor(createWallGraph, (walls) => walls[0]?.floorId);

export function getFloorWallGraph(project: Project, floorId: string): WallGraph {
  return getWallGraph(getFloorEntities(project.walls, floorId));
}

export function findWallBody(project: Project, wallId: string): WallBody | undefined {
  const wall = findEntity(project, 'walls', wallId);
  if (!wall) return undefined;
  const { walls, bodies } = getFloorWallGraph(project, wall.floorId);
  return bodies[walls.indexOf(wall)];
}

export function getOppositeEndpoint(endpoint: Endpoint): Endpoint {
  const { endpoints } = endpoint.body;
  return endpoints[0] === endpoint ? endpoints[1] : endpoints[0];
}

/** Returns the walls whose bounds are within `radius` of `point`. */
export function searchWallBodies(graph: WallGraph, point: Point, radius: number): WallBody[] {
  return graph.index.search({
    minX: point[0] - radius,
    minY: point[1] - radius,
    maxX: point[0] + radius,
    maxY: point[1] + radius,
  });
}
