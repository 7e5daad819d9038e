import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point } from '../../foundation/math/point';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { getDistance } from '../../foundation/math/vector';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorBelow } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import {
  createWallAxis,
  getWallBounds,
  getWallDirection,
  getWallSegment,
  type WallAxis,
} from '../walls/wallAxis';
import { isCurveJoint } from '../walls/wallCurves';
import { type Endpoint, getFloorWallGraph } from '../walls/wallGraph';

/** The part of a `WallBody` that snapping uses, which a divider has too. */
interface SnapLine {
  wall: WallAxis & { id: string };
  direction: Point;
  halfThickness: number;
  endpoints: (Endpoint | { point: Point })[];
}

/** Returns the snappable walls and dividers of one floor that intersect `bounds`. */
export type WallSearch = (bounds: Bounds) => SnapLine[];

function toSnapLine(wall: SnapLine['wall']): SnapLine {
  const endpoints = getWallSegment(wall).map((point) => ({ point }));
  return { wall, direction: getWallDirection(wall), halfThickness: 0, endpoints };
}

export function createSegmentSearch(segments: readonly Segment[]): WallSearch {
  return (bounds) =>
    segments.flatMap((segment, index) =>
      doBoundsIntersect(getBounds(segment), bounds)
        ? toSnapLine({ id: `segment-${index}`, ...createWallAxis(...segment) })
        : [],
    );
}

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
    const dividers = getFloorEntities(project.dividers, id);
    return (bounds) => {
      const lines: SnapLine[] = index.search(bounds);
      for (const divider of dividers) {
        if (doBoundsIntersect(getWallBounds(divider), bounds)) lines.push(toSnapLine(divider));
      }
      return lines.filter(({ wall }) => !excludedIds.has(wall.id));
    };
  });
}

export function searchAround(searchWalls: WallSearch, point: Point, radius: number): SnapLine[] {
  return searchWalls(expandBounds(getBounds([point]), radius));
}

function getEndpointPositions(bodies: SnapLine[]): Point[] {
  const positions: Point[] = [];
  bodies.forEach(({ endpoints }) =>
    endpoints.forEach((endpoint) => {
      if (!('body' in endpoint && isCurveJoint(endpoint))) positions.push(endpoint.point);
    }),
  );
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
