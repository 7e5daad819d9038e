import {
  areTransverse,
  createWallAxis,
  expandBounds,
  findMinimum,
  getBounds,
  getClosestSegmentPoint,
  getDirection,
  getDistance,
  getElementOutline,
  getIntervalLength,
  getPolygonEdges,
  getValueRange,
  getWallDirection,
  getWallLength,
  getWallPoint,
  getWallSegment,
  type Interval,
  intersectIntervals,
  intersectSegments,
  isPointInPolygon,
  offsetPoint,
  type Point,
  type Project,
  removeCollinearPoints,
  searchWalls,
  type Segment,
  subtractIntervals,
  TOLERANCE,
  toWallCoordinates,
  type WallAxis,
} from '@atrio/engine';

/** The walls and dividers that already bound the rooms of one floor. */
export interface FloorBoundaries {
  project: Project;
  floorId: string;
  dividers: WallAxis[];
}

/** Rooms are drawn by hand, so their edges miss a wall's face by up to this distance. */
const WALL_DISTANCE = 0.12;
/** Two rooms that are open to each other can each stop at their own face of a thick wall. */
const DIVIDER_DISTANCE = 0.4;
/** Moving the end of a divider sideways by this distance does not visibly slant it. */
const MAX_END_SHIFT = 0.03;

/** Returns the interval of `edge` that runs beside `boundary`, within `maxDistance` of its line. */
function findSharedInterval(edge: WallAxis, boundary: WallAxis, maxDistance: number): Interval[] {
  const projection = getValueRange(
    getWallSegment(boundary).map((point) => toWallCoordinates(edge, point)[0]),
  );
  const interval = intersectIntervals(projection, { start: 0, end: getWallLength(edge) });
  const isBeside = [interval.start, interval.end].every(
    (distance) => Math.abs(toWallCoordinates(boundary, getWallPoint(edge, distance))[1]) <= maxDistance,
  );
  return isBeside &&
    getIntervalLength(interval) > TOLERANCE &&
    !areTransverse(getWallDirection(edge), getWallDirection(boundary))
    ? [interval]
    : [];
}

/**
 * Returns the path that replaces the end of `edge`, because a divider bounds a room only if it touches a wall or
 * another divider. The edge is extended if that reaches one, and otherwise turns towards the nearest.
 */
function connectEnd({ project, floorId, dividers }: FloorBoundaries, edge: Segment): Point[] {
  const [, point] = edge;
  const outlines = searchWalls(project, floorId, expandBounds(getBounds([point]), DIVIDER_DISTANCE)).map(
    ({ id }) => getElementOutline(project, { kind: 'wall', id }),
  );
  const segments = [...outlines.flatMap(getPolygonEdges), ...dividers.map(getWallSegment)];
  const findNearest = (points: Point[], maxDistance: number): Point | undefined =>
    findMinimum(points, (candidate) => getDistance(candidate, point), maxDistance);
  const closestPoints = segments.map((segment) => getClosestSegmentPoint(point, ...segment));
  if (
    outlines.some((outline) => isPointInPolygon(point, outline)) ||
    findNearest(closestPoints, TOLERANCE / 2)
  )
    return [point];

  const rayEnd = offsetPoint(point, getDirection(...edge), DIVIDER_DISTANCE);
  const crossings = segments
    .map((segment) => intersectSegments(point, rayEnd, ...segment))
    .filter((crossing) => crossing !== null);
  const straightEnd =
    findNearest(crossings, WALL_DISTANCE) ??
    findNearest(closestPoints, MAX_END_SHIFT) ??
    findNearest(crossings, DIVIDER_DISTANCE);
  if (straightEnd) return [straightEnd];
  const sidewaysEnd = findNearest(closestPoints, DIVIDER_DISTANCE);
  return sidewaysEnd ? [point, sidewaysEnd] : [point];
}

/** Returns the dividers that follow `openEdges` and join them to the `boundaries`. */
export function connectOpenEdges(boundaries: FloorBoundaries, openEdges: Segment[]): WallAxis[] {
  const getEndPath = (edge: Segment): Point[] => {
    const isCorner = openEdges.flat().filter((point) => getDistance(point, edge[1]) < TOLERANCE).length > 1;
    return isCorner ? [edge[1]] : connectEnd(boundaries, edge);
  };
  return openEdges
    .flatMap(([start, end]) => {
      const path = [...getEndPath([end, start]).reverse(), ...getEndPath([start, end])];
      return path.slice(1).map((point, index) => createWallAxis(path[index], point));
    })
    .filter((axis) => getWallLength(axis) > TOLERANCE);
}

/** Returns the parts of the outline of `polygon` along which there is no wall and no divider. */
export function findOpenEdges(boundaries: FloorBoundaries, polygon: Point[]): Segment[] {
  const { project, floorId, dividers } = boundaries;
  return getPolygonEdges(removeCollinearPoints(polygon)).flatMap((segment) => {
    const edge = createWallAxis(...segment);
    const sharedIntervals = [
      ...searchWalls(project, floorId, expandBounds(getBounds(segment), WALL_DISTANCE)).flatMap((wall) =>
        findSharedInterval(edge, wall, wall.thickness / 2 + WALL_DISTANCE),
      ),
      ...dividers.flatMap((divider) => findSharedInterval(edge, divider, DIVIDER_DISTANCE)),
    ];
    return subtractIntervals({ start: 0, end: getWallLength(edge) }, sharedIntervals)
      .filter((interval) => getIntervalLength(interval) > TOLERANCE)
      .map(({ start, end }): Segment => [getWallPoint(edge, start), getWallPoint(edge, end)]);
  });
}
