import { expandBounds, getBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point } from '../../foundation/math/point';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { findFloorBelow } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorWallGraph, type WallBody } from '../walls/wallGraph';

/** Returns the snappable walls of one floor that intersect `bounds`. */
export type WallSearch = (bounds: Bounds) => WallBody[];

/** Returns a search of the walls of a floor, followed by one of the floor below if there is one. */
export function createWallSearches(
  project: Project,
  floorId: string,
  excludedWallIds: Iterable<string> = [],
): WallSearch[] {
  const excludedIds = new Set(excludedWallIds);
  const floorBelow = findFloorBelow(project, floorId);
  return (floorBelow ? [floorId, floorBelow.id] : [floorId]).map((id) => {
    const { index } = getFloorWallGraph(project, id);
    return (bounds) => index.search(bounds).filter(({ wall }) => !excludedIds.has(wall.id));
  });
}

export function searchAround(searchWalls: WallSearch, point: Point, radius: number): WallBody[] {
  return searchWalls(expandBounds(getBounds([point]), radius));
}

function getEndpointPositions(bodies: WallBody[]): Point[] {
  const positions: Point[] = [];
  bodies.forEach(({ endpoints }) => positions.push(endpoints[0].point, endpoints[1].point));
  return positions;
}

export function findNearestEndpoint(
  searchWalls: WallSearch,
  point: Point,
  radius: number,
): Point | undefined {
  const endpoints = getEndpointPositions(searchAround(searchWalls, point, radius));
  return findMinimum(endpoints, (endpoint) => roundCoordinate(getDistance(endpoint, point)), radius);
}

/** Returns the endpoint whose coordinate on `axis` is nearest to that of `point`, within `tolerance`. */
export function findAlignedEndpoint(
  searches: WallSearch[],
  point: Point,
  axis: 0 | 1,
  tolerance: number,
): Point | undefined {
  const square = expandBounds(getBounds([point]), tolerance);
  const strip =
    axis === 0
      ? { ...square, minY: -Infinity, maxY: Infinity }
      : { ...square, minX: -Infinity, maxX: Infinity };
  const getAxisDistance = (endpoint: Point): number => Math.abs(endpoint[axis] - point[axis]);
  const endpoints = getEndpointPositions(searches.flatMap((searchWalls) => searchWalls(strip)));
  const bestAligned = findMinimum(endpoints, getAxisDistance, tolerance);
  const equallyAligned = endpoints.filter(
    (endpoint) => bestAligned && Math.abs(endpoint[axis] - bestAligned[axis]) < TOLERANCE,
  );
  return findMinimum(equallyAligned, (endpoint) => getDistance(endpoint, point));
}
