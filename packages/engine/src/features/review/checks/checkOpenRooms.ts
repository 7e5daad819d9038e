import type { Point } from '../../../foundation/math/point';
import { getPolygonDistance, isPointInRegion } from '../../../foundation/math/polygon';
import { toPlanPoint } from '../../../foundation/math/vector3';
import { getMountingType } from '../../../geometry/objects/objectGeometry';
import { getOpeningCenter, getPartOpenings } from '../../../geometry/openings/openingQueries';
import { getRoomBoundary } from '../../../geometry/rooms/roomBoundary';
import { getStairGeometry } from '../../../geometry/stairs/stairGeometry';
import { getWallPoint } from '../../../geometry/walls/wallAxis';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

const MAX_STAIR_GAP = 0.4;

/** Returns true if a stair's last step is within reach of `point`, so that a door there opens onto the stair. */
function isAtStairTop(project: Project, floorId: string, point: Point): boolean {
  return project.stairs
    .map((stair) => getStairGeometry(project, stair))
    .some(
      ({ upperFloor, treads }) =>
        upperFloor.id === floorId &&
        getPolygonDistance(point, treads[treads.length - 1].polygon) < MAX_STAIR_GAP,
    );
}

function checkDoors(project: Project, room: Room): ReviewIssue[] {
  const { floorId } = room;
  return getRoomBoundary(project, room).flatMap((part) =>
    getPartOpenings(project, part).flatMap((opening) => {
      const position = getWallPoint(part.wall, getOpeningCenter(opening));
      return opening.kind === 'door' && !isAtStairTop(project, floorId, position)
        ? createIssue('doorAboveDrop', {
            elementId: opening.id,
            floorId,
            position,
            messageKey: 'doorAboveVoid',
          })
        : [];
    }),
  );
}

function checkStairTops(project: Project, room: Room): ReviewIssue[] {
  return project.stairs.flatMap((stair) => {
    const { upperFloor, walkLine } = getStairGeometry(project, stair);
    const position = toPlanPoint(walkLine[walkLine.length - 1]);
    return upperFloor.id === room.floorId && isPointInRegion(position, room)
      ? createIssue('blockedStair', {
          elementId: stair.id,
          floorId: room.floorId,
          position,
          messageKey: 'stairEndsInVoid',
        })
      : [];
  });
}

function checkFurniture(project: Project, room: Room): ReviewIssue[] {
  const { floorId } = room;
  return getFloorEntities(project.objects, floorId)
    .filter(
      ({ catalogId, x, y, z }) =>
        getMountingType(catalogId) === 'floor' && z === 0 && isPointInRegion([x, y], room),
    )
    .map(({ id, x, y }) =>
      createIssue('floatingObject', {
        elementId: id,
        floorId,
        position: [x, y],
        messageKey: 'objectAboveVoid',
      }),
    );
}

/** Reports the doors, stairs and furniture that need a floor in a room that is open to below. */
export function checkOpenRooms(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.rooms, floorId)
    .filter((room) => room.isOpenToBelow)
    .flatMap((room) =>
      [checkDoors, checkStairTops, checkFurniture].flatMap((checkRoom) => checkRoom(project, room)),
    );
}
