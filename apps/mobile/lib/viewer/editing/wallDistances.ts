import {
  findWallGeometry,
  getBaseHeight,
  getBounds,
  getDistance,
  getDistance3,
  getFloor,
  getMountingType,
  getObjectSize,
  getPolygonEdges,
  getUnitVector,
  intersectSegments,
  offsetPoint,
  type PlacedObject,
  type Point,
  type Point3,
  type Project,
  RESTING_TOLERANCE,
  searchWalls,
  toPoint3,
} from '@atrio/engine';

/** The clear distance from `start` on an object to `end` on a wall or the floor. */
interface WallDistance {
  start: Point3;
  end: Point3;
  length: number;
}

/** In meters. A farther wall is of no help in placing an object. */
const MAX_DISTANCE = 8;

/** Returns the first point of a wall on the segment from `start` to `limit`. */
function findWallPoint(project: Project, floorId: string, start: Point, limit: Point): Point | null {
  let wallPoint: Point | null = null;
  for (const wall of searchWalls(project, floorId, getBounds([start, limit]))) {
    for (const [edgeStart, edgeEnd] of getPolygonEdges(findWallGeometry(project, wall.id)?.outline ?? []))
      wallPoint = intersectSegments(start, wallPoint ?? limit, edgeStart, edgeEnd) ?? wallPoint;
  }
  return wallPoint;
}

/**
 * Returns the gaps between the sides of `object` and the walls opposite them. An object on a wall has its height
 * above the floor in place of the gaps at its front and back.
 */
export function getWallDistances(project: Project, object: PlacedObject): WallDistance[] {
  const { width, depth, height } = getObjectSize(object);
  const center: Point = [object.x, object.y];
  const floorElevation = getFloor(project, object.floorId).elevation;
  const bottom = floorElevation + object.z;
  const isOnWall = getMountingType(object.catalogId) === 'wall';
  const lineElevation = isOnWall ? bottom + height / 2 : bottom;

  const lines = (isOnWall ? [0, 180] : [0, 90, 180, 270]).flatMap((angle) => {
    const direction = getUnitVector(object.rotation + angle);
    const halfSize = (angle % 180 === 0 ? width : depth) / 2;
    const wallPoint = findWallPoint(
      project,
      object.floorId,
      center,
      offsetPoint(center, direction, halfSize + MAX_DISTANCE),
    );
    if (!wallPoint || getDistance(center, wallPoint) < halfSize) return [];
    return [
      {
        start: toPoint3(offsetPoint(center, direction, halfSize), lineElevation),
        end: toPoint3(wallPoint, lineElevation),
      },
    ];
  });
  if (isOnWall)
    lines.push({
      start: toPoint3(center, bottom),
      end: toPoint3(center, floorElevation + getBaseHeight(project, object)),
    });
  return lines
    .map((line) => ({ ...line, length: getDistance3(line.start, line.end) }))
    .filter(({ length }) => length > RESTING_TOLERANCE);
}
