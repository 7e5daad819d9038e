import {
  areParallel,
  createRectangle,
  createWallAxis,
  expandBounds,
  findMinimum,
  flatMapInSteps,
  getBounds,
  getDirection,
  getDistance,
  getPolygonDistance,
  getPolygonEdges,
  getVectorAngle,
  getWallDirection,
  getWallLength,
  getWallPoint,
  getWallSegment,
  intersectSegments,
  offsetPoint,
  type Point,
  type Project,
  searchWalls,
  type Segment,
  type Task,
  TOLERANCE,
  type Wall,
  type WallEnd,
} from '@atrio/engine';

/** The free space between the end of a wall and the next wall in line with it. */
export interface WallGap {
  wall: Wall;
  end: WallEnd;
  segment: Segment;
  oppositeWall: Wall;
  isBetweenEnds: boolean;
  /** The point at which `wall` joins `oppositeWall` once the gap is closed. */
  junction: Point;
}

/** A double garage door is the widest piece that stands in a gap. */
const MAX_GAP_LENGTH = 5.5;

/** Returns the outline of `wall` without its joins. */
function getWallRectangle(wall: Wall): Point[] {
  const length = getWallLength(wall);
  const angle = getVectorAngle(getWallDirection(wall));
  return createRectangle(getWallPoint(wall, length / 2), length, wall.thickness, angle);
}

function findGap(project: Project, wall: Wall, end: WallEnd): WallGap | undefined {
  const [start, finish] = getWallSegment(wall);
  const [origin, tip] = end === 'end' ? [start, finish] : [finish, start];
  const direction = getDirection(origin, tip);
  const ray: Segment = [tip, offsetPoint(tip, direction, MAX_GAP_LENGTH)];
  const neighbors = searchWalls(project, wall.floorId, expandBounds(getBounds(ray), TOLERANCE))
    .filter((other) => other !== wall)
    .map((oppositeWall) => ({ oppositeWall, outline: getWallRectangle(oppositeWall) }));
  if (neighbors.some(({ outline }) => getPolygonDistance(tip, outline) <= TOLERANCE)) return undefined;

  const hits = neighbors.flatMap(({ oppositeWall, outline }) =>
    getPolygonEdges(outline).flatMap((edge) => {
      const point = intersectSegments(...ray, ...edge);
      return point ? { oppositeWall, point } : [];
    }),
  );
  const hit = findMinimum(hits, ({ point }) => getDistance(tip, point));
  if (!hit) return undefined;
  const { oppositeWall, point } = hit;
  const isBetweenEnds = areParallel(direction, getWallDirection(oppositeWall));
  const crossing = isBetweenEnds ? null : intersectSegments(...ray, ...getWallSegment(oppositeWall));
  return { wall, end, segment: [tip, point], oppositeWall, isBetweenEnds, junction: crossing ?? point };
}

/** Returns each gap of `project` once, although the walls on both of its sides may lead to it. */
export function findWallGaps(project: Project): Task<WallGap[]> {
  const pairKeys = new Set<string>();
  return flatMapInSteps(project.walls, (wall) =>
    (['start', 'end'] as const).flatMap((end) => {
      const gap = findGap(project, wall, end);
      if (!gap || pairKeys.has(`${gap.oppositeWall.id} ${wall.id}`)) return [];
      pairKeys.add(`${wall.id} ${gap.oppositeWall.id}`);
      return gap;
    }),
  );
}

/** Returns `wall` extended across its `gaps`. */
export function extendWall(wall: Wall, gaps: WallGap[]): Wall {
  const [start, end] = getWallSegment(wall);
  const findJunction = (wallEnd: WallEnd): Point | undefined =>
    gaps.find((gap) => gap.end === wallEnd)?.junction;
  return { ...wall, ...createWallAxis(findJunction('start') ?? start, findJunction('end') ?? end) };
}
