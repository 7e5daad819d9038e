import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import { getClosestSegmentPoint, intersectLines, type Segment } from '../../foundation/math/segment';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  getUnitVector,
  getVectorAngle,
  offsetPoint,
  roundPoint,
  subtractVectors,
} from '../../foundation/math/vector';
import { METERS_PER_INCH } from '../../foundation/units/conversions';
import type { UnitSystem } from '../../foundation/units/unitSystem';
import type { Project } from '../../model/schemas/projectSchema';
import { getWallSegment } from '../walls/wallAxis';
import { getCenterLineDistance } from '../walls/wallQueries';
import {
  createSegmentSearch,
  createWallSearches,
  findAlignedEndpoint,
  findNearestEndpoint,
  searchAround,
  type WallSearch,
} from './snapTargets';

type SnapKind = 'endpoint' | 'wall' | 'angle' | 'alignment' | 'grid';

interface Snap {
  point: Point;
  kind: SnapKind;
  /** Lines that show what `point` is aligned with. */
  guides: Segment[];
  /** Identifies the target, and stays equal while `point` slides along it. Null for the grid. */
  key: string | null;
}

export interface SnapOptions {
  /** The previous vertex, from which angles and lengths are measured. */
  origin?: Point;
  /** Snap distance in meters. Endpoints always snap within `ENDPOINT_SNAP_DISTANCE`. */
  tolerance?: number;
  /** Defaults to 0.1 m, or 1 inch in an imperial project. */
  gridSize?: number;
  excludedWallIds?: Iterable<string>;
  /** The center lines of the walls in a traced picture. They snap like walls, at a lower priority. */
  picturedWalls?: readonly Segment[];
}

interface Ray {
  origin: Point;
  direction: Point;
}

interface SnapQuery {
  point: Point;
  tolerance: number;
  gridSize: number;
  searches: WallSearch[];
  /** The snapped direction from the origin, if `point` is near one. */
  ray: Ray | undefined;
}

const ENDPOINT_SNAP_DISTANCE = 0.15;
const ANGLE_STEP = 15;
const RIGHT_ANGLE = 90;
/** Alignment has a smaller snap distance, because a plan has many endpoints to align with. */
const ALIGNMENT_TOLERANCE_RATIO = 0.5;
const DEFAULT_GRID_SIZES: Record<UnitSystem, number> = { metric: 0.1, imperial: METERS_PER_INCH };
const AXES = [0, 1] as const;

export function snapToGrid(point: Point, gridSize: number): Point {
  return [roundToStep(point[0], gridSize), roundToStep(point[1], gridSize)];
}

/** Returns the nearest ray from `origin` at a right angle to a wall there or else at a multiple of 15°. */
function findRay(searchWalls: WallSearch, origin: Point, point: Point, tolerance: number): Ray | undefined {
  const vector = subtractVectors(point, origin);
  const angle = getVectorAngle(vector);
  const wallAngles = searchAround(searchWalls, origin, 0)
    .filter((body) => getCenterLineDistance(body.wall, origin) <= TOLERANCE)
    .map((body) => getVectorAngle(body.direction))
    .map((wallAngle) => wallAngle + roundToStep(angle - wallAngle, RIGHT_ANGLE))
    .filter((candidate) => Math.abs(candidate - angle) <= ANGLE_STEP / 2);
  const direction = [...wallAngles, roundToStep(angle, ANGLE_STEP)]
    .map(getUnitVector)
    .find((candidate) => Math.abs(getCrossProduct(candidate, vector)) <= tolerance);
  return direction && { origin, direction };
}

function snapToEndpoint({ point, tolerance }: SnapQuery, searchWalls: WallSearch): Snap | undefined {
  const endpoint = findNearestEndpoint(searchWalls, point, Math.max(tolerance, ENDPOINT_SNAP_DISTANCE));
  return endpoint && { point: endpoint, kind: 'endpoint', guides: [], key: `endpoint:${endpoint}` };
}

/** Snaps to a wall's center line: where the ray meets it, or else nearest to the aligned or grid position. */
function snapToWall(query: SnapQuery, searchWalls: WallSearch): Snap | undefined {
  const { point, tolerance, ray } = query;
  const nearBodies = searchAround(searchWalls, point, tolerance).filter(
    (body) => getCenterLineDistance(body.wall, point) <= Math.max(tolerance, body.halfThickness),
  );
  const body = findMinimum(nearBodies, (candidate) => getCenterLineDistance(candidate.wall, point));
  if (!body) return undefined;
  const centerLine = getWallSegment(body.wall);
  const crossing = ray && intersectLines(ray.origin, ray.direction, centerLine[0], body.direction);
  const isOnRay = ray && crossing && getDistance(crossing, point) <= 2 * tolerance + body.halfThickness;
  const position = roundPoint(
    getClosestSegmentPoint(isOnRay ? crossing : snapToAxes(query).point, ...centerLine),
  );
  const guides: Segment[] = isOnRay ? [centerLine, [ray.origin, position]] : [centerLine];
  return { point: position, kind: 'wall', guides, key: `wall:${body.wall.id}` };
}

/** Snaps to the ray, in line with an endpoint or else at a whole number of grid steps from the origin. */
function snapToRay({ point, tolerance, gridSize, searches }: SnapQuery, { origin, direction }: Ray): Snap {
  const length = getDotProduct(subtractVectors(point, origin), direction);
  const axis = Math.abs(direction[0]) >= Math.abs(direction[1]) ? 0 : 1;
  const endpoint = findAlignedEndpoint(
    searches,
    offsetPoint(origin, direction, length),
    axis,
    tolerance * ALIGNMENT_TOLERANCE_RATIO,
  );
  const snappedLength = endpoint
    ? (endpoint[axis] - origin[axis]) / direction[axis]
    : roundToStep(length, gridSize);
  const position = roundPoint(offsetPoint(origin, direction, snappedLength));
  const guides = (endpoint ? [origin, endpoint] : [origin]).map((start): Segment => [start, position]);
  return {
    point: position,
    kind: 'angle',
    guides,
    key: `angle:${roundPoint(direction)}:${endpoint?.[axis]}`,
  };
}

/** Snaps each coordinate to that of an endpoint or else to the grid. */
function snapToAxes({ point, tolerance, gridSize, searches }: SnapQuery): Snap {
  const endpoints = AXES.map((axis) =>
    findAlignedEndpoint(searches, point, axis, tolerance * ALIGNMENT_TOLERANCE_RATIO),
  );
  const [x, y] = AXES.map((axis) => endpoints[axis]?.[axis]);
  const gridPoint = snapToGrid(point, gridSize);
  const position: Point = [x ?? gridPoint[0], y ?? gridPoint[1]];
  const guides = endpoints.flatMap((endpoint): Segment[] => (endpoint ? [[endpoint, position]] : []));
  return guides.length > 0
    ? { point: position, kind: 'alignment', guides, key: `alignment:${x}:${y}` }
    : { point: position, kind: 'grid', guides, key: null };
}

/** Snaps `point` to the first of: wall endpoints, center lines, angles, alignments and the grid. */
export function snapPoint(project: Project, floorId: string, point: Point, options: SnapOptions = {}): Snap {
  const { origin, tolerance = ENDPOINT_SNAP_DISTANCE, gridSize = DEFAULT_GRID_SIZES[project.unit] } = options;
  const searches = createWallSearches(project, floorId, options.excludedWallIds);
  if (options.picturedWalls) searches.push(createSegmentSearch(options.picturedWalls));
  const ray = origin && findRay(searches[0], origin, point, tolerance);
  const query = { point, tolerance, gridSize, searches, ray };
  for (const snapToTarget of [snapToEndpoint, snapToWall]) {
    for (const searchWalls of searches) {
      const snap = snapToTarget(query, searchWalls);
      if (snap) return snap;
    }
  }
  return ray ? snapToRay(query, ray) : snapToAxes(query);
}
