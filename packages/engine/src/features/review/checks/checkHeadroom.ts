import type { Point } from '../../../foundation/math/point';
import { getLabelPosition } from '../../../foundation/math/polygon';
import { TOLERANCE } from '../../../foundation/math/scalar';
import { getLowestRoofBase, getRoofHeightAt } from '../../../geometry/headroom/roofUndersides';
import { getHeadroomArea } from '../../../geometry/headroom/roomHeadroom';
import { getCeilingHeightAt, isAboveRooms } from '../../../geometry/object-placement/ceilingHeight';
import { getBuiltOpenings } from '../../../geometry/openings/doorLevels';
import { doesOpeningFit } from '../../../geometry/openings/openingFit';
import { getOpeningHost } from '../../../geometry/openings/openingHost';
import { getOpeningCenter } from '../../../geometry/openings/openingQueries';
import { MIN_HEADROOM } from '../../../geometry/railings/railing';
import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import { getWallPoint, WALL_SIDES } from '../../../geometry/walls/wallAxis';
import { getFloorEntities } from '../../../model/queries/entities';
import { getFloor, isAttic } from '../../../model/queries/floorQueries';
import { getRoomLevel, isHabitable } from '../../../model/queries/roomUsage';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { PASSAGE_HEIGHTS } from '../doorClearance';
import { getFloorObstacles, type Obstacle } from '../obstacles';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { getFacePoint } from '../zones';

/** An object's bounding box may enter the roof by this much. */
const MAX_ROOF_PENETRATION = 0.06;
/** Distance from a wall's face at which a person stands in front of a door. */
const DOOR_APPROACH_DISTANCE = 0.4;

function isTooLow(project: Project, room: Room): boolean {
  if (getHeadroomArea(project, room, MIN_HEADROOM) === 0) return true;
  const isRaisedUnderLevelCeiling = getRoomLevel(room) > 0 && !isAttic(getFloor(project, room.floorId));
  return (
    isRaisedUnderLevelCeiling &&
    getCeilingHeightAt(project, room.floorId, getLabelPosition(room)) < MIN_HEADROOM - TOLERANCE
  );
}

function checkRooms(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.rooms, floorId)
    .filter((room) => isTooLow(project, room) && isHabitable(room))
    .map((room) => createIssue('lowRoom', { elementId: room.id, floorId, position: getLabelPosition(room) }));
}

function checkDoor(project: Project, wall: Wall, door: Opening): ReviewIssue[] {
  const { floorId } = wall;
  const distance = getOpeningCenter(door);
  const roofHeights = WALL_SIDES.map((side) => getFacePoint(wall, side, distance, DOOR_APPROACH_DISTANCE))
    .filter((point) => isIndoors(project, floorId, point))
    .map((point) => getRoofHeightAt(project, floorId, point));
  const headroom = Math.min(...roofHeights) - door.sill;
  const isLow = headroom < Math.min(door.height, PASSAGE_HEIGHTS.end) - TOLERANCE;
  // A door that the roof cuts is reported as one that does not fit.
  return isLow && doesOpeningFit(door, getOpeningHost(project, door, wall), [])
    ? [
        createIssue('lowDoor', {
          elementId: door.id,
          floorId,
          position: getWallPoint(wall, distance),
          measurement: headroom,
        }),
      ]
    : [];
}

function isIndoors(project: Project, floorId: string, point: Point): boolean {
  return findRoomAt(project, floorId, point)?.isOutdoor === false;
}

function checkObject(project: Project, { object, item, outline, heights }: Obstacle): ReviewIssue[] {
  const { id: elementId, floorId } = object;
  const position: Point = [object.x, object.y];
  if (heights.end <= getLowestRoofBase(project, floorId)) return [];
  const joinsRoof =
    item.category === 'architecture' || item.mounting.type === 'ceiling' || isAboveRooms(project, object);
  if (joinsRoof || !isIndoors(project, floorId, position)) return [];
  const roofHeight = Math.min(...outline.map((corner) => getRoofHeightAt(project, floorId, corner)));
  const measurement = heights.end - roofHeight;
  return measurement > MAX_ROOF_PENETRATION
    ? [createIssue('objectThroughRoof', { elementId, floorId, position, measurement })]
    : [];
}

/** Reports the habitable rooms, doors and objects for which the roof is too low. */
export function checkHeadroom(project: Project, floorId: string): ReviewIssue[] {
  const walls =
    getLowestRoofBase(project, floorId) < MIN_HEADROOM ? getFloorEntities(project.walls, floorId) : [];
  return [
    ...checkRooms(project, floorId),
    ...walls.flatMap((wall) =>
      getBuiltOpenings(project, wall.id)
        .filter(({ kind }) => kind === 'door')
        .flatMap((door) => checkDoor(project, wall, door)),
    ),
    ...getFloorObstacles(project, floorId).flatMap((obstacle) => checkObject(project, obstacle)),
  ];
}
