import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import { intersectShapes, offsetShapes } from '../../foundation/math/clipping';
import type { Point } from '../../foundation/math/point';
import { getPolygonEdges, getRegionArea, orientCounterClockwise } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import {
  getDirection,
  getDotProduct,
  getLeftNormal,
  getVectorLength,
  scaleVector,
  subtractVectors,
} from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

/** In m². */
const AREA_TOLERANCE = 0.001;
/** A room can stand wholly inside another one, like a closet, if it takes at most this share of the area. */
const MAX_NESTED_AREA_RATIO = 0.5;

function doesCutInto(room: Room, other: Room): boolean {
  if (room.floorId !== other.floorId || !doBoundsIntersect(getBounds(room.polygon), getBounds(other.polygon)))
    return false;
  const sharedArea = sumBy(intersectShapes([room], [other]), getRegionArea);
  const isNested =
    sharedArea > getRegionArea(room) - AREA_TOLERANCE &&
    sharedArea <= MAX_NESTED_AREA_RATIO * getRegionArea(other);
  return sharedArea > AREA_TOLERANCE && !isNested;
}

/** Returns the other rooms of `project` that `movedRooms` overlap without being nested in them. */
export function findCutRooms(project: Project, movedRooms: Room[]): Room[] {
  const movedIds = new Set(movedRooms.map(({ id }) => id));
  return project.rooms.filter(
    (other) => !movedIds.has(other.id) && movedRooms.some((room) => doesCutInto(room, other)),
  );
}

/** Returns the translations that put `movedRooms` at `clearance` outside each edge of `cutRooms`, shortest first. */
export function getSeparations(movedRooms: Room[], cutRooms: Room[], clearance: number): Point[] {
  const corners = offsetShapes(movedRooms, clearance).flatMap(({ polygon }) => polygon);
  return cutRooms
    .flatMap(({ polygon }) => getPolygonEdges(orientCounterClockwise(polygon)))
    .map(([start, end]) => {
      const inwardNormal = getLeftNormal(getDirection(start, end));
      const depths = corners.map((corner) => getDotProduct(subtractVectors(corner, start), inwardNormal));
      return scaleVector(inwardNormal, -Math.max(...depths));
    })
    .sort((a, b) => getVectorLength(a) - getVectorLength(b));
}
