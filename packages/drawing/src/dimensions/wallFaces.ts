import {
  areParallel,
  expandBounds,
  findMinimum,
  findWallCurve,
  flatMapInSteps,
  getBounds,
  getDirection,
  getDistance,
  getDotProduct,
  getFloorGeometry,
  getPolygonEdges,
  getRegionRings,
  getVectorAngle,
  getWallDirection,
  groupItems,
  interpolatePoint,
  normalizeDegrees,
  type Point,
  type Project,
  removeCollinearPoints,
  searchWalls,
  type Segment,
  subtractVectors,
  sumBy,
  type Task,
  toWallCoordinates,
  type Wall,
  type WallCurve,
  type WallGeometry,
} from '@atrio/engine';

import { TICK_TOLERANCE } from './chain';

/** An edge of the joined walls of a floor, with the wall to its left. Adjacent faces share their corner by reference. */
export interface WallFace {
  start: Point;
  end: Point;
  direction: Point;
  length: number;
  /** Undefined for the end of a wall. */
  wall?: Wall;
  curve?: WallCurve;
}

const ANGLE_STEPS_PER_DEGREE = 10;

/** Returns the angle in [0°, 90°) that the greatest length of `walls` is parallel or perpendicular to. */
export function getPrincipalAngle(walls: WallGeometry[]): number {
  const getAngle = (wall: WallGeometry): number => normalizeDegrees(getVectorAngle(wall.direction)) % 90;
  const groups = groupItems(
    walls,
    (wall) => Math.round(getAngle(wall) * ANGLE_STEPS_PER_DEGREE) % (90 * ANGLE_STEPS_PER_DEGREE),
  );
  const longestGroup = findMinimum([...groups.values()], (group) => -sumBy(group, (wall) => wall.length));
  const longestWall = findMinimum(longestGroup ?? [], (wall) => -wall.length);
  return longestWall ? getAngle(longestWall) : 0;
}

export function createWallFace(project: Project, floorId: string, [start, end]: Segment): WallFace {
  const direction = getDirection(start, end);
  const middle = interpolatePoint(start, end, 0.5);
  const wall = searchWalls(project, floorId, expandBounds(getBounds([start, end]), TICK_TOLERANCE)).find(
    (candidate) =>
      areParallel(getWallDirection(candidate), direction) &&
      Math.abs(Math.abs(toWallCoordinates(candidate, middle)[1]) - candidate.thickness / 2) < TICK_TOLERANCE,
  );
  const curve = wall && findWallCurve(project, wall.id);
  return { start, end, direction, length: getDistance(start, end), wall, curve };
}

export function getFloorFaces(project: Project, floorId: string): Task<WallFace[]> {
  const edges = getFloorGeometry(project, floorId)
    .wallRegions.flatMap(getRegionRings)
    .flatMap((ring) => getPolygonEdges(removeCollinearPoints(ring)));
  return flatMapInSteps(edges, (edge) => [createWallFace(project, floorId, edge)]);
}

/** Returns true if one position along `direction` locates the whole of `face`. */
export function isPerpendicular({ start, end, curve }: WallFace, direction: Point): boolean {
  return !curve && Math.abs(getDotProduct(subtractVectors(end, start), direction)) <= TICK_TOLERANCE;
}
