import { chainCommands, rejectCommand } from '../../commands/entities/editResult';
import { removeObjects } from '../../commands/objects/objectCommands';
import type { RoomProperties } from '../../commands/rooms/roomCommands';
import { addRoomWalls } from '../../commands/rooms/roomLayoutCommands';
import type { Command, CommandResult } from '../../commands/synchronization/defineCommand';
import { createWall } from '../../commands/walls/wallCommands';
import { isTooShort } from '../../commands/walls/wallMoveCommands';
import type { Point } from '../../foundation/math/point';
import {
  getLabelPosition,
  getPolygonEdges,
  isSelfIntersecting,
  orientCounterClockwise,
} from '../../foundation/math/polygon';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { getRoomBoundary } from '../../geometry/rooms/roomBoundary';
import { findEntity } from '../../model/queries/entities';
import { isOutdoorType } from '../../model/queries/roomUsage';
import { polygonSchema } from '../../model/schemas/fieldSchemas';
import { MAX_COORDINATE } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room, RoomType } from '../../model/schemas/roomSchema';
import { addOutdoorRoom } from './addOutdoorRoom';
import { ROOM_TEMPLATES } from './roomTemplates';
import { addTemplateFurniture, hasTemplateFurniture } from './templateFurniture';
import { addTemplateOpenings } from './templateOpenings';

interface RoomTemplateInput {
  floorId: string;
  /** The center lines of the walls, or the edges of a porch or balcony. */
  outline: Point[];
  /** Adds the finishes, the door, the window and the furniture of this type. */
  roomType?: RoomType;
  name?: string;
}

function getTypeProperties(templateType: RoomType): Partial<RoomProperties> {
  const { floorMaterialId, wallPaintId } = ROOM_TEMPLATES[templateType];
  return { templateType, floorMaterialId, wallPaintId, isOutdoor: isOutdoorType(templateType) };
}

/** Adds the openings and furniture of `room`. A neighbor with unedited furniture is rearranged around the new door. */
function completeRoom(
  previousProject: Project,
  project: Project,
  room: Room,
  roomType: RoomType,
): CommandResult {
  const neighborIds = new Set(getRoomBoundary(project, room).map(({ oppositeSpan }) => oppositeSpan.roomId));
  const rearrangedRooms = previousProject.rooms.filter(
    (other) =>
      (other.id === room.id || neighborIds.has(other.id)) && hasTemplateFurniture(previousProject, other),
  );
  const furnishedIds = new Set([room, ...rearrangedRooms].map(({ id }) => id));
  return chainCommands(
    removeObjects(
      project,
      rearrangedRooms.flatMap((other) => getRoomObjects(project, other)),
    ),
    (next) => addTemplateOpenings(previousProject, next, room, ROOM_TEMPLATES[roomType]),
    ...[...furnishedIds].map(
      (roomId): Command =>
        (next) =>
          addTemplateFurniture(next, roomId),
    ),
  );
}

/**
 * Adds the walls of a room, sharing the existing walls that `outline` runs along. A porch or balcony gets dividers
 * instead. `createdId` is the room.
 */
export function addRoomTemplate(
  project: Project,
  { floorId, outline, roomType, name }: RoomTemplateInput,
): CommandResult {
  const polygon = orientCounterClockwise(outline);
  const walls = getPolygonEdges(polygon).map(([start, end]) => createWall(project, { floorId, start, end }));
  if (walls.length < 3 || walls.some(isTooShort)) return rejectCommand('outlineTooSmall');
  if (!polygonSchema.safeParse(polygon).success)
    return rejectCommand('coordinateOutOfRange', { min: -MAX_COORDINATE, max: MAX_COORDINATE });
  if (isSelfIntersecting(polygon)) return rejectCommand('selfIntersectingOutline');

  const properties = { ...(roomType && getTypeProperties(roomType)), ...(name && { name }) };
  const fragments = walls.map((wall) => ({ wall, openings: [] }));
  const result = isOutdoorType(roomType)
    ? addOutdoorRoom(project, floorId, polygon, properties)
    : addRoomWalls(project, floorId, fragments, getLabelPosition({ polygon, holes: [] }), properties);
  const room = result.ok && findEntity(result.project, 'rooms', result.createdId ?? '');
  return room && roomType
    ? chainCommands(result, (next) => completeRoom(project, next, room, roomType))
    : result;
}
