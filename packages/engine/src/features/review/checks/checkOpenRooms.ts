import type { Point } from '../../../foundation/math/point';
import { getPolygonDistance } from '../../../foundation/math/polygon';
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

/** Reports the doors into a room that is open to below. */
export function checkOpenRooms(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.rooms, floorId)
    .filter((room) => room.isOpenToBelow)
    .flatMap((room) => checkDoors(project, room));
}
